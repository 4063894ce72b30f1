import { useCallback, useLayoutEffect, useRef } from 'react';

import { DuplicateSheet } from '@/components/bank/DuplicateSheet';
import type { ExportSource } from '@/components/bank/exportSource';
import { PatternActionsSheet } from '@/components/bank/PatternActionsSheet';
import type { Bank } from '@/domain/bank';
import { useSheets } from '@/hooks/useSheets';

import { useBankExport } from './useBankExport';
import { useDuplicatePattern } from './useDuplicatePattern';
import { useOpenInEditor } from './useOpenInEditor';

interface PatternMenuOptions {
  readonly bank: Bank;
  readonly isWorkingBank: boolean;
  readonly exportSource: ExportSource;
  readonly differingIndexes: readonly number[] | null;
}

/** Returns a function that shows a pattern's actions. It is stable, so tiles stay memoized. */
export function usePatternMenu({
  bank,
  isWorkingBank,
  exportSource,
  differingIndexes,
}: PatternMenuOptions): (patternIndex: number) => void {
  const { showSheet } = useSheets();
  const openInEditor = useOpenInEditor();
  const duplicatePattern = useDuplicatePattern();
  const exportBank = useBankExport();

  function showTargetPicker(sourceIndex: number): void {
    showSheet(
      <DuplicateSheet
        bank={bank}
        sourceIndex={sourceIndex}
        isWorkingBank={isWorkingBank}
        onConfirm={(targetIndex) => void duplicatePattern(bank, sourceIndex, targetIndex)}
      />,
    );
  }

  function showMenu(patternIndex: number): void {
    showSheet(
      <PatternActionsSheet
        pattern={bank.patterns[patternIndex]}
        exportSource={exportSource}
        differsFromDevice={differingIndexes?.includes(patternIndex) ?? false}
        onOpen={() => void openInEditor(bank.id, patternIndex)}
        onDuplicate={() => showTargetPicker(patternIndex)}
        onExportMidi={() => exportBank({ kind: 'patternMidi', patternIndex }, bank, exportSource)}
        onExportSeq={() => exportBank({ kind: 'patternSeq', patternIndex }, bank, exportSource)}
      />,
    );
  }

  const latestShowMenu = useRef(showMenu);
  useLayoutEffect(() => {
    latestShowMenu.current = showMenu;
  });
  return useCallback((patternIndex) => latestShowMenu.current(patternIndex), []);
}
