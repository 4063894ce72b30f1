import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { TransferProgress } from '@/components/device/TransferProgress';
import { RADIUS, SPACING } from '@/constants/layout';
import { useEditorStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { useVisibilityTransition } from '@/hooks/useVisibilityTransition';

/** Covers the roll with the transfer's progress while the editor is locked. */
export function LockOverlay(): ReactElement | null {
  const { colors } = useTheme();
  const isLocked = useEditorStore((state) => state.isLocked);
  const { progress } = useVisibilityTransition(isLocked);
  if (!isLocked) return null;
  return (
    <View style={styles.overlay}>
      <Animated.View
        style={[styles.shade, { backgroundColor: colors.overlay, opacity: progress }]}
      />
      <TransferProgress />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'center', padding: SPACING.lg },
  shade: { position: 'absolute', inset: 0, borderRadius: RADIUS.md },
});
