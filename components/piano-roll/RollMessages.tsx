import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TOUCH_SIZE } from '@/constants/layout';
import { isSilentPattern } from '@/domain/pattern';
import { useEditorStore, useSettingsStore, useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { selectPattern } from '@/stores/editorStore';

import type { RollGeometry } from './geometry';

/** Over the grid: the first-launch hint, or the notice of a silent pattern. Touches pass through. */
export function RollMessages({
  geometry,
}: {
  readonly geometry: RollGeometry;
}): ReactElement | null {
  const isHintDismissed = useSettingsStore((state) => state.settings.isKeyHintDismissed);
  const isSilent = useEditorStore((state) => isSilentPattern(selectPattern(state)));
  const isLocked = useEditorStore((state) => state.isLocked);
  if (isLocked || (isHintDismissed && !isSilent)) return null;
  const { x, y, width, height } = geometry.grid;
  return (
    <View style={[styles.frame, { left: x, top: y, width, height }]}>
      {isHintDismissed ? <SilentNotice /> : <KeyHint />}
    </View>
  );
}

function KeyHint(): ReactElement {
  const { colors } = useTheme();
  const { editorStore, settingsStore } = useStores();
  const { updateSettings } = settingsStore.getState();

  useEffect(
    () =>
      editorStore.subscribe(({ lastEdit }) => {
        if (lastEdit?.isContentChange) updateSettings({ isKeyHintDismissed: true });
      }),
    [editorStore, updateSettings],
  );

  return (
    <View style={[styles.hint, { backgroundColor: colors.selected }]}>
      <View style={[styles.arrow, { backgroundColor: colors.selected }]} />
      <View style={styles.hintText}>
        <AppText variant="label" font="bold" color="onSelected">
          Play the keys to write a line
        </AppText>
        <AppText variant="caption" color="onSelected">
          Each key fills the next step. The rows beside the keys choose the octave.
        </AppText>
      </View>
      <Touchable
        label="Dismiss hint"
        // On Android, gesture handlers also receive a touch on a view that has no background.
        style={[styles.dismiss, { backgroundColor: colors.selected }]}
        onPress={() => updateSettings({ isKeyHintDismissed: true })}
      >
        <Icon name="x" size={18} color="onSelected" />
      </Touchable>
    </View>
  );
}

function SilentNotice(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <AppText variant="label" font="semibold">
        This pattern is silent
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.centered}>
        Play a key or tap a cell to add a note.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  hint: {
    maxWidth: 300,
    flexDirection: 'row',
    borderRadius: RADIUS.md,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.5)',
    pointerEvents: 'box-none',
  },
  arrow: {
    position: 'absolute',
    left: -6,
    top: '50%',
    width: 14,
    height: 14,
    marginTop: -7,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
    pointerEvents: 'none',
  },
  hintText: { flex: 1, gap: 2, padding: SPACING.md, paddingRight: 0, pointerEvents: 'none' },
  dismiss: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  centered: { textAlign: 'center' },
  notice: {
    alignSelf: 'center',
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
