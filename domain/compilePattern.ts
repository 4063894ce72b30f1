import { findSoundingStepIndex, getStepsPerBeat, type Pattern } from './pattern';
import { getNoteNumber, SEMITONES_PER_OCTAVE } from './pitch';
import { type StepTable, type StepTableRow, TICKS_PER_STEP } from './stepTable';

export const ACCENT_VELOCITY = 127;
const DEFAULT_DEVICE_VELOCITY = 64;
const MAX_MIDI_NOTE_NUMBER = 127;

const PLAIN_GATE_TICKS = TICKS_PER_STEP / 2;
/** The overlap of 3 ticks is a whole number of .mid ticks for triplets too. */
const HELD_GATE_TICKS = TICKS_PER_STEP + 3;

const SILENT_ROW: StepTableRow = { noteNumber: null, velocity: 0, gateTicks: 0, accent: false };

export interface CompileOptions {
  /** 1..126 */
  readonly unaccentedVelocity: number;
}

/**
 * Returns the unaccented velocity for a connected TD-3, which accents every note above its
 * `accentThreshold`. Pass null if the device reported none.
 */
export function getDeviceVelocity(accentThreshold: number | null): number {
  if (accentThreshold === null) return DEFAULT_DEVICE_VELOCITY;
  // Velocity 0 would be a note-off.
  return Math.max(1, Math.min(DEFAULT_DEVICE_VELOCITY, accentThreshold - 1));
}

/** An imported pitch can exceed the MIDI range. It is lowered by whole octaves. */
function foldIntoMidiRange(noteNumber: number): number {
  const excessOctaves = Math.ceil((noteNumber - MAX_MIDI_NOTE_NUMBER) / SEMITONES_PER_OCTAVE);
  return noteNumber - Math.max(0, excessOctaves) * SEMITONES_PER_OCTAVE;
}

function getGateTicks(pattern: Pattern, stepIndex: number, noteIndex: number): number {
  const nextStepIndex = (stepIndex + 1) % pattern.steps;
  const nextNoteIndex = findSoundingStepIndex(pattern.notes, nextStepIndex);
  const isTiedToNextStep = nextStepIndex > stepIndex && nextNoteIndex === noteIndex;
  if (isTiedToNextStep) return HELD_GATE_TICKS;
  if (!pattern.notes[noteIndex].slide) return PLAIN_GATE_TICKS;
  return nextNoteIndex === null ? TICKS_PER_STEP : HELD_GATE_TICKS;
}

function compileStep(pattern: Pattern, stepIndex: number, options: CompileOptions): StepTableRow {
  // A tie takes its pitch and flags from the note that it extends, never from its own hidden data.
  const noteIndex = findSoundingStepIndex(pattern.notes, stepIndex);
  if (noteIndex === null) return SILENT_ROW;
  const note = pattern.notes[noteIndex];
  return {
    noteNumber: foldIntoMidiRange(getNoteNumber(note)),
    velocity: note.accent ? ACCENT_VELOCITY : options.unaccentedVelocity,
    gateTicks: getGateTicks(pattern, stepIndex, noteIndex),
    accent: note.accent,
  };
}

/** Applies the rules for gates, ties, slides, accents and triplets, for playback and for export. */
export function compilePattern(pattern: Pattern, options: CompileOptions): StepTable {
  return {
    rows: pattern.notes
      .slice(0, pattern.steps)
      .map((_, stepIndex) => compileStep(pattern, stepIndex, options)),
    stepsPerBeat: getStepsPerBeat(pattern),
  };
}
