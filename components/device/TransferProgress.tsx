import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useDeviceStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { useVisibilityTransition } from '@/hooks/useVisibilityTransition';
import type { Progress, TransferKind } from '@/stores/device/deviceState';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';

const TITLES: Record<TransferKind, string> = {
  backup: 'Backing up',
  read: 'Reading the device',
  sendPattern: 'Sending pattern',
  sendBank: 'Sending bank',
  resume: 'Resuming the send',
  restore: 'Restoring the backup',
};

/** Renders nothing unless a transfer is running. While it is, the screen stays awake. */
export function TransferProgress(): ReactElement | null {
  const progress = useDeviceStore((state) => state.progress);
  return progress && <ProgressCard progress={progress} />;
}

function ProgressCard({ progress }: { readonly progress: Progress }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { colors } = useTheme();
  const cancelTransfer = useDeviceStore((state) => state.cancelTransfer);
  // The fade keeps a transfer of a few milliseconds from flashing.
  const { progress: opacity } = useVisibilityTransition(true);
  const isSafetyBackup = progress.kind === 'sendPattern' && progress.phase !== 'writing';
  const title = isSafetyBackup ? 'Backing up first' : TITLES[progress.kind];

  return (
    <Animated.View
      testID="transfer-progress"
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.tint, opacity }]}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText font="semibold">{title}</AppText>
          <AppText variant="label" color="textSecondary" style={styles.count}>
            {describeProgress(progress)}
          </AppText>
        </View>
        <Button
          title="Cancel"
          label="Cancel transfer"
          disabled={progress.isCancelling}
          onPress={cancelTransfer}
        />
      </View>
      <ProgressBar
        label={title}
        completedCount={progress.completedCount}
        totalCount={progress.totalCount}
      />
    </Animated.View>
  );
}

function describeProgress({ phase, completedCount, totalCount, isCancelling }: Progress): string {
  if (isCancelling) return 'Cancelling…';
  if (phase === 'saving') return 'Saving the backup…';
  return `${completedCount} of ${totalCount} ${phase === 'reading' ? 'read' : 'sent'}`;
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.35)',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  count: { fontVariant: ['tabular-nums'] },
});
