import type { StoreApi } from 'zustand/vanilla';

import { copyBank } from '@/domain/bank';
import type { EditRefusal, EditResult } from '@/domain/edits';
import { type History, recordEdit } from '@/domain/history';
import { getPatternIndex, type Pattern } from '@/domain/pattern';

import type { Toast, ToastStore } from '../toastStore';
import type { EditorState, EditorView } from './editorState';

const REFUSAL_TOASTS: Record<EditRefusal, Toast> = {
  aboveRange: {
    tone: 'error',
    message: "Above the TD-3's range",
    detail: 'Its highest note is C4.',
  },
  belowRange: {
    tone: 'error',
    message: "Below the TD-3's range",
    detail: 'Its lowest note is C1.',
  },
  noNoteToTie: {
    tone: 'error',
    message: 'Nothing to tie',
    detail: 'A tie needs a note on the step before it.',
  },
  noNoteOnStep: { tone: 'info', message: 'This step has no note', detail: 'Enter a note first.' },
};

/** The only writers of the working bank's patterns. Each call is one store update. */
export interface EditCommitter {
  /** Records an undo entry, or shows the refusal. Returns false if refused or locked. */
  commitEdit(result: EditResult, view?: Partial<EditorView>): boolean;
  commitHistoryChange(pattern: Pattern, history: History, view: Partial<EditorView>): void;
  commitTempo(pattern: Pattern): void;
}

export function createEditCommitter(
  { getState, setState }: StoreApi<EditorState>,
  toastStore: ToastStore,
): EditCommitter {
  function writePattern(
    pattern: Pattern,
    isContentChange: boolean,
    changes: Partial<EditorState>,
  ): void {
    const current = getState().bank;
    const patternIndex = getPatternIndex(pattern);
    const isBackup = current.source === 'device';
    const isBankCopy = isBackup && isContentChange;
    const bank = isBankCopy ? copyBank(current) : current;
    setState({
      ...changes,
      bank: {
        ...bank,
        patterns: bank.patterns.map((other, index) => (index === patternIndex ? pattern : other)),
        updatedAt: isBackup ? bank.updatedAt : new Date().toISOString(),
      },
      lastEdit: { patternIndex, isContentChange, isBankCopy },
    });
    if (isBankCopy) {
      toastStore.getState().showToast({
        tone: 'info',
        message: 'Editing a copy',
        detail: `The backup stays as it was. Your changes go to “${bank.name}”.`,
      });
    }
  }

  return {
    commitEdit: (result, view = {}) => {
      const { bank, history, isLocked } = getState();
      if (isLocked) return false;
      if (typeof result === 'string') {
        // A new object, so that a repeated refusal restarts the toast's timer.
        toastStore.getState().showToast({ ...REFUSAL_TOASTS[result] });
        return false;
      }
      const before = bank.patterns[getPatternIndex(result)];
      if (result === before) {
        setState(view);
      } else {
        const entry = { before, after: result };
        writePattern(result, true, { ...view, history: recordEdit(history, entry) });
      }
      return true;
    },
    commitHistoryChange: (pattern, history, view) => {
      if (!getState().isLocked) writePattern(pattern, true, { ...view, history });
    },
    commitTempo: (pattern) => {
      if (!getState().isLocked) writePattern(pattern, false, {});
    },
  };
}
