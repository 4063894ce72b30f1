import { findSoundingNote, type StepFlag } from '@/domain/edits';
import { playSelectionHaptic } from '@/services/haptics';
import { selectPattern } from '@/stores/editorStore';

import { type Point, STEP_INDEXES } from '../geometry';
import { findStepIndex } from '../hitTesting';
import type { TouchContext, TouchSession } from './touchSession';

/** Inverts `flag` on the first step, and gives the same value to every step up to the finger. */
export function startFlagTouch(
  flag: StepFlag,
  start: Point,
  { geometry, touchStore, stores }: TouchContext,
): TouchSession {
  const { editorStore } = stores;
  const startIndex = findStepIndex(geometry, start);
  const value = !findSoundingNote(selectPattern(editorStore.getState()), startIndex)?.step[flag];
  let endIndex: number | null = null;
  let stepIndexes: number[] = [];

  function move(point: Point): void {
    const touchedIndex = findStepIndex(geometry, point);
    if (touchedIndex === endIndex) return;
    endIndex = touchedIndex;
    stepIndexes = STEP_INDEXES.slice(
      Math.min(startIndex, endIndex),
      Math.max(startIndex, endIndex) + 1,
    );
    playSelectionHaptic();
    touchStore.setState({ flagDraft: { flag, value, stepIndexes } });
  }

  move(start);
  return {
    move,
    commit: () => editorStore.getState().setStepFlags(flag, stepIndexes, value),
    dispose: () => touchStore.setState({ flagDraft: null }),
  };
}
