import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSheets } from '@/hooks/useSheets';
import { useDeviceStore, useStores } from '@/hooks/useStores';

import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';

/** Offers Resume and Restore for an interrupted Send bank. */
export function RecoveryNotice(): ReactElement | null {
  const { showSheet } = useSheets();
  const { resumeSend, restoreBackup, dismissInterruptedSend } = useStores().deviceStore.getState();
  const send = useDeviceStore((state) => state.interruptedSend);
  const status = useDeviceStore((state) => state.status);
  const failureMessage = useDeviceStore(({ failure }) =>
    failure?.offersRecovery ? failure.message : null,
  );
  if (send === null || status === 'busy') return null;

  const title = `Sending “${send.bankName}” was interrupted`;
  const backupText = `Its earlier patterns stay saved as “${send.backupName}”.`;
  if (!send.canRecover) {
    return (
      <Notice
        tone="info"
        title={title}
        message={`The device has changed since. ${backupText} To put them back, open that bank and send it.`}
      >
        <Button title="Dismiss" style={styles.action} onPress={dismissInterruptedSend} />
      </Notice>
    );
  }

  // In status `error` both actions reconnect first.
  const isReachable = status === 'connected' || status === 'error';
  const choiceText = `Resume sends the rest. Restore puts back “${send.backupName}”.`;
  const confirmDismissal = (): void =>
    showSheet(
      <ConfirmSheet
        title="Leave the device as it is?"
        message={`The device may hold only part of “${send.bankName}”. ${backupText}`}
        confirmTitle="Leave as it is"
        onConfirm={dismissInterruptedSend}
      />,
    );
  return (
    <Notice
      tone={failureMessage ? 'error' : 'warning'}
      title={failureMessage ?? title}
      message={isReachable ? choiceText : `Plug the TD-3 in again. ${choiceText}`}
    >
      <Button
        title="Resume"
        variant="primary"
        isCompact
        disabled={!isReachable}
        style={styles.action}
        onPress={resumeSend}
      />
      <Button
        title="Restore"
        isCompact
        disabled={!isReachable}
        style={styles.action}
        onPress={restoreBackup}
      />
      <Button title="Dismiss" isCompact style={styles.action} onPress={confirmDismissal} />
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
