import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { ROLL_COLORS } from '@/constants/colors';
import { clamp } from '@/domain/clamp';
import { getNotePosition } from '@/domain/octaveView';
import { useEditorStore } from '@/hooks/useStores';
import { selectPattern } from '@/stores/editorStore';

import { FlagCell } from './FlagCell';
import {
  type Box,
  getCenter,
  getNoteBox,
  getRight,
  getRowBox,
  type RollGeometry,
} from './geometry';
import { NoteShape } from './NoteShape';
import { getStepView } from './stepView';

interface StepColumnProps {
  readonly geometry: RollGeometry;
  readonly stepIndex: number;
}

/** One step's note, slide and flags. It renders only when its own view changes. */
export const StepColumn = memo(function StepColumn({
  geometry,
  stepIndex,
}: StepColumnProps): ReactElement {
  const selectedOctave = useEditorStore((state) => state.selectedOctave);
  const { noteNumber, length, accent, slide, slideTarget, isLastNote } = useEditorStore(
    useShallow((state) => getStepView(selectPattern(state), stepIndex)),
  );
  const cellProps = { geometry, stepIndex, hasNote: noteNumber !== null };

  /** A slide into step 1 only points towards its target. */
  function getSlideEndRow(target: number, noteRow: number): number {
    const { row } = getNotePosition(target, selectedOctave);
    return isLastNote ? clamp(row, noteRow - 1, noteRow + 1) : row;
  }

  function renderNote(note: number): ReactElement {
    const { row, octaveDistance } = getNotePosition(note, selectedOctave);
    const box = getNoteBox(geometry, stepIndex, row, length);
    return (
      <>
        {slideTarget !== null && (
          <Path
            d={buildSlideCurve(geometry, box, getSlideEndRow(slideTarget, row))}
            fill="none"
            stroke={ROLL_COLORS.slide}
            strokeWidth={2}
            strokeLinecap="round"
          />
        )}
        <NoteShape
          geometry={geometry}
          box={box}
          headBox={getNoteBox(geometry, stepIndex, row)}
          noteNumber={note}
          octaveDistance={octaveDistance}
          accent={accent}
        />
      </>
    );
  }

  return (
    <G testID={`step-drawing-${stepIndex + 1}`}>
      {noteNumber !== null && renderNote(noteNumber)}
      <FlagCell {...cellProps} flag="accent" isSet={accent} />
      <FlagCell {...cellProps} flag="slide" isSet={slide} />
    </G>
  );
});

/** Returns a curve from the end of `noteBox` into the next column. Both notes cover its ends. */
function buildSlideCurve(geometry: RollGeometry, noteBox: Box, targetRow: number): string {
  const reach = geometry.columnWidth * 0.42;
  const borderX = getRight(noteBox) + geometry.columnWidth * 0.04;
  const startY = getCenter(noteBox).y;
  const endY = getCenter(getRowBox(geometry, targetRow)).y;
  if (Math.abs(endY - startY) < 1) {
    return `M${borderX - reach} ${noteBox.y + 1}q${reach} ${-Math.min(reach * 1.6, 14)} ${2 * reach} 0`;
  }
  const controlX = reach * 0.5;
  return `M${borderX - reach} ${startY}C${borderX + controlX} ${startY} ${borderX - controlX} ${endY} ${borderX + reach} ${endY}`;
}
