import { memo, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { ROLL_COLORS } from '@/constants/colors';
import { getStepsPerBeat } from '@/domain/pattern';
import { isSharp } from '@/domain/pitch';
import { useEditorStore } from '@/hooks/useStores';
import { selectPattern } from '@/stores/editorStore';

import {
  getBottom,
  getCenter,
  getRowBox,
  getStepBox,
  insetBox,
  type RollGeometry,
  ROWS,
  STEP_INDEXES,
} from './geometry';
import { RollLayer } from './RollLayer';
import { RollText } from './RollText';

/** The rows, dividers, step numbers and row titles: everything that an edit leaves alone. */
export const GridBackground = memo(function GridBackground({
  geometry,
}: {
  readonly geometry: RollGeometry;
}): ReactElement {
  const stepsPerBeat = useEditorStore((state) => getStepsPerBeat(selectPattern(state)));
  const { width, height, header, grid, flagRows, fontSize } = geometry;
  const isDownbeat = (stepIndex: number): boolean => stepIndex % stepsPerBeat === 0;
  const buildDividers = (stepIndexes: number[], top: number, bottom: number): string =>
    stepIndexes.map((index) => `M${getStepBox(geometry, grid, index).x} ${top}V${bottom}`).join('');
  const titleProps = { x: grid.x - 7, size: fontSize * 0.92, anchor: 'end', isBold: true } as const;

  return (
    <RollLayer box={{ x: 0, y: 0, width, height }}>
      {ROWS.map((row) => (
        <Rect
          key={row}
          {...insetBox(getRowBox(geometry, row), 0, 0.35)}
          fill={isSharp(row) ? ROLL_COLORS.sharpRow : ROLL_COLORS.naturalRow}
        />
      ))}
      <Path
        d={buildDividers(STEP_INDEXES, grid.y, getBottom(grid))}
        stroke={ROLL_COLORS.gridLine}
      />
      <Path
        d={buildDividers(STEP_INDEXES.filter(isDownbeat), 6, getBottom(flagRows.slide))}
        stroke={ROLL_COLORS.beatLine}
      />
      {STEP_INDEXES.map((stepIndex) => (
        <RollText
          key={stepIndex}
          {...getCenter(getStepBox(geometry, header, stepIndex))}
          size={fontSize}
          isBold={isDownbeat(stepIndex)}
          fill={isDownbeat(stepIndex) ? ROLL_COLORS.brightLabel : ROLL_COLORS.label}
        >
          {String(stepIndex + 1)}
        </RollText>
      ))}
      <RollText {...titleProps} y={getCenter(flagRows.accent).y} fill={ROLL_COLORS.accent}>
        ACCENT
      </RollText>
      <RollText {...titleProps} y={getCenter(flagRows.slide).y} fill={ROLL_COLORS.slide}>
        SLIDE
      </RollText>
      {stepsPerBeat === 3 && <TripletBadge geometry={geometry} />}
    </RollLayer>
  );
});

function TripletBadge({ geometry }: { readonly geometry: RollGeometry }): ReactElement {
  const { header, grid, fontSize } = geometry;
  const box = insetBox({ ...header, x: 4, width: grid.x - 4 }, 4, header.height * 0.19);
  return (
    <>
      <Rect {...box} rx={box.height / 2} fill={ROLL_COLORS.slide} />
      <RollText {...getCenter(box)} size={fontSize * 0.88} fill={ROLL_COLORS.onNote} isBold>
        TRIPLET
      </RollText>
    </>
  );
}
