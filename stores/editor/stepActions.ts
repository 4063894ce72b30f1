import type { StoreApi } from 'zustand/vanilla';

import { clamp } from '@/domain/clamp';
import {
  type EditResult,
  findSoundingNote,
  setFlag,
  setNote,
  setNoteOctave,
  setRest,
  setTie,
  shiftNote,
  toggleTie,
} from '@/domain/edits';
import { getOctaveShowing } from '@/domain/octaveView';
import type { Pattern } from '@/domain/pattern';
import { getNoteNumber, MAX_OCTAVE, MIN_OCTAVE } from '@/domain/pitch';

import type { Monitor } from '../monitor';
import type { SettingsStore } from '../settingsStore';
import type { EditCommitter } from './editCommitter';
import {
  type EditorState,
  type EditorView,
  selectAdjacentIndex,
  selectEntryIndex,
  selectPattern,
  type StepActions,
} from './editorState';

type CursorView = Pick<EditorView, 'cursorIndex' | 'isAdvancePending'>;

function createCursorView(cursorIndex: number): CursorView {
  return { cursorIndex, isAdvancePending: false };
}

export function createStepActions(
  { getState, setState }: StoreApi<EditorState>,
  { commitEdit }: EditCommitter,
  settingsStore: SettingsStore,
  monitor: Monitor,
): StepActions {
  const getPattern = (): Pattern => selectPattern(getState());

  function createEntryView(): CursorView {
    const { isAdvanceEnabled } = settingsStore.getState().settings;
    return {
      cursorIndex: selectEntryIndex(getState(), isAdvanceEnabled),
      isAdvancePending: isAdvanceEnabled,
    };
  }

  /** Commits a pitch edit, then shows and sounds the note under the cursor. */
  function commitNote(
    result: EditResult,
    view: CursorView,
    preferredOctave = getState().selectedOctave,
  ): void {
    const note = typeof result === 'string' ? null : findSoundingNote(result, view.cursorIndex);
    if (!note) {
      commitEdit(result, view);
      return;
    }
    const noteNumber = getNoteNumber(note.step);
    const selectedOctave = getOctaveShowing(noteNumber, preferredOctave);
    if (commitEdit(result, { ...view, selectedOctave })) {
      monitor.playNote(noteNumber, note.step.accent);
    }
  }

  return {
    setCursor: (stepIndex) => setState(createCursorView(stepIndex)),
    moveCursor: (direction) =>
      setState((state) => createCursorView(selectAdjacentIndex(state, direction))),
    selectOctave: (octave) => setState({ selectedOctave: clamp(octave, MIN_OCTAVE, MAX_OCTAVE) }),

    enterNote: (pitch) => {
      const view = createEntryView();
      commitNote(setNote(getPattern(), view.cursorIndex, pitch), view);
    },
    enterRest: () => {
      const view = createEntryView();
      commitEdit(setRest(getPattern(), view.cursorIndex), view);
    },
    enterTie: () => {
      const view = createEntryView();
      // Entering a line over an older one must not untie the steps that it advances onto.
      const editTie = view.cursorIndex === getState().cursorIndex ? toggleTie : setTie;
      commitEdit(editTie(getPattern(), view.cursorIndex), view);
    },

    setStepNote: (stepIndex, pitch) =>
      commitNote(setNote(getPattern(), stepIndex, pitch), createCursorView(stepIndex)),
    setStepRest: (stepIndex) =>
      commitEdit(setRest(getPattern(), stepIndex), createCursorView(stepIndex)),
    toggleStepTie: (stepIndex) =>
      commitEdit(toggleTie(getPattern(), stepIndex), createCursorView(stepIndex)),
    shiftStepNote: (stepIndex, semitones) =>
      commitNote(shiftNote(getPattern(), stepIndex, semitones), createCursorView(stepIndex)),

    setStepFlags: (flag, stepIndexes, value) =>
      commitEdit(setFlag(getPattern(), flag, stepIndexes, value)),
    toggleStepFlag: (flag, stepIndex) => {
      const isSet = findSoundingNote(getPattern(), stepIndex)?.step[flag];
      commitEdit(setFlag(getPattern(), flag, [stepIndex], !isSet));
    },
    moveCursorNoteToOctave: (octave) => {
      const { cursorIndex, isAdvancePending } = getState();
      const result = setNoteOctave(getPattern(), cursorIndex, octave);
      commitNote(result, { cursorIndex, isAdvancePending }, octave);
    },
  };
}
