import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import type { BankContent } from '@/domain/bank';
import { useDeviceStore, useStores } from '@/hooks/useStores';
import { TransferCancelledError } from '@/services/device/errors';
import type { DeviceIdentity } from '@/services/device/identifyDevice';
import type { Unsubscribe } from '@/services/Unsubscribe';
import type { DeviceState, DeviceStore } from '@/stores/deviceStore';

import { useFocusedEditorStore } from './useFocusedEditorStore';

export type DeviceContent =
  | { readonly status: 'unknown' | 'reading' }
  | { readonly status: 'read'; readonly content: BankContent };

const UNKNOWN: DeviceContent = { status: 'unknown' };

/** Reads the device once it is idle, and again after each transfer that may have written to it. */
function watchDeviceContent(
  deviceStore: DeviceStore,
  onChange: (deviceContent: DeviceContent) => void,
  onReadFailure: () => void,
): Unsubscribe {
  let isStale = true;
  let isReading = false;
  let isSubscribed = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function readDevice(): Promise<void> {
    isStale = false;
    isReading = true;
    onChange({ status: 'reading' });
    // The user did not ask for this read, so only the device's status reports a failure.
    const content = await deviceStore
      .getState()
      .readDeviceBank()
      .catch((error: unknown) => {
        if (!(error instanceof TransferCancelledError)) onReadFailure();
        return null;
      });
    isReading = false;
    if (isSubscribed) onChange(content ? { status: 'read', content } : UNKNOWN);
  }

  function scheduleRead({ status, progress }: DeviceState): void {
    if (progress !== null && progress.kind !== 'read') isStale = true;
    clearTimeout(timer);
    // Deferred, so that a transfer which follows a reconnection, such as Resume, starts first.
    if (isStale && status === 'connected') timer = setTimeout(() => void readDevice());
  }

  const unsubscribe = deviceStore.subscribe(scheduleRead);
  scheduleRead(deviceStore.getState());
  return () => {
    isSubscribed = false;
    unsubscribe();
    clearTimeout(timer);
    // A read locks the editor, which the user may be about to use.
    if (isReading) deviceStore.getState().cancelTransfer();
    onChange(UNKNOWN);
  };
}

/** Returns what the connected device holds. It is read only while this tab is focused. */
export function useDeviceContent(): DeviceContent {
  const { deviceStore } = useStores();
  const isFocused = useIsFocused();
  const identity = useDeviceStore((state) => state.identity);
  const isLiveSendEnabled = useDeviceStore((state) => state.isLiveSendEnabled);
  // Live send changes the device without a transfer.
  const liveEdit = useFocusedEditorStore((state) => (isLiveSendEnabled ? state.lastEdit : null));
  const [deviceContent, setDeviceContent] = useState(UNKNOWN);
  // A device can recover from each failed read and fail the next, so one failure ends the attempts.
  const unreadableIdentity = useRef<DeviceIdentity | null>(null);

  useEffect(() => {
    if (!isFocused) unreadableIdentity.current = null;
    if (!isFocused || identity === null || identity === unreadableIdentity.current)
      return undefined;
    return watchDeviceContent(deviceStore, setDeviceContent, () => {
      unreadableIdentity.current = identity;
    });
  }, [deviceStore, isFocused, identity, liveEdit]);

  return deviceContent;
}
