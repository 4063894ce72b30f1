import type { StoreApi } from 'zustand/vanilla';

import { clearPattern, setStepCount, setTriplet, transposePattern } from '@/domain/edits';
import { generatePattern } from '@/domain/generator';
import { findFullestOctave } from '@/domain/octaveView';
import type { Pattern } from '@/domain/pattern';

import type { EditCommitter } from './editCommitter';
import { type EditorState, type PatternActions, selectPattern } from './editorState';

export function createPatternActions(
  { getState, setState }: StoreApi<EditorState>,
  { commitEdit, commitTempo }: EditCommitter,
): PatternActions {
  const getPattern = (): Pattern => selectPattern(getState());

  function commitLength(pattern: Pattern): void {
    const isCursorPastEnd = getState().cursorIndex >= pattern.steps;
    commitEdit(
      pattern,
      isCursorPastEnd ? { cursorIndex: pattern.steps - 1, isAdvancePending: false } : {},
    );
  }

  function commitNewLine(pattern: Pattern): void {
    const selectedOctave = findFullestOctave(pattern);
    commitEdit(pattern, { cursorIndex: 0, isAdvancePending: false, selectedOctave });
  }

  return {
    transposePattern: (semitones) => commitEdit(transposePattern(getPattern(), semitones)),
    setStepCount: (stepCount) => commitLength(setStepCount(getPattern(), stepCount)),
    setTriplet: (isTriplet) => commitLength(setTriplet(getPattern(), isTriplet)),
    setTempo: (tempo) => {
      if (tempo !== getPattern().tempo) commitTempo({ ...getPattern(), tempo });
    },
    clearPattern: () => commitNewLine(clearPattern(getPattern())),
    updateRandomParams: (changes) =>
      setState(({ randomParams, isScaleChosen }) => ({
        randomParams: { ...randomParams, ...changes },
        isScaleChosen: isScaleChosen || 'scale' in changes || 'root' in changes,
      })),
    generatePattern: (seed) => {
      setState({ isScaleChosen: true });
      commitNewLine(generatePattern(getPattern(), getState().randomParams, seed));
    },
  };
}
