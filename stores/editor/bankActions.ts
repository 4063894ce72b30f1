import type { StoreApi } from 'zustand/vanilla';

import { copyPattern } from '@/domain/edits';
import { applyHistoryChange, EMPTY_HISTORY, redoEdit, undoEdit } from '@/domain/history';
import { findFullestOctave } from '@/domain/octaveView';
import { getPatternIndex, type Pattern } from '@/domain/pattern';

import type { EditCommitter } from './editCommitter';
import type { BankActions, EditorState, EditorView } from './editorState';

export function createPatternView(pattern: Pattern): EditorView {
  return {
    patternIndex: getPatternIndex(pattern),
    cursorIndex: 0,
    isAdvancePending: false,
    selectedOctave: findFullestOctave(pattern),
  };
}

export function createBankActions(
  { getState, setState }: StoreApi<EditorState>,
  { commitEdit, commitHistoryChange }: EditCommitter,
): BankActions {
  function moveInHistory(move: typeof undoEdit): void {
    const { bank, history, patternIndex } = getState();
    const result = move(history);
    if (!result) return;
    const changedIndex = getPatternIndex(result.change.after);
    const pattern = applyHistoryChange(bank.patterns[changedIndex], result.change);
    const view =
      changedIndex === patternIndex ? { isAdvancePending: false } : createPatternView(pattern);
    commitHistoryChange(pattern, result.history, view);
  }

  return {
    openBank: (bank, patternIndex) =>
      setState({
        ...createPatternView(bank.patterns[patternIndex]),
        bank,
        history: EMPTY_HISTORY,
        lastEdit: null,
      }),
    openPattern: (patternIndex) => {
      const state = getState();
      if (patternIndex === state.patternIndex) return;
      setState(createPatternView(state.bank.patterns[patternIndex]));
    },
    duplicatePattern: (sourceIndex, targetIndex) => {
      if (sourceIndex === targetIndex) return;
      const { patterns } = getState().bank;
      commitEdit(copyPattern(patterns[sourceIndex], patterns[targetIndex]), {
        isAdvancePending: false,
      });
    },
    setBankName: (name) => setState(({ bank }) => ({ bank: { ...bank, name } })),
    setLocked: (isLocked) => setState({ isLocked }),
    undo: () => moveInHistory(undoEdit),
    redo: () => moveInHistory(redoEdit),
  };
}
