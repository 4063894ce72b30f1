import { useCallback } from 'react';

import { formatPatternAddress } from '@/domain/pattern';
import { useStores } from '@/hooks/useStores';

import { useConnectedAction } from './useConnectedAction';

/** Returns a function that sends the open pattern, or shows how to connect. */
export function useSendPattern(): () => void {
  const { deviceStore, editorStore } = useStores();
  const runWhenConnected = useConnectedAction();
  return useCallback(() => {
    const address = formatPatternAddress(editorStore.getState().patternIndex);
    runWhenConnected(`Send ${address}`, () => void deviceStore.getState().sendPattern());
  }, [deviceStore, editorStore, runWhenConnected]);
}
