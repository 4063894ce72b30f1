import { use, useEffect, useEffectEvent, useState } from 'react';

import { IsSheetOpenContext } from '@/contexts/SheetContext';
import { getKeyCommand, type KeyCommand } from '@/domain/keyCommands';
import { runKeyCommand } from '@/stores/runKeyCommand';

import { useServices, useStores } from './useStores';

const SHEET_COMMAND_TYPES: KeyCommand['type'][] = ['togglePlayback', 'undo', 'redo'];

function useKeyCommands(isEnabled: boolean, onCommand: (command: KeyCommand) => void): void {
  const { keyboardInput } = useServices();
  const { settingsStore } = useStores();
  const handleCommand = useEffectEvent(onCommand);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return keyboardInput.subscribe((keyPress) => {
      const { keyLayout } = settingsStore.getState().settings;
      const command = getKeyCommand(keyPress, keyLayout, keyboardInput.codeSource);
      if (command) handleCommand(command);
    });
  }, [isEnabled, keyboardInput, settingsStore]);
}

/**
 * Runs hardware keys as editor commands while `isEnabled` and no sheet is open; every text field
 * is in a sheet. Returns true once a key has been pressed.
 */
export function useKeyboardShortcuts(isEnabled: boolean): boolean {
  const stores = useStores();
  const isSheetOpen = use(IsSheetOpenContext);
  const [hasKeyboard, setHasKeyboard] = useState(false);
  useKeyCommands(isEnabled && !isSheetOpen, (command) => {
    setHasKeyboard(true);
    runKeyCommand(command, stores);
  });
  return hasKeyboard;
}

/** Keeps play, undo and redo working in a sheet that shows the pattern and has no text field. */
export function useSheetShortcuts(): void {
  const stores = useStores();
  useKeyCommands(use(IsSheetOpenContext), (command) => {
    if (SHEET_COMMAND_TYPES.includes(command.type)) runKeyCommand(command, stores);
  });
}
