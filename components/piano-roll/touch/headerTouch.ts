import { playSelectionHaptic } from '@/services/haptics';

import type { Point } from '../geometry';
import { findStepIndex } from '../hitTesting';
import type { TouchContext, TouchSession } from './touchSession';

/** Moves the cursor to the column under the finger. */
export function startHeaderTouch(start: Point, { geometry, stores }: TouchContext): TouchSession {
  let stepIndex: number | null = null;

  function move(point: Point): void {
    const touchedIndex = findStepIndex(geometry, point);
    if (touchedIndex === stepIndex) return;
    stepIndex = touchedIndex;
    playSelectionHaptic();
    stores.editorStore.getState().setCursor(stepIndex);
  }

  move(start);
  return { move };
}
