import { memo, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { ROLL_COLORS } from '@/constants/colors';
import type { StepFlag } from '@/domain/edits';

import { getCenter, getCornerRadius, getStepBox, insetBox, type RollGeometry } from './geometry';

interface FlagCellProps {
  readonly geometry: RollGeometry;
  readonly flag: StepFlag;
  readonly stepIndex: number;
  readonly hasNote: boolean;
  readonly isSet: boolean;
}

/** One cell of the Accent or Slide row. */
export const FlagCell = memo(function FlagCell({
  geometry,
  flag,
  stepIndex,
  hasNote,
  isSet,
}: FlagCellProps): ReactElement {
  const cell = getStepBox(geometry, geometry.flagRows[flag], stepIndex);
  const box = insetBox(cell, Math.max(cell.width * 0.06, 1.2), 1.5);
  const unsetFill = hasNote ? ROLL_COLORS.cell : ROLL_COLORS.emptyCell;

  const { x, y } = getCenter(box);
  const radius = Math.min(box.width * 0.27, box.height * 0.27, 8);
  const symbols = {
    accent: `M${x - radius} ${y - radius * 0.85}L${x + radius} ${y}L${x - radius} ${y + radius * 0.85}`,
    slide: `M${x - radius} ${y + radius}C${x + radius * 0.5} ${y + radius} ${x - radius * 0.5} ${y - radius} ${x + radius} ${y - radius}`,
  };

  return (
    <>
      <Rect {...box} rx={getCornerRadius(box)} fill={isSet ? ROLL_COLORS[flag] : unsetFill} />
      {isSet && (
        <Path
          d={symbols[flag]}
          fill="none"
          stroke={ROLL_COLORS.onNote}
          strokeWidth={Math.max(radius * 0.34, 1.3)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </>
  );
});
