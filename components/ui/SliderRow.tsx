import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

interface SliderRowProps {
  readonly title: string;
  readonly description?: string;
  readonly value: number;
  /** The value as shown and spoken, with its unit. */
  readonly valueText: string;
  readonly min: number;
  readonly max: number;
  readonly step: number;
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
  onValueChange,
}: SliderRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.heading} aria-hidden>
        <AppText font="semibold" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="label" font="monoBold" color="tint">
          {valueText}
        </AppText>
      </View>
      {description && (
        <AppText variant="label" color="textSecondary">
          {description}
        </AppText>
      )}
      <Slider
        accessibilityLabel={title}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.tint}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.selected}
        style={styles.slider}
        onValueChange={onValueChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  slider: { height: TOUCH_SIZE, marginTop: -SPACING.xs },
});
