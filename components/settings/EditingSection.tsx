import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SliderRow } from '@/components/ui/SliderRow';
import { SPACING } from '@/constants/layout';
import { KEY_LAYOUTS, MONITOR_MS_RANGE } from '@/domain/settings';
import { useSetting } from '@/hooks/useSetting';

import { SettingsSection } from './SettingsSection';

const MONITOR_STEP_MS = 10;
const KEY_LAYOUT_OPTIONS = KEY_LAYOUTS.map((value) => ({ value, title: value.toUpperCase() }));

export function EditingSection(): ReactElement {
  const [monitorMs, setMonitorMs] = useSetting('monitorMs');
  const [keyLayout, setKeyLayout] = useSetting('keyLayout');
  return (
    <SettingsSection title="Editing">
      <SliderRow
        title="Monitor note length"
        value={monitorMs}
        valueText={`${monitorMs} ms`}
        {...MONITOR_MS_RANGE}
        step={MONITOR_STEP_MS}
        onValueChange={setMonitorMs}
      />
      <View style={styles.keyboardRow}>
        <AppText font="semibold">Keyboard</AppText>
        <SegmentedControl
          label="Keyboard layout"
          options={KEY_LAYOUT_OPTIONS}
          value={keyLayout}
          style={styles.layouts}
          onValueChange={setKeyLayout}
        />
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  // With large text the control wraps below its title.
  keyboardRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  layouts: { width: 164 },
});
