import { useCallback } from 'react';

import { ConnectSheet } from '@/components/device/ConnectSheet';
import { useSheets } from '@/hooks/useSheets';
import { useStores } from '@/hooks/useStores';

/** Returns a function that runs `action` if a device is connected, and else shows how to connect. */
export function useConnectedAction(): (title: string, action: () => void) => void {
  const { deviceStore } = useStores();
  const { showSheet } = useSheets();
  return useCallback(
    (title, action) => {
      if (deviceStore.getState().identity !== null) action();
      else showSheet(<ConnectSheet actionTitle={title} onAction={action} />);
    },
    [deviceStore, showSheet],
  );
}
