import { clamp } from './clamp';
import { getPlayedNotes, type Pattern, type Pitch } from './pattern';
import { getNoteNumber, getPitch, MAX_OCTAVE, MIN_OCTAVE, OCTAVES, UPPER_C_PITCH } from './pitch';

export interface NotePosition {
  /** The row that shows the note: 0 (lower C) to 12 (upper C). */
  readonly row: number;
  /** Octaves from the row's own note to the shown note. 0 within the selected octave's 13 rows. */
  readonly octaveDistance: number;
}

/** A higher C shows on the top row and a lower C on the bottom row. */
export function getNotePosition(noteNumber: number, selectedOctave: number): NotePosition {
  const { pitch, octave } = getPitch(noteNumber);
  const octaveDistance = octave - selectedOctave;
  return pitch === 0 && octaveDistance > 0
    ? { row: UPPER_C_PITCH, octaveDistance: octaveDistance - 1 }
    : { row: pitch, octaveDistance };
}

/** Returns the pitch of `row`. Rows below 0 and above 12 continue into the adjacent octaves. */
export function getRowPitch(row: number, selectedOctave: number): Pitch {
  const pitch = { pitch: row, octave: selectedOctave };
  return row >= 0 && row <= UPPER_C_PITCH ? pitch : getPitch(getNoteNumber(pitch));
}

/** Returns the octave row that holds `noteNumber`, or the nearest row for a note out of range. */
export function getOctaveRow(noteNumber: number): number {
  return clamp(getPitch(noteNumber).octave, MIN_OCTAVE, MAX_OCTAVE);
}

/** Returns `selectedOctave` if its 13 rows include `noteNumber`, otherwise the nearest that do. */
export function getOctaveShowing(noteNumber: number, selectedOctave: number): number {
  const { octaveDistance } = getNotePosition(noteNumber, selectedOctave);
  return clamp(selectedOctave + octaveDistance, MIN_OCTAVE, MAX_OCTAVE);
}

function getPlayedNoteNumbers(pattern: Pattern): number[] {
  return getPlayedNotes(pattern).map(getNoteNumber);
}

export function countNotesInOctave(pattern: Pattern, octave: number): number {
  return getPlayedNoteNumbers(pattern).filter((note) => getOctaveRow(note) === octave).length;
}

/** Returns the octave whose 13 rows show the most played notes; octave 0 wins a draw. */
export function findFullestOctave(pattern: Pattern): number {
  const noteNumbers = getPlayedNoteNumbers(pattern);
  const countVisibleNotes = (octave: number): number =>
    noteNumbers.filter((note) => getNotePosition(note, octave).octaveDistance === 0).length;
  return OCTAVES.reduce<number>(
    (fullest, octave) =>
      countVisibleNotes(octave) > countVisibleNotes(fullest) ? octave : fullest,
    0,
  );
}
