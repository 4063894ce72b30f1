import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/layout';
import type { ThemeMode } from '@/domain/settings';
import { useSetting } from '@/hooks/useSetting';

import { BackgroundPicker } from './BackgroundPicker';
import { SettingsSection } from './SettingsSection';

const THEME_OPTIONS: readonly SegmentOption<ThemeMode>[] = [
  { value: 'dark', title: 'Dark' },
  { value: 'light', title: 'Light' },
  { value: 'system', title: 'System' },
];

export function AppearanceSection(): ReactElement {
  const [background, setBackground] = useSetting('background');
  const [themeMode, setThemeMode] = useSetting('themeMode');
  return (
    <SettingsSection title="Appearance">
      <View style={styles.content}>
        <AppText font="semibold" aria-hidden>
          Editor background
        </AppText>
        <BackgroundPicker value={background} onValueChange={setBackground} />
      </View>
      <View style={styles.content}>
        <AppText font="semibold" aria-hidden>
          Theme
        </AppText>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={themeMode}
          onValueChange={setThemeMode}
        />
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
});
