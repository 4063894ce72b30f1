import { createContext, type ReactElement } from 'react';

export interface SheetActions {
  /** Shows `sheet`, an element that renders a `Sheet`, and replaces the open one. */
  showSheet(sheet: ReactElement): void;
  closeSheet(): void;
}

export const SheetActionsContext = createContext<SheetActions | null>(null);
export const IsSheetOpenContext = createContext(false);
