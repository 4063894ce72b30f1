import { memo, type ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

import { ROLL_COLORS } from '@/constants/colors';

import { getBottom, type RollGeometry } from './geometry';
import { OctaveRow } from './OctaveRow';
import { BLACK_KEY_GRADIENT_ID, PianoKey, WHITE_KEY_GRADIENT_ID } from './PianoKey';
import { RollLayer } from './RollLayer';
import type { TouchStore } from './touch/touchSession';

interface PitchColumnProps {
  readonly geometry: RollGeometry;
  readonly areShortcutsVisible: boolean;
  readonly touchStore: TouchStore;
}

/** The octave rows and the piano keys. */
export const PitchColumn = memo(function PitchColumn({
  geometry,
  areShortcutsVisible,
  touchStore,
}: PitchColumnProps): ReactElement {
  const { grid, keys, octaveRows, fontSize } = geometry;
  const keysInDrawingOrder = [
    ...keys.filter((key) => !key.isBlack),
    ...keys.filter((key) => key.isBlack),
  ];
  return (
    <RollLayer box={{ x: 0, y: 0, width: grid.x, height: getBottom(grid) + 1 }}>
      <Defs>
        <LinearGradient id={WHITE_KEY_GRADIENT_ID} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={ROLL_COLORS.whiteKeyShade} />
          <Stop offset="0.55" stopColor={ROLL_COLORS.whiteKey} />
        </LinearGradient>
        <LinearGradient id={BLACK_KEY_GRADIENT_ID} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={ROLL_COLORS.blackKey} />
          <Stop offset="0.86" stopColor={ROLL_COLORS.blackKeyShine} />
          <Stop offset="1" stopColor={ROLL_COLORS.blackKey} />
        </LinearGradient>
      </Defs>
      {octaveRows.map(({ octave, box }) => (
        <OctaveRow key={octave} octave={octave} box={box} maxFontSize={fontSize} />
      ))}
      {keysInDrawingOrder.map((key) => (
        <PianoKey
          key={key.pitch}
          keyGeometry={key}
          fontSize={fontSize}
          isShortcutVisible={areShortcutsVisible}
          touchStore={touchStore}
        />
      ))}
    </RollLayer>
  );
});
