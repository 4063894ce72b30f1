import { memo, type ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import { ROLL_COLORS } from '@/constants/colors';
import { countNotesInOctave, getOctaveRow } from '@/domain/octaveView';
import { formatNoteName, getNoteNumber } from '@/domain/pitch';
import { useEditorStore } from '@/hooks/useStores';
import { selectPattern } from '@/stores/editorStore';

import { type Box, getBottom, getCenter, getCornerRadius, insetBox } from './geometry';
import { useIsSounding } from './noteSelectors';
import { RollText } from './RollText';

const EDGE_WIDTH = 3;
const CONTENT_HEIGHT_IN_EM = 4.2;

export function formatOctave(octave: number): string {
  if (octave === 0) return '0';
  return octave > 0 ? `+${octave}` : `−${-octave}`;
}

interface OctaveRowProps {
  readonly octave: number;
  readonly box: Box;
  readonly maxFontSize: number;
}

/** The octave's number, the name of its C, and a count of its notes. */
export const OctaveRow = memo(function OctaveRow({
  octave,
  box,
  maxFontSize,
}: OctaveRowProps): ReactElement {
  const isSelected = useEditorStore((state) => state.selectedOctave === octave);
  const noteCount = useEditorStore((state) => countNotesInOctave(selectPattern(state), octave));

  const body = insetBox(box, 0, 1);
  const radius = getCornerRadius(body);
  const { x } = getCenter(body);
  const fontSize = Math.min(maxFontSize, body.height / CONTENT_HEIGHT_IN_EM);
  const badgeRadius = fontSize * 0.72;
  const badge = { x, y: getBottom(body) - fontSize };
  const lowestLabelY = noteCount > 0 ? badge.y - badgeRadius - fontSize * 1.15 : Infinity;
  const labelY = Math.min(getCenter(body).y, lowestLabelY);
  const ink = isSelected ? ROLL_COLORS.onNote : ROLL_COLORS.brightLabel;

  return (
    <G>
      <Rect {...body} rx={radius} fill={isSelected ? ROLL_COLORS.note : ROLL_COLORS.cell} />
      <RollText x={x} y={labelY - fontSize * 0.52} size={fontSize * 1.08} fill={ink} isBold>
        {formatOctave(octave)}
      </RollText>
      <RollText
        x={x}
        y={labelY + fontSize * 0.58}
        size={fontSize * 0.86}
        fill={isSelected ? ink : ROLL_COLORS.label}
      >
        {formatNoteName(getNoteNumber({ pitch: 0, octave }))}
      </RollText>
      {noteCount > 0 && (
        <>
          <Circle cx={badge.x} cy={badge.y} r={badgeRadius} fill={ROLL_COLORS.panel} />
          <RollText {...badge} size={fontSize * 0.8} fill={ROLL_COLORS.note} isBold>
            {String(noteCount)}
          </RollText>
        </>
      )}
      <SoundingEdge octave={octave} box={insetBox(body, 0, radius / 2)} />
    </G>
  );
});

function SoundingEdge({ octave, box }: Omit<OctaveRowProps, 'maxFontSize'>): ReactElement | null {
  const isSounding = useIsSounding((noteNumber) => getOctaveRow(noteNumber) === octave);
  if (!isSounding) return null;
  return (
    <Rect
      testID={`sounding-octave-${octave}`}
      {...box}
      x={box.x - EDGE_WIDTH / 2}
      width={EDGE_WIDTH}
      rx={EDGE_WIDTH / 2}
      fill={ROLL_COLORS.playhead}
    />
  );
}
