import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useDeviceStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { useVisibilityTransition } from '@/hooks/useVisibilityTransition';

import { TransferProgress } from './TransferProgress';

/** Covers the bottom of its parent with the transfer's progress. Renders nothing without one. */
export function ProgressDock(): ReactElement | null {
  const { colors } = useTheme();
  const isTransferring = useDeviceStore((state) => state.progress !== null);
  const { progress: opacity } = useVisibilityTransition(isTransferring);
  if (!isTransferring) return null;
  return (
    <Animated.View style={[styles.dock, { backgroundColor: colors.background, opacity }]}>
      <TransferProgress />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
