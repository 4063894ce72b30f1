import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AboutSection } from '@/components/settings/AboutSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { EditingSection } from '@/components/settings/EditingSection';
import { MidiSection } from '@/components/settings/MidiSection';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useRootSize } from '@/hooks/useRootSize';

export function SettingsScreen(): ReactElement {
  const { isWide } = useRootSize();
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <Screen title="Settings">
      <ScrollView contentContainerStyle={[styles.content, isWide && styles.wideContent]}>
        <View style={columnStyle}>
          <MidiSection />
          <EditingSection />
        </View>
        <View style={columnStyle}>
          <AppearanceSection />
          <AboutSection />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.xs },
  wideContent: { flexDirection: 'row', gap: SPACING.lg },
  column: { gap: SPACING.xl },
  wideColumn: { flex: 1 },
});
