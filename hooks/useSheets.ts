import { use } from 'react';

import { type SheetActions, SheetActionsContext } from '@/contexts/SheetContext';

export function useSheets(): SheetActions {
  const actions = use(SheetActionsContext);
  if (!actions) throw new Error('SheetActionsContext has no value: render inside SheetHost.');
  return actions;
}
