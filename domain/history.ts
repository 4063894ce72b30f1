import type { Pattern } from './pattern';

export const MAX_UNDO_COUNT = 200;

export interface HistoryEntry {
  readonly before: Pattern;
  readonly after: Pattern;
}

export interface History {
  readonly undoEntries: readonly HistoryEntry[];
  readonly redoEntries: readonly HistoryEntry[];
}

export const EMPTY_HISTORY: History = { undoEntries: [], redoEntries: [] };

export function recordEdit({ undoEntries }: History, entry: HistoryEntry): History {
  return { undoEntries: [...undoEntries, entry].slice(-MAX_UNDO_COUNT), redoEntries: [] };
}

/** Returns the change that undo applies and the history after it, or null if there is none. */
export function undoEdit(history: History): { change: HistoryEntry; history: History } | null {
  const entry = history.undoEntries.at(-1);
  if (!entry) return null;
  return {
    change: { before: entry.after, after: entry.before },
    history: {
      undoEntries: history.undoEntries.slice(0, -1),
      redoEntries: [...history.redoEntries, entry],
    },
  };
}

/** Returns the change that redo applies and the history after it, or null if there is none. */
export function redoEdit(history: History): { change: HistoryEntry; history: History } | null {
  const entry = history.redoEntries.at(-1);
  if (!entry) return null;
  return {
    change: entry,
    history: {
      undoEntries: [...history.undoEntries, entry],
      redoEntries: history.redoEntries.slice(0, -1),
    },
  };
}

/** Tempo changes are not in the history, so `current` keeps its tempo unless `change` copied one. */
export function applyHistoryChange(current: Pattern, { before, after }: HistoryEntry): Pattern {
  return before.tempo === after.tempo ? { ...after, tempo: current.tempo } : after;
}
