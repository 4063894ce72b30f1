import { playImpactHaptic, playSelectionHaptic } from '@/services/haptics';

import type { Point } from '../geometry';
import { findOctave } from '../hitTesting';
import type { TouchContext, TouchSession } from './touchSession';

export const OCTAVE_HOLD_MS = 500;
/** A finger that travels further is dragging, and a drag never edits. */
const MAX_HOLD_TRAVEL = 12;

/** Selects the octave under the finger. A hold moves the cursor's note into it. */
export function startOctaveTouch(
  start: Point,
  { geometry, touchStore, stores }: TouchContext,
): TouchSession {
  const { editorStore } = stores;
  const startOctave = findOctave(geometry, start);
  const editAtStart = editorStore.getState().lastEdit;

  const holdTimer = setTimeout(() => {
    // While another finger enters notes, this one only holds the octave selected.
    const isEntering = touchStore.getState().pressedKey !== null;
    if (isEntering || editorStore.getState().lastEdit !== editAtStart) return;
    playImpactHaptic();
    editorStore.getState().moveCursorNoteToOctave(startOctave);
  }, OCTAVE_HOLD_MS);

  function move(point: Point): void {
    const octave = findOctave(geometry, point);
    const travel = Math.hypot(point.x - start.x, point.y - start.y);
    if (octave !== startOctave || travel > MAX_HOLD_TRAVEL) clearTimeout(holdTimer);
    if (octave === editorStore.getState().selectedOctave) return;
    playSelectionHaptic();
    editorStore.getState().selectOctave(octave);
  }

  move(start);
  return { move, dispose: () => clearTimeout(holdTimer) };
}
