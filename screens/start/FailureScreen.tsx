import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface FailureScreenProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly onRetry: () => void;
}

export function FailureScreen({ icon, title, message, onRetry }: FailureScreenProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[styles.badge, { backgroundColor: colors.surface }]}>
          <Icon name={icon} size={28} color="warning" />
        </View>
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
        <Button
          title="Retry"
          icon="refresh-cw"
          variant="primary"
          style={styles.button}
          onPress={onRetry}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
  badge: { padding: SPACING.lg, borderRadius: RADIUS.round },
  text: { maxWidth: 360, textAlign: 'center' },
  button: { minWidth: 180, marginTop: SPACING.sm },
});
