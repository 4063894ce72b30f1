import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import { DARK_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { DevControls } from './devControls';

/** A small handle at the top edge that opens the controls of the fakes. */
export function DevPanel({ controls }: { readonly controls: DevControls }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { midiPort } = controls.services;
  const actions: Record<string, () => void> = {
    'Plug in TD-3': controls.attachDevice,
    'Unplug TD-3': controls.detachDevice,
    'Go silent after 10': () => controls.setReplyLimit(10),
    'Answer again': () => controls.setReplyLimit(null),
    'Deny MIDI access': () => midiPort.setAccessDenied(true),
    'Allow MIDI access': () => midiPort.setAccessDenied(false),
    'Plugin test host': () => controls.showTestHost(true),
    'Standalone app': () => controls.showTestHost(false),
  };

  return (
    <View style={[styles.frame, { top: initialWindowMetrics?.insets.top ?? 0 }]}>
      <Touchable label="Fakes" style={styles.handle} onPress={() => setIsOpen(!isOpen)}>
        <AppText font="monoBold" color="onPrimary" isFixedSize style={styles.handleText}>
          FAKES
        </AppText>
      </Touchable>
      {isOpen && (
        <View style={styles.panel}>
          {Object.entries(actions).map(([title, runAction]) => (
            <Button
              key={title}
              title={title}
              isCompact
              style={styles.button}
              onPress={() => {
                runAction();
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  handle: {
    paddingHorizontal: SPACING.md,
    borderBottomLeftRadius: RADIUS.sm,
    borderBottomRightRadius: RADIUS.sm,
    backgroundColor: DARK_COLORS.warning,
  },
  handleText: { fontSize: 9, lineHeight: 13 },
  panel: {
    width: 316,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: DARK_COLORS.inset,
  },
  button: { flexGrow: 1, flexBasis: '45%' },
});
