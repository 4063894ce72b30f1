import { memo, type ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';
import { useStore } from 'zustand';

import { ROLL_COLORS } from '@/constants/colors';
import { getScalePitchClasses } from '@/domain/generator';
import { getKeyCap, NOTE_KEY_CODES } from '@/domain/keyCommands';
import { getNotePosition } from '@/domain/octaveView';
import {
  formatNoteName,
  getNoteNumber,
  getPitchClassName,
  isNoteInRange,
  SEMITONES_PER_OCTAVE,
} from '@/domain/pitch';
import { useEditorStore, useSettingsStore } from '@/hooks/useStores';
import type { EditorState } from '@/stores/editorStore';

import { getCenter, getRight, insetBox, type KeyGeometry } from './geometry';
import { selectCursorNote, useIsSounding } from './noteSelectors';
import { RollText } from './RollText';
import { selectTouchedRow, type TouchStore } from './touch/touchSession';

export const WHITE_KEY_GRADIENT_ID = 'whiteKey';
export const BLACK_KEY_GRADIENT_ID = 'blackKey';

/** `cursorOtherOctave`: the cursor's note has this key's pitch class, outside the 13 rows. */
type KeyState = 'idle' | 'disabled' | 'cursor' | 'cursorOtherOctave' | 'sounding' | 'pressed';

interface KeyColors {
  readonly fill: string;
  readonly ink: string;
}

function getKeyColors(state: KeyState, isBlack: boolean): KeyColors {
  switch (state) {
    case 'pressed':
      return { fill: ROLL_COLORS.pressedKey, ink: ROLL_COLORS.onNote };
    case 'cursor':
      return { fill: ROLL_COLORS.note, ink: ROLL_COLORS.onNote };
    case 'cursorOtherOctave':
      return isBlack
        ? { fill: ROLL_COLORS.tintedBlackKey, ink: ROLL_COLORS.brightLabel }
        : { fill: ROLL_COLORS.tintedWhiteKey, ink: ROLL_COLORS.onNote };
    case 'sounding':
      return { fill: ROLL_COLORS.playhead, ink: ROLL_COLORS.panel };
    case 'disabled':
      return isBlack
        ? { fill: ROLL_COLORS.blackKey, ink: ROLL_COLORS.label }
        : { fill: ROLL_COLORS.disabledWhiteKey, ink: ROLL_COLORS.whiteKeyShade };
    case 'idle':
      return isBlack
        ? { fill: `url(#${BLACK_KEY_GRADIENT_ID})`, ink: ROLL_COLORS.whiteKey }
        : { fill: `url(#${WHITE_KEY_GRADIENT_ID})`, ink: ROLL_COLORS.blackKey };
  }
}

function selectCursorState(state: EditorState, pitch: number): KeyState {
  const noteNumber = selectCursorNote(state);
  if (noteNumber === null) return 'idle';
  const { row, octaveDistance } = getNotePosition(noteNumber, state.selectedOctave);
  if (row !== pitch) return 'idle';
  return octaveDistance === 0 ? 'cursor' : 'cursorOtherOctave';
}

function selectScaleMark(state: EditorState, pitch: number): 'root' | 'degree' | null {
  if (!state.isScaleChosen) return null;
  const { scale, root } = state.randomParams;
  const pitchClass = pitch % SEMITONES_PER_OCTAVE;
  if (pitchClass === root) return 'root';
  return getScalePitchClasses(scale, root).includes(pitchClass) ? 'degree' : null;
}

function useKeyState(pitch: number, octave: number, touchStore: TouchStore): KeyState {
  const isPressed = useStore(touchStore, (state) => selectTouchedRow(state) === pitch);
  const isSounding = useIsSounding((note) => getNotePosition(note, octave).row === pitch);
  const cursorState = useEditorStore((state) => selectCursorState(state, pitch));
  if (isSounding && !isPressed) return 'sounding';
  if (!isNoteInRange(getNoteNumber({ pitch, octave }))) return 'disabled';
  return isPressed ? 'pressed' : cursorState;
}

interface PianoKeyProps {
  readonly keyGeometry: KeyGeometry;
  readonly fontSize: number;
  readonly isShortcutVisible: boolean;
  readonly touchStore: TouchStore;
}

export const PianoKey = memo(function PianoKey({
  keyGeometry: { pitch, isBlack, box, face },
  fontSize,
  isShortcutVisible,
  touchStore,
}: PianoKeyProps): ReactElement {
  const octave = useEditorStore((state) => state.selectedOctave);
  const keyLayout = useSettingsStore((state) => state.settings.keyLayout);
  const scaleMark = useEditorStore((state) => selectScaleMark(state, pitch));
  const state = useKeyState(pitch, octave, touchStore);
  const { fill, ink } = getKeyColors(state, isBlack);

  // A pressed key sinks: it gets shorter and loses its shadow.
  const depth = state === 'pressed' ? 2 : 0;
  const body = insetBox({ ...box, width: box.width - depth }, 0, isBlack ? box.height * 0.06 : 0.6);
  const radius = Math.min(face.height * 0.2, 5);
  const isC = pitch % SEMITONES_PER_OCTAVE === 0;
  const centerY = getCenter(face).y;
  const markRadius = fontSize * 0.17;

  return (
    <G testID={`key-drawing-${pitch}-${state}`}>
      {isBlack && depth === 0 && (
        <Rect {...body} y={body.y + 1.5} width={body.width + 1.5} rx={radius} fillOpacity={0.3} />
      )}
      <Rect {...body} rx={radius} fill={fill} />
      {scaleMark && (
        <Circle
          testID={`scale-${scaleMark}-${pitch}`}
          cx={face.x + fontSize * 0.48}
          cy={centerY}
          r={scaleMark === 'root' ? markRadius * 1.5 : markRadius}
          fill={scaleMark === 'root' ? ROLL_COLORS.accent : ink}
          stroke={scaleMark === 'root' ? ink : 'none'}
        />
      )}
      {isShortcutVisible && (
        <RollText x={face.x + fontSize * 1.15} y={centerY} size={fontSize * 0.72} fill={ink}>
          {getKeyCap(NOTE_KEY_CODES[pitch], keyLayout)}
        </RollText>
      )}
      <RollText
        x={getRight(body) - fontSize * 0.3}
        y={centerY}
        size={isBlack ? fontSize * 0.86 : fontSize}
        anchor="end"
        isBold={isC || isBlack}
        fill={ink}
      >
        {isC ? formatNoteName(getNoteNumber({ pitch, octave })) : getPitchClassName(pitch)}
      </RollText>
    </G>
  );
});
