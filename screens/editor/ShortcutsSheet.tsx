import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import { getKeyCap, NOTE_KEY_CODES } from '@/domain/keyCommands';
import { UPPER_C_PITCH } from '@/domain/pitch';
import type { KeyLayout } from '@/domain/settings';
import { useSettingsStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

function listShortcuts(layout: KeyLayout): { action: string; caps: string[] }[] {
  const getCaps = (...codes: string[]): string[] => codes.map((code) => getKeyCap(code, layout));
  return [
    { action: 'Notes C to C', caps: getCaps(...NOTE_KEY_CODES.slice(0, UPPER_C_PITCH + 1)) },
    { action: 'C# to E, an octave up', caps: getCaps(...NOTE_KEY_CODES.slice(UPPER_C_PITCH + 1)) },
    { action: 'Octave down, up', caps: getCaps('KeyZ', 'KeyX') },
    { action: 'Accent, then advance', caps: getCaps('KeyA') },
    { action: 'Slide, then advance', caps: getCaps('KeyS') },
    { action: 'Accent or slide, and stay', caps: ['Shift', ...getCaps('KeyA', 'KeyS')] },
    { action: 'Tie', caps: getCaps('KeyD') },
    { action: 'Rest', caps: ['Delete'] },
    { action: 'Move the cursor', caps: ['←', '→'] },
    { action: 'Shift the note', caps: ['↑', '↓'] },
    { action: 'Transpose the pattern', caps: ['Shift', '↑', '↓'] },
    { action: 'Play, stop', caps: ['Space'] },
    { action: 'Undo', caps: ['Cmd/Ctrl', 'Z'] },
    { action: 'Redo', caps: ['Cmd/Ctrl', 'Shift', 'Z'] },
  ];
}

export function ShortcutsSheet(): ReactElement {
  const { colors } = useTheme();
  const layout = useSettingsStore((state) => state.settings.keyLayout);
  return (
    <Sheet title="Keyboard shortcuts">
      <AppText variant="label" color="textSecondary">
        For a hardware keyboard with the {layout.toUpperCase()} layout.
      </AppText>
      <ListGroup>
        {listShortcuts(layout).map(({ action, caps }) => (
          <View key={action} accessible style={styles.row}>
            <AppText variant="label">{action}</AppText>
            <View style={styles.caps}>
              {caps.map((cap) => (
                <View key={cap} style={[styles.cap, { backgroundColor: colors.control }]}>
                  <AppText variant="caption" font="monoBold">
                    {cap}
                  </AppText>
                </View>
              ))}
            </View>
          </View>
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  caps: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  cap: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderRadius: 6,
  },
});
