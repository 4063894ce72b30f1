export const TICKS_PER_STEP = 24;

/** What the engine plays on one step. */
export interface StepTableRow {
  /** MIDI note number, or null for silence. A tie's row repeats the note. */
  readonly noteNumber: number | null;
  /** 1..127, or 0 for silence. */
  readonly velocity: number;
  /** A value above `TICKS_PER_STEP` holds the note into the next step: a slide or a tie. */
  readonly gateTicks: number;
  /** Drives the voice's accent, which `velocity` cannot: the unaccented velocity is a setting. */
  readonly accent: boolean;
}

/** The output of `compilePattern`: one row per played step. */
export interface StepTable {
  readonly rows: readonly StepTableRow[];
  /** 4, or 3 for a triplet pattern. */
  readonly stepsPerBeat: number;
}
