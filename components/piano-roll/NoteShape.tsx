import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { ROLL_COLORS } from '@/constants/colors';
import { MONO_CHARACTER_WIDTH_RATIO } from '@/constants/typography';
import { clamp } from '@/domain/clamp';
import { formatNoteName, getOctaveNumber, getPitchClassName, isNoteInRange } from '@/domain/pitch';

import {
  type Box,
  getBottom,
  getCenter,
  getCornerRadius,
  getRight,
  insetBox,
  type RollGeometry,
} from './geometry';
import { RollText } from './RollText';

const OUTLINE_WIDTH = 1.4;
const LONGEST_NAME_LENGTH = 'C#2'.length;
const MIN_TWO_LINE_HEIGHT = 17;

interface NoteShapeProps {
  readonly geometry: RollGeometry;
  readonly box: Box;
  /** The first step of `box`, which holds the label and the marks. */
  readonly headBox: Box;
  readonly noteNumber: number;
  readonly octaveDistance: number;
  readonly accent: boolean;
}

/** Solid within the selected octave; otherwise outlined, with one triangle per octave of distance. */
export function NoteShape({
  geometry,
  box,
  headBox,
  noteNumber,
  octaveDistance,
  accent,
}: NoteShapeProps): ReactElement {
  const color = accent ? ROLL_COLORS.accent : ROLL_COLORS.note;
  const isSolid = octaveDistance === 0;
  return (
    <>
      <Rect
        {...insetBox(box, OUTLINE_WIDTH / 2)}
        rx={getCornerRadius(headBox)}
        fill={isSolid ? color : ROLL_COLORS.panel}
        stroke={color}
        strokeWidth={OUTLINE_WIDTH}
      />
      {!isSolid && <Path d={buildOctaveMarks(headBox, octaveDistance)} fill={color} />}
      <NoteLabel
        box={headBox}
        noteNumber={noteNumber}
        fontSize={geometry.fontSize}
        fill={isSolid ? ROLL_COLORS.onNote : color}
      />
      {!isNoteInRange(noteNumber) && <RangeWarning box={headBox} />}
    </>
  );
}

function buildOctaveMarks(box: Box, octaveDistance: number): string {
  const markCount = Math.abs(octaveDistance);
  const size = Math.min(clamp(box.height * 0.28, 4.5, 9), (box.width + 2) / markCount);
  const isAbove = octaveDistance > 0;
  const baseY = isAbove ? box.y - 1 : getBottom(box) + 1;
  const tipOffsetY = (isAbove ? -0.7 : 0.7) * size;
  const left = getCenter(box).x - (markCount * size) / 2;
  return Array.from(
    { length: markCount },
    (_, index) => `M${left + index * size} ${baseY}h${size}l${-size / 2} ${tipOffsetY}z`,
  ).join('');
}

interface NoteLabelProps {
  readonly box: Box;
  readonly noteNumber: number;
  readonly fontSize: number;
  readonly fill: string;
}

function NoteLabel({ box, noteNumber, fontSize, fill }: NoteLabelProps): ReactElement {
  const { x, y } = getCenter(box);
  const oneLineSize = (box.width - 2) / (LONGEST_NAME_LENGTH * MONO_CHARACTER_WIDTH_RATIO);
  if (oneLineSize >= fontSize || box.height < MIN_TWO_LINE_HEIGHT) {
    return (
      <RollText x={x} y={y} size={Math.min(fontSize, oneLineSize)} fill={fill} isBold>
        {formatNoteName(noteNumber)}
      </RollText>
    );
  }
  const size = Math.min(fontSize, box.height * 0.48);
  return (
    <>
      <RollText x={x} y={y - size * 0.44} size={size} fill={fill} isBold>
        {getPitchClassName(noteNumber)}
      </RollText>
      <RollText x={x} y={y + size * 0.48} size={size * 0.86} fill={fill} isBold>
        {String(getOctaveNumber(noteNumber))}
      </RollText>
    </>
  );
}

function RangeWarning({ box }: { readonly box: Box }): ReactElement {
  const center = { x: getRight(box) - 1, y: box.y + 1 };
  return (
    <>
      <Circle cx={center.x} cy={center.y} r={5.5} fill={ROLL_COLORS.playhead} />
      <RollText {...center} size={9} fill={ROLL_COLORS.panel} isBold>
        !
      </RollText>
    </>
  );
}
