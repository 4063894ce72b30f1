import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { DARK_COLORS, ROLL_COLORS } from '@/constants/colors';
import { RADIUS, type Size } from '@/constants/layout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useStores } from '@/hooks/useStores';

import { AccessibilityElements } from './AccessibilityElements';
import { computeRollGeometry } from './geometry';
import { GridBackground } from './GridBackground';
import { NoteLayer } from './NoteLayer';
import { PitchColumn } from './PitchColumn';
import { Playhead } from './Playhead';
import { PreviewBubble } from './PreviewBubble';
import { RollMessages } from './RollMessages';
import { createTouchStore } from './touch/touchSession';
import { useRollGesture } from './touch/useRollGesture';

interface PianoRollProps {
  /** Prints each key's hardware shortcut on it. */
  readonly areShortcutsVisible: boolean;
}

/** Fills its parent. It subscribes to no store: each layer subscribes to what it draws. */
export const PianoRoll = memo(function PianoRoll(props: PianoRollProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View testID="piano-roll" style={styles.panel} onLayout={handleLayout}>
      {size && <RollContent size={size} {...props} />}
    </View>
  );
});

function RollContent({ size, areShortcutsVisible }: PianoRollProps & { size: Size }): ReactElement {
  const stores = useStores();
  const [touchStore] = useState(createTouchStore);
  const geometry = useMemo(() => computeRollGeometry(size), [size]);
  const gesture = useRollGesture({ geometry, touchStore, stores });
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View style={styles.surface} collapsable={false}>
          <GridBackground geometry={geometry} />
          <PitchColumn
            geometry={geometry}
            areShortcutsVisible={areShortcutsVisible}
            touchStore={touchStore}
          />
          <Playhead geometry={geometry} />
          <NoteLayer geometry={geometry} touchStore={touchStore} />
          <AccessibilityElements geometry={geometry} />
        </View>
      </GestureDetector>
      <RollMessages geometry={geometry} />
      <PreviewBubble geometry={geometry} touchStore={touchStore} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    borderRadius: RADIUS.md,
    backgroundColor: ROLL_COLORS.panel,
    boxShadow: `0 0 0 1px ${DARK_COLORS.border}`,
  },
  surface: { flex: 1, borderRadius: RADIUS.md, overflow: 'hidden' },
});
