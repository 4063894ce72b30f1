import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, TOUCH_SIZE } from '@/constants/layout';
import { clamp } from '@/domain/clamp';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { getAccessibilityActionProps } from './getAccessibilityActionProps';

/** The number of screen reader increments from `min` to `max`, unless `step` is coarser. */
const INCREMENT_COUNT = 20;

interface SliderRowProps {
  readonly title: string;
  readonly description?: string;
  readonly value: number;
  /** The value as shown and spoken, with its unit. */
  readonly valueText: string;
  readonly min: number;
  readonly max: number;
  readonly step: number;
  /** Puts the slider between the title and the value, for short views. */
  readonly isInline?: boolean;
  readonly onValueChange: (value: number) => void;
}

export function SliderRow({
  title,
  description,
  value,
  valueText,
  min,
  max,
  step,
  isInline = false,
  onValueChange,
}: SliderRowProps): ReactElement {
  const { colors } = useTheme();
  const increment = step * Math.ceil((max - min) / step / INCREMENT_COUNT);
  const adjustValue = (offset: number): void => onValueChange(clamp(value + offset, min, max));
  // The row is the accessibility element, because VoiceOver cannot adjust the library's view.
  const accessibilityProps: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityHint: description,
    'aria-label': title,
    'aria-valuetext': valueText,
    ...getAccessibilityActionProps({
      increment: ['Increase', () => adjustValue(increment)],
      decrement: ['Decrease', () => adjustValue(-increment)],
    }),
  };

  const slider = (
    <Slider
      aria-hidden
      importantForAccessibility="no"
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      minimumTrackTintColor={colors.tint}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.selected}
      style={isInline ? styles.inlineSlider : styles.slider}
      onValueChange={onValueChange}
    />
  );
  const titleText = (
    <AppText
      font="semibold"
      isFixedSize={isInline}
      numberOfLines={2}
      style={isInline ? styles.inlineTitle : styles.title}
      aria-hidden
    >
      {title}
    </AppText>
  );
  const valueLabel = (
    <AppText variant="label" font="monoBold" color="tint" style={styles.value} aria-hidden>
      {valueText}
    </AppText>
  );

  if (isInline) {
    return (
      <View style={[styles.heading, styles.inlineRow]} {...accessibilityProps}>
        {titleText}
        {slider}
        {valueLabel}
      </View>
    );
  }
  return (
    <View style={styles.row} {...accessibilityProps}>
      <View style={styles.heading}>
        {titleText}
        {valueLabel}
      </View>
      {description && (
        <AppText variant="label" color="textSecondary">
          {description}
        </AppText>
      )}
      {slider}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  value: { minWidth: 36, textAlign: 'right' },
  slider: { height: TOUCH_SIZE, marginTop: -SPACING.xs },
  inlineRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  inlineTitle: { width: 108 },
  inlineSlider: { flex: 1, height: TOUCH_SIZE },
});
