import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  readonly label: string;
  readonly completedCount: number;
  readonly totalCount: number;
}

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = totalCount === 0 ? 0 : (100 * completedCount) / totalCount;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.tint }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.round },
});
