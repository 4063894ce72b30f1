import { clamp } from '@/domain/clamp';
import { findRangeRefusal } from '@/domain/edits';
import { getNotePosition, getRowPitch } from '@/domain/octaveView';
import {
  formatNoteName,
  getNoteNumber,
  MAX_NOTE_NUMBER,
  MIN_NOTE_NUMBER,
  UPPER_C_PITCH,
} from '@/domain/pitch';
import { playSelectionHaptic } from '@/services/haptics';
import { selectPattern } from '@/stores/editorStore';

import { getRowBox, type Point } from '../geometry';
import { findRow, findStepIndex, isBesideGrid } from '../hitTesting';
import { getSoundingNoteNumber } from '../stepView';
import type { CellPreview, TouchContext, TouchSession } from './touchSession';

interface Target {
  readonly stepIndex: number;
  /** Above 12 or below 0 when the finger has left the grid. */
  readonly row: number;
  readonly noteNumber: number;
  /** True if the step already sounds this note. */
  readonly isOnNote: boolean;
}

/** Previews the cell under the finger, and commits it on release as one edit. */
export function startGridTouch(
  start: Point,
  { geometry, touchStore, stores }: TouchContext,
): TouchSession {
  const { editorStore, monitor } = stores;
  const { selectedOctave } = editorStore.getState();
  const bottomNoteNumber = getNoteNumber({ pitch: 0, octave: selectedOctave });
  const startRow = clamp(findRow(geometry, start), 0, UPPER_C_PITCH);
  // A note that was dragged away and back is kept. Only a tap on a note makes a rest.
  let hasChangedRow = false;
  let target: Target | null = null;

  function createTarget(stepIndex: number, row: number): Target {
    const noteNumber = bottomNoteNumber + row;
    const pattern = selectPattern(editorStore.getState());
    const isOnNote = getSoundingNoteNumber(pattern, stepIndex) === noteNumber;
    return { stepIndex, row, noteNumber, isOnNote };
  }

  function getOutcome({ noteNumber, isOnNote }: Target): CellPreview['outcome'] {
    if (isOnNote && !hasChangedRow) return 'rest';
    return findRangeRefusal(noteNumber) ? 'refusal' : 'note';
  }

  function showTarget(newTarget: Target): void {
    target = newTarget;
    const { stepIndex, row, noteNumber } = target;
    const outcome = getOutcome(target);
    const texts = {
      note: `${formatNoteName(noteNumber)} · step ${stepIndex + 1}`,
      rest: `Rest · step ${stepIndex + 1}`,
      refusal: "Above the TD-3's range",
    };
    touchStore.setState({
      cellPreview: {
        stepIndex,
        row: getNotePosition(noteNumber, selectedOctave).row,
        text: texts[outcome],
        outcome,
        fingerY: getRowBox(geometry, row).y,
      },
    });
    playSelectionHaptic();
    if (outcome === 'note') monitor.holdNote(noteNumber);
    else monitor.releaseNote();
  }

  function clearTarget(): void {
    target = null;
    touchStore.setState({ cellPreview: null });
    monitor.releaseNote();
  }

  function move(point: Point): void {
    if (isBesideGrid(geometry, point)) {
      if (target) clearTarget();
      return;
    }
    const stepIndex = findStepIndex(geometry, point);
    const highestRow = Math.max(MAX_NOTE_NUMBER - bottomNoteNumber, UPPER_C_PITCH);
    const row = clamp(findRow(geometry, point), MIN_NOTE_NUMBER - bottomNoteNumber, highestRow);
    if (stepIndex === target?.stepIndex && row === target.row) return;
    hasChangedRow ||= row !== startRow;
    showTarget(createTarget(stepIndex, row));
  }

  function commit(): void {
    if (!target) return;
    const editor = editorStore.getState();
    if (getOutcome(target) === 'rest') editor.setStepRest(target.stepIndex);
    else if (target.isOnNote) editor.setCursor(target.stepIndex);
    else editor.setStepNote(target.stepIndex, getRowPitch(target.row, selectedOctave));
  }

  showTarget(createTarget(findStepIndex(geometry, start), startRow));
  return { move, commit, dispose: clearTarget };
}
