import { useSyncExternalStore } from 'react';

import { useStores } from '@/hooks/useStores';
import { type EditorState, selectPattern } from '@/stores/editorStore';

import { getSoundingNoteNumber } from './stepView';

export function selectCursorNote(state: EditorState): number | null {
  return getSoundingNoteNumber(selectPattern(state), state.cursorIndex);
}

/** Returns whether a note sounds and passes `predicate`. Renders only when the answer changes. */
export function useIsSounding(predicate: (noteNumber: number) => boolean): boolean {
  const { editorStore, transportStore } = useStores();
  return useSyncExternalStore(transportStore.subscribe, () => {
    const { stepIndex } = transportStore.getState();
    if (stepIndex === null) return false;
    const noteNumber = getSoundingNoteNumber(selectPattern(editorStore.getState()), stepIndex);
    return noteNumber !== null && predicate(noteNumber);
  });
}
