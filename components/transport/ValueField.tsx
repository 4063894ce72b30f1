import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { toolStyles } from '@/components/editor/ToolButton';
import { AppText } from '@/components/ui/AppText';
import {
  type AccessibilityActions,
  getAccessibilityActionProps,
} from '@/components/ui/getAccessibilityActionProps';
import { MONO_CHARACTER_WIDTH_RATIO } from '@/constants/typography';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useTheme } from '@/hooks/useTheme';
import { playImpactHaptic } from '@/services/haptics';

const DRAG_THRESHOLD = 6;
const HOLD_MS = 450;
const MAX_FONT_SIZE = 21;
const HORIZONTAL_PADDING = 4;

export interface ValueFieldProps {
  /** The accessibility label, and the prefix of the gestures' test ids. */
  readonly label: string;
  readonly caption: string;
  readonly valueText: string;
  readonly disabled: boolean;
  readonly onTap: () => void;
  readonly onHold: () => void;
  readonly onDragStart: () => void;
  /** `distance` is in points from the start of the drag. Up and right are positive. */
  readonly onDrag: (distance: number) => void;
  readonly onDragEnd?: (isCompleted: boolean) => void;
  /** A screen reader's increment or decrement. */
  readonly onAdjust: (direction: 1 | -1) => void;
}

/** A number set by tap, drag, trackpad scroll or hold. One touch is only ever one of these. */
export function ValueField({
  label,
  caption,
  valueText,
  disabled,
  onTap,
  onHold,
  onDragStart,
  onDrag,
  onDragEnd,
  onAdjust,
}: ValueFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const [size, handleLayout] = useMeasuredSize();
  // A host's tempo can be as long as "133.33".
  const textWidth = (size?.width ?? Infinity) - 2 * HORIZONTAL_PADDING;
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    textWidth / (valueText.length * MONO_CHARACTER_WIDTH_RATIO),
  );

  const drag = Gesture.Pan()
    .withTestId(`${label}-drag`)
    .enabled(!disabled)
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .enableTrackpadTwoFingerGesture(true)
    .onBegin(() => setIsPressed(true))
    .onStart(onDragStart)
    .onUpdate(({ translationX, translationY }) =>
      onDrag(Math.abs(translationX) > Math.abs(translationY) ? translationX : -translationY),
    )
    .onEnd((_, isCompleted) => onDragEnd?.(isCompleted))
    .onFinalize(() => setIsPressed(false));
  const hold = Gesture.LongPress()
    .withTestId(`${label}-hold`)
    .enabled(!disabled)
    .runOnJS(true)
    .minDuration(HOLD_MS)
    .onStart(() => {
      playImpactHaptic();
      onHold();
    });
  const tap = Gesture.Tap()
    .withTestId(`${label}-tap`)
    .enabled(!disabled)
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(onTap);

  const actions: AccessibilityActions = {
    increment: ['Increase', () => onAdjust(1)],
    decrement: ['Decrease', () => onAdjust(-1)],
    activate: ['Choose a value', onHold],
  };

  return (
    <GestureDetector gesture={Gesture.Race(drag, hold, tap)}>
      <View
        accessible
        collapsable={false}
        onLayout={handleLayout}
        // iOS derives no adjustable trait from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        aria-disabled={disabled}
        {...getAccessibilityActionProps(disabled ? {} : actions)}
        style={[
          toolStyles.card,
          { backgroundColor: disabled ? colors.inset : colors.control },
          { borderColor: isPressed ? colors.tint : colors.border },
        ]}
      >
        <AppText
          font="monoBold"
          color={isPressed ? 'tint' : 'text'}
          isFixedSize
          style={[styles.value, { fontSize }]}
        >
          {valueText}
        </AppText>
        <AppText font="semibold" color="textSecondary" isFixedSize style={styles.caption}>
          {caption}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  value: { lineHeight: 24 },
  caption: { fontSize: 9.5, lineHeight: 12, letterSpacing: 0.6 },
});
