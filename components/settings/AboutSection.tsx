import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/layout';
import { useSheets } from '@/hooks/useSheets';

import { LicensesSheet } from './LicensesSheet';
import { SettingsSection } from './SettingsSection';

export function AboutSection(): ReactElement {
  const { showSheet } = useSheets();
  return (
    <View style={styles.about}>
      <SettingsSection title="About">
        <ListRow
          leading={<Image source={require('@/assets/about-icon.png')} style={styles.appIcon} />}
          title="Citric"
          description="Pattern editor for the TD-3"
          value={Constants.expoConfig?.version}
        />
        <ListRow
          title="Privacy"
          description="Citric collects no data. It has no account, no analytics and no network access. It shares your banks only when you export or send them."
        />
        <ListRow
          title="Open-source licences"
          hasChevron
          onPress={() => showSheet(<LicensesSheet />)}
        />
      </SettingsSection>
      <AppText variant="caption" color="textSecondary" style={styles.disclaimer}>
        Citric is not affiliated with Behringer. Product names belong to their owners.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  about: { gap: SPACING.md },
  appIcon: { width: 44, height: 44, borderRadius: 10 },
  disclaimer: { paddingHorizontal: SPACING.lg, textAlign: 'center' },
});
