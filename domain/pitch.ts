import type { Pitch } from './pattern';

export const SEMITONES_PER_OCTAVE = 12;
export const UPPER_C_PITCH = 12;
export const MIN_OCTAVE = -1;
export const MAX_OCTAVE = 2;
export const OCTAVES = [-1, 0, 1, 2] as const;

/** The device stores MIDI notes 24..60, named C1..C4. */
export const MIN_NOTE_NUMBER = 24;
export const MAX_NOTE_NUMBER = 60;
const OCTAVE_ZERO_NOTE_NUMBER = 36;

const PITCH_CLASS_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];

export function getNoteNumber({ pitch, octave }: Pitch): number {
  return OCTAVE_ZERO_NOTE_NUMBER + octave * SEMITONES_PER_OCTAVE + pitch;
}

/** Inverse of `getNoteNumber`. The returned `pitch` is 0..11. */
export function getPitch(noteNumber: number): Pitch {
  const semitones = noteNumber - OCTAVE_ZERO_NOTE_NUMBER;
  const octave = Math.floor(semitones / SEMITONES_PER_OCTAVE);
  return { pitch: semitones - octave * SEMITONES_PER_OCTAVE, octave };
}

export function isNoteInRange(noteNumber: number): boolean {
  return noteNumber >= MIN_NOTE_NUMBER && noteNumber <= MAX_NOTE_NUMBER;
}

/** Accepts a pitch (0..12) or a MIDI note number. */
export function getPitchClassName(pitch: number): string {
  return PITCH_CLASS_NAMES[pitch % SEMITONES_PER_OCTAVE];
}

/** Accepts a pitch (0..12) or a MIDI note number. */
export function isSharp(pitch: number): boolean {
  return getPitchClassName(pitch).endsWith('#');
}

/** Returns the scientific octave number: MIDI note 60 is in octave 4. */
export function getOctaveNumber(noteNumber: number): number {
  return Math.floor(noteNumber / SEMITONES_PER_OCTAVE) - 1;
}

/** Returns for example "D#2". */
export function formatNoteName(noteNumber: number): string {
  return `${getPitchClassName(noteNumber)}${getOctaveNumber(noteNumber)}`;
}

/** Returns for example "D sharp", for screen readers. */
export function getSpokenPitchClassName(pitch: number): string {
  return getPitchClassName(pitch).replace('#', ' sharp');
}

/** Returns for example "D sharp 2", for screen readers. */
export function formatSpokenNoteName(noteNumber: number): string {
  return `${getSpokenPitchClassName(noteNumber)} ${getOctaveNumber(noteNumber)}`;
}
