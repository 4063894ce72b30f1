import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { ROLL_COLORS } from '@/constants/colors';
import { RADIUS, TOUCH_SIZE } from '@/constants/layout';
import { getPitchClassName, getSpokenPitchClassName, isSharp } from '@/domain/pitch';
import { playSelectionHaptic } from '@/services/haptics';

const WHITE_PITCHES = [0, 2, 4, 5, 7, 9, 11];
const KEY_WIDTH_PERCENTAGE = 100 / WHITE_PITCHES.length;

interface RootNotePickerProps {
  readonly root: number;
  readonly onRootChange: (root: number) => void;
}

/** One octave of keys. A black key's touch area is as wide as a white key. */
export function RootNotePicker({ root, onRootChange }: RootNotePickerProps): ReactElement {
  function renderKey(pitch: number, whiteKeyOffset: number): ReactElement {
    const isBlack = isSharp(pitch);
    const isSelected = pitch === root;
    const idleFill = isBlack ? ROLL_COLORS.blackKey : ROLL_COLORS.whiteKey;
    const ink = isBlack && !isSelected ? ROLL_COLORS.whiteKey : ROLL_COLORS.onNote;
    return (
      <Touchable
        key={pitch}
        role="radio"
        label={`Root ${getSpokenPitchClassName(pitch)}`}
        aria-checked={isSelected}
        style={[
          styles.touchArea,
          isBlack ? styles.blackTouchArea : styles.whiteTouchArea,
          { left: `${whiteKeyOffset * KEY_WIDTH_PERCENTAGE}%` },
        ]}
        onPress={() => {
          playSelectionHaptic();
          onRootChange(pitch);
        }}
      >
        <View
          style={[
            styles.key,
            isBlack && styles.blackKey,
            { backgroundColor: isSelected ? ROLL_COLORS.note : idleFill },
          ]}
        >
          <AppText variant="caption" font="monoBold" isFixedSize style={{ color: ink }}>
            {getPitchClassName(pitch)}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Root note" style={styles.keyboard}>
      {WHITE_PITCHES.map((pitch, index) => renderKey(pitch, index))}
      {WHITE_PITCHES.map((pitch, index) => isSharp(pitch + 1) && renderKey(pitch + 1, index + 0.5))}
    </View>
  );
}

const styles = StyleSheet.create({
  keyboard: {
    height: 2 * TOUCH_SIZE,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: ROLL_COLORS.panel,
    backgroundColor: ROLL_COLORS.panel,
    overflow: 'hidden',
  },
  touchArea: { position: 'absolute', top: 0, width: `${KEY_WIDTH_PERCENTAGE}%` },
  whiteTouchArea: { bottom: 0, paddingHorizontal: 0.75 },
  blackTouchArea: { height: TOUCH_SIZE, paddingHorizontal: 7 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 6,
    borderBottomLeftRadius: 5,
    borderBottomRightRadius: 5,
  },
  blackKey: { borderWidth: 1.5, borderTopWidth: 0, borderColor: ROLL_COLORS.panel },
});
