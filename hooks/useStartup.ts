import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Services } from '@/services/Services';
import { createStores, type Stores } from '@/stores/createStores';

export type Startup =
  | { readonly status: 'loading' }
  | { readonly status: 'failed'; readonly error: unknown; readonly retry: () => void }
  | { readonly status: 'ready'; readonly stores: Stores };

/** Owns the stores of one root: creates them, flushes them in the background, disposes of them. */
export function useStartup(services: Services): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isActive = true;
    let createdStores: Stores | undefined;
    const retry = (): void => {
      setStartup({ status: 'loading' });
      setAttemptCount((count) => count + 1);
    };

    createStores(services).then(
      (stores) => {
        createdStores = stores;
        if (isActive) setStartup({ status: 'ready', stores });
        else stores.dispose();
      },
      (error: unknown) => {
        if (isActive) setStartup({ status: 'failed', error, retry });
      },
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void createdStores?.autosave.flush();
    });

    return () => {
      isActive = false;
      subscription.remove();
      createdStores?.dispose();
    };
  }, [services, attemptCount]);

  return startup;
}
