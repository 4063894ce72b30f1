import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  readonly value: Value;
  readonly title: string;
  /** The accessibility label. Defaults to the title. */
  readonly label?: string;
  /** Shows a dot under the title. */
  readonly isMarked?: boolean;
}

interface SegmentedControlProps<Value> {
  readonly label: string;
  readonly options: readonly SegmentOption<Value>[];
  readonly value: Value;
  readonly onValueChange: (value: Value) => void;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** Equal-width segments. Give it a width, or a parent that stretches it. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onValueChange,
  disabled,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const dotColor = isSelected ? colors.onSelected : colors.tint;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label ?? option.title}
            aria-checked={isSelected}
            disabled={disabled}
            style={styles.segment}
            onPress={() => {
              playSelectionHaptic();
              onValueChange(option.value);
            }}
          >
            <View style={[styles.fill, isSelected && { backgroundColor: colors.selected }]}>
              <AppText
                variant="label"
                font="monoBold"
                color={isSelected ? 'onSelected' : 'textSecondary'}
                isFixedSize
              >
                {option.title}
              </AppText>
              {option.isMarked && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { minHeight: TOUCH_SIZE, flexDirection: 'row', borderRadius: RADIUS.md },
  segment: { flex: 1, padding: 3 },
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md - 3 },
  dot: { position: 'absolute', bottom: 3, width: 4, height: 4, borderRadius: 2 },
});
