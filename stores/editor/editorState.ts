import type { Bank } from '@/domain/bank';
import type { StepFlag } from '@/domain/edits';
import type { RandomParams } from '@/domain/generator';
import type { History } from '@/domain/history';
import { MAX_STEP_COUNT, type Pattern, type Pitch } from '@/domain/pattern';

export interface EditRecord {
  readonly patternIndex: number;
  /** False if only the tempo changed. */
  readonly isContentChange: boolean;
  /** True if the edit moved the editor from a backup to a new bank that is not saved yet. */
  readonly isBankCopy: boolean;
}

export interface EditorView {
  readonly patternIndex: number;
  readonly cursorIndex: number;
  /** True after an entry: with Advance on, the next entry moves the cursor forward first. */
  readonly isAdvancePending: boolean;
  readonly selectedOctave: number;
}

export interface EditorData extends EditorView {
  /** The working bank. */
  readonly bank: Bank;
  readonly history: History;
  /** A new object for every edit, undo and redo included. Null after `openBank`. */
  readonly lastEdit: EditRecord | null;
  /** True during a device transfer: edits are ignored. */
  readonly isLocked: boolean;
  readonly randomParams: RandomParams;
  /** True once the user has chosen a scale or generated a line: the keys then mark its degrees. */
  readonly isScaleChosen: boolean;
}

export interface BankActions {
  openBank(bank: Bank, patternIndex: number): void;
  openPattern(patternIndex: number): void;
  duplicatePattern(sourceIndex: number, targetIndex: number): void;
  /** Changes the name in memory only. */
  setBankName(name: string): void;
  setLocked(isLocked: boolean): void;
  undo(): void;
  redo(): void;
}

export interface StepActions {
  setCursor(stepIndex: number): void;
  moveCursor(direction: 1 | -1): void;
  selectOctave(octave: number): void;
  /** The three entries write the step that `selectEntryIndex` gives. */
  enterNote(pitch: Pitch): void;
  enterRest(): void;
  enterTie(): void;
  /** These edit the given step and move the cursor to it. */
  setStepNote(stepIndex: number, pitch: Pitch): void;
  setStepRest(stepIndex: number): void;
  toggleStepTie(stepIndex: number): void;
  shiftStepNote(stepIndex: number, semitones: number): void;
  /** These keep the cursor and a pending advance. */
  setStepFlags(flag: StepFlag, stepIndexes: readonly number[], value: boolean): void;
  toggleStepFlag(flag: StepFlag, stepIndex: number): void;
  moveCursorNoteToOctave(octave: number): void;
}

export interface PatternActions {
  transposePattern(semitones: number): void;
  setStepCount(stepCount: number): void;
  setTriplet(isTriplet: boolean): void;
  setTempo(bpm: number): void;
  clearPattern(): void;
  updateRandomParams(changes: Partial<RandomParams>): void;
  generatePattern(seed: number): void;
}

export interface EditorState extends EditorData, BankActions, StepActions, PatternActions {}

export function selectPattern(state: EditorData): Pattern {
  return state.bank.patterns[state.patternIndex];
}

/** Returns the step beside the cursor. It wraps at the step count, or from past the count at 16. */
export function selectAdjacentIndex(state: EditorData, direction: 1 | -1): number {
  const { steps } = selectPattern(state);
  const length = state.cursorIndex < steps ? steps : MAX_STEP_COUNT;
  return (state.cursorIndex + direction + length) % length;
}

/** Returns the step that the next entry writes. */
export function selectEntryIndex(state: EditorData, isAdvanceEnabled: boolean): number {
  return isAdvanceEnabled && state.isAdvancePending
    ? selectAdjacentIndex(state, 1)
    : state.cursorIndex;
}
