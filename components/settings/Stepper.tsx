import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { playSelectionHaptic } from '@/services/haptics';

interface StepperProps {
  /** Names the value for screen readers. */
  readonly label: string;
  readonly value: number;
  readonly min: number;
  readonly max: number;
  readonly onValueChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onValueChange }: StepperProps): ReactElement {
  function changeValue(delta: number): void {
    playSelectionHaptic();
    onValueChange(value + delta);
    AccessibilityInfo.announceForAccessibility(`${label} ${value + delta}`);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={`Lower ${label}`}
        disabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      <AppText
        variant="heading"
        font="monoBold"
        isFixedSize
        aria-label={`${label} ${value}`}
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        icon="plus"
        label={`Raise ${label}`}
        disabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the last circle, which is smaller than its touch area, with the row's edge.
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xs },
  value: { minWidth: 30, textAlign: 'center' },
});
