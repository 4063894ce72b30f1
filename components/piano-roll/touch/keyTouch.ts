import { findRangeRefusal } from '@/domain/edits';
import { getNoteNumber } from '@/domain/pitch';
import { playSelectionHaptic } from '@/services/haptics';

import type { Point } from '../geometry';
import { findKey } from '../hitTesting';
import type { TouchContext, TouchSession, TouchState } from './touchSession';

/** Presses and sounds the key under the finger, and enters its pitch on release. */
export function startKeyTouch(
  start: Point,
  { geometry, touchStore, stores }: TouchContext,
): TouchSession {
  const { editorStore, monitor } = stores;
  let pressedKey: TouchState['pressedKey'] = null;

  function pressKey(pitch: number): void {
    pressedKey = { pitch };
    touchStore.setState({ pressedKey });
    const noteNumber = getNoteNumber({ pitch, octave: editorStore.getState().selectedOctave });
    if (findRangeRefusal(noteNumber)) {
      monitor.releaseNote();
    } else {
      monitor.holdNote(noteNumber);
      playSelectionHaptic();
    }
  }

  function releaseKey(): void {
    // A later finger takes over the pressed key and the voice.
    if (pressedKey && touchStore.getState().pressedKey === pressedKey) {
      touchStore.setState({ pressedKey: null });
      monitor.releaseNote();
    }
    pressedKey = null;
  }

  function move(point: Point): void {
    const pitch = findKey(geometry, point);
    if (pitch === null) releaseKey();
    else if (pitch !== pressedKey?.pitch) pressKey(pitch);
  }

  move(start);
  return {
    move,
    commit: () => {
      const { enterNote, selectedOctave } = editorStore.getState();
      if (pressedKey) enterNote({ pitch: pressedKey.pitch, octave: selectedOctave });
    },
    dispose: releaseKey,
  };
}
