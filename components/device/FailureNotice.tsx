import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDeviceStore } from '@/hooks/useStores';
import type { DeviceData } from '@/stores/device/deviceState';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Returns null for a failure that offers Resume and Restore, which `RecoveryNotice` shows. */
export function selectNoticeFailure({
  failure,
  interruptedSend,
}: DeviceData): DeviceData['failure'] {
  return failure?.offersRecovery && interruptedSend?.canRecover ? null : failure;
}

/** The last transfer's failure, with its next action. */
export function FailureNotice(): ReactElement | null {
  const failure = useDeviceStore(selectNoticeFailure);
  const status = useDeviceStore((state) => state.status);
  const reconnect = useDeviceStore((state) => state.reconnect);
  const dismissFailure = useDeviceStore((state) => state.dismissFailure);
  if (failure === null) return null;
  return (
    <Notice tone="error" title={failure.message} message={failure.detail}>
      {status === 'error' && (
        <Button title="Reconnect" variant="primary" style={styles.action} onPress={reconnect} />
      )}
      {failure.retry && status === 'connected' && (
        <Button title="Try again" variant="primary" style={styles.action} onPress={failure.retry} />
      )}
      <Button title="Dismiss" style={styles.action} onPress={dismissFailure} />
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
