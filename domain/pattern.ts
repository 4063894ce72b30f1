export const MAX_STEP_COUNT = 16;
export const PATTERN_COUNT = 64;
export const DEFAULT_TEMPO = 120;

export const GROUP_NAMES = ['I', 'II', 'III', 'IV'] as const;
export const SECTIONS = ['A', 'B'] as const;
export const SLOTS_PER_SECTION = 8;
export const SLOTS_PER_GROUP = SLOTS_PER_SECTION * SECTIONS.length;

export type Section = (typeof SECTIONS)[number];

export interface Pitch {
  /** Semitones above C, 0..12. 12 is the upper C key. */
  readonly pitch: number;
  /** Octave row, -1..2. An imported note can lie outside this range. */
  readonly octave: number;
}

export interface Step extends Pitch {
  /** The rest bit. It takes precedence over `tie`. */
  readonly rest: boolean;
  /** A cleared gate bit: the step extends the previous note. */
  readonly tie: boolean;
  readonly accent: boolean;
  readonly slide: boolean;
}

export interface PatternAddress {
  /** 1..4 */
  readonly group: number;
  readonly section: Section;
  /** 1..8 */
  readonly slot: number;
}

export interface Pattern extends PatternAddress {
  /** Number of played steps, 1..16. Later entries of `notes` keep their data. */
  readonly steps: number;
  readonly triplet: boolean;
  /** BPM. Local to the app: no file or device field stores it. */
  readonly tempo: number;
  /** Always 16 entries. */
  readonly notes: readonly Step[];
  /** First value of the device's pattern block. Its meaning is unknown, so it is preserved. */
  readonly marker: number;
  /** The 112 bytes as received. The encoder returns them; any edit but tempo removes them. */
  readonly sourceBlock?: Uint8Array;
}

export const CLEARED_STEP: Step = {
  pitch: 0,
  octave: 0,
  rest: false,
  tie: false,
  accent: false,
  slide: false,
};

export const CLEARED_STEPS: readonly Step[] = Array.from(
  { length: MAX_STEP_COUNT },
  () => CLEARED_STEP,
);

export function getPatternAddress(patternIndex: number): PatternAddress {
  return {
    group: Math.floor(patternIndex / SLOTS_PER_GROUP) + 1,
    section: patternIndex % SLOTS_PER_GROUP < SLOTS_PER_SECTION ? 'A' : 'B',
    slot: (patternIndex % SLOTS_PER_SECTION) + 1,
  };
}

export function getPatternIndex({ group, section, slot }: PatternAddress): number {
  return (group - 1) * SLOTS_PER_GROUP + SECTIONS.indexOf(section) * SLOTS_PER_SECTION + slot - 1;
}

/** Returns the address as printed on the device's panel, for example "I-A-3". */
export function formatPatternAddress(patternIndex: number): string {
  const { group, section, slot } = getPatternAddress(patternIndex);
  return `${GROUP_NAMES[group - 1]}-${section}-${slot}`;
}

export function createClearedPattern(patternIndex: number): Pattern {
  return {
    ...getPatternAddress(patternIndex),
    steps: MAX_STEP_COUNT,
    triplet: false,
    tempo: DEFAULT_TEMPO,
    notes: CLEARED_STEPS,
    marker: 0,
  };
}

/** True if the step starts a note. */
export function isNoteStep(step: Step): boolean {
  return !step.rest && !step.tie;
}

export function areStepsEqual(first: Step, second: Step): boolean {
  return (
    first.pitch === second.pitch &&
    first.octave === second.octave &&
    first.rest === second.rest &&
    first.tie === second.tie &&
    first.accent === second.accent &&
    first.slide === second.slide
  );
}

/** True if the pattern holds only the row of C notes that Clear leaves. */
export function isClearedPattern(pattern: Pattern): boolean {
  return pattern.notes.every((step) => areStepsEqual(step, CLEARED_STEP));
}

/** True if the slot holds no line: Clear's row of C notes, or the device's own empty slot. */
export function isUnusedPattern(pattern: Pattern): boolean {
  return isClearedPattern(pattern) || !pattern.notes.some(isNoteStep);
}

/** Returns the played steps that start a note. */
export function getPlayedNotes(pattern: Pattern): Step[] {
  return pattern.notes.slice(0, pattern.steps).filter(isNoteStep);
}

/** True if no played step starts a note. */
export function isSilentPattern(pattern: Pattern): boolean {
  return getPlayedNotes(pattern).length === 0;
}

/**
 * Returns the index of the note step that sounds at `stepIndex`: the step itself, or the note
 * that its tie extends. Returns null for a rest and for a tie after a rest or on step 1.
 */
export function findSoundingStepIndex(notes: readonly Step[], stepIndex: number): number | null {
  for (let index = stepIndex; index >= 0 && !notes[index].rest; index--) {
    if (!notes[index].tie) return index;
  }
  return null;
}

/** Returns the length in steps of the note at `stepIndex`, its ties included. */
export function getNoteLength(notes: readonly Step[], stepIndex: number): number {
  let endIndex = stepIndex + 1;
  while (endIndex < notes.length && notes[endIndex].tie && !notes[endIndex].rest) endIndex++;
  return endIndex - stepIndex;
}

export function getStepsPerBeat(pattern: Pattern): number {
  return pattern.triplet ? 3 : 4;
}
