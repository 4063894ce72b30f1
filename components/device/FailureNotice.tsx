import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDeviceStore } from '@/hooks/useStores';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** The last transfer's failure. `RecoveryNotice` shows one that offers Resume and Restore. */
export function FailureNotice(): ReactElement | null {
  const failure = useDeviceStore(({ failure, interruptedSend }) =>
    failure?.offersRecovery && interruptedSend?.canRecover ? null : failure,
  );
  const isConnected = useDeviceStore((state) => state.status === 'connected');
  const dismissFailure = useDeviceStore((state) => state.dismissFailure);
  if (failure === null) return null;
  return (
    <Notice tone="error" title={failure.message} message={failure.detail}>
      {failure.retry && isConnected && (
        <Button title="Try again" variant="primary" style={styles.action} onPress={failure.retry} />
      )}
      <Button title="Dismiss" style={styles.action} onPress={dismissFailure} />
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
