import { use, useEffect, useState } from 'react';

import { IsSheetOpenContext } from '@/contexts/SheetContext';
import { getKeyCommand } from '@/domain/keyCommands';
import { runKeyCommand } from '@/stores/runKeyCommand';

import { useServices, useStores } from './useStores';

/**
 * Runs hardware keys as editor commands while `isEnabled` and no sheet is open; every text field
 * is in a sheet. Returns true once a key has been pressed.
 */
export function useKeyboardShortcuts(isEnabled: boolean): boolean {
  const { keyboardInput } = useServices();
  const stores = useStores();
  const isSheetOpen = use(IsSheetOpenContext);
  const [hasKeyboard, setHasKeyboard] = useState(false);

  useEffect(() => {
    if (!isEnabled || isSheetOpen) return undefined;
    return keyboardInput.subscribe((keyPress) => {
      const { keyLayout } = stores.settingsStore.getState().settings;
      const command = getKeyCommand(keyPress, keyLayout, keyboardInput.codeSource);
      if (!command) return;
      setHasKeyboard(true);
      runKeyCommand(command, stores);
    });
  }, [isEnabled, isSheetOpen, keyboardInput, stores]);

  return hasKeyboard;
}
