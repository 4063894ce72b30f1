import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useDeviceStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface TransferButtonProps {
  readonly icon: IconName;
  readonly title: string;
  readonly subtitle: string;
  readonly onPress: () => void;
}

/** A large button that is enabled while a device is connected and idle. */
export function TransferButton({
  icon,
  title,
  subtitle,
  onPress,
}: TransferButtonProps): ReactElement {
  const { colors } = useTheme();
  const isConnected = useDeviceStore((state) => state.status === 'connected');
  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      disabled={!isConnected}
      style={[styles.button, { backgroundColor: colors.surface }]}
      onPress={onPress}
    >
      <View style={[styles.icon, { backgroundColor: colors.control }]}>
        <Icon name={icon} size={18} color="tint" />
      </View>
      <AppText variant="label" font="semibold" isFixedSize numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" isFixedSize numberOfLines={2}>
        {subtitle}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, padding: SPACING.md, paddingRight: SPACING.xs, borderRadius: RADIUS.lg },
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.round,
  },
});
