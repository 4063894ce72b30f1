import {
  areStepsEqual,
  CLEARED_STEPS,
  findSoundingStepIndex,
  isNoteStep,
  type Pattern,
  type Pitch,
  type Step,
} from './pattern';
import { getNoteNumber, getPitch, MAX_NOTE_NUMBER, MIN_NOTE_NUMBER } from './pitch';
import { MAX_TRIPLET_STEP_COUNT } from './stepCount';

export type StepFlag = 'accent' | 'slide';

export type EditRefusal = 'aboveRange' | 'belowRange' | 'noNoteToTie' | 'noNoteOnStep';

/** The edited pattern, the same object if the edit changes nothing, or the reason for refusal. */
export type EditResult = Pattern | EditRefusal;

export function findRangeRefusal(noteNumber: number): EditRefusal | null {
  if (noteNumber > MAX_NOTE_NUMBER) return 'aboveRange';
  if (noteNumber < MIN_NOTE_NUMBER) return 'belowRange';
  return null;
}

/**
 * Returns the steps as the editor shows them. SynthTribe clears both mask bits past the step count
 * of a short pattern, which reads as ties; that padding becomes rests so that it stays silent.
 */
export function getEditableSteps({ notes, steps, sourceBlock }: Pattern): readonly Step[] {
  const padding = notes.slice(steps);
  const isPadded = padding.length > 0 && padding.every((step) => step.tie && !step.rest);
  if (!sourceBlock || !isPadded) return notes;
  return [...notes.slice(0, steps), ...padding.map(createRest)];
}

function createRest(step: Step): Step {
  return { ...step, rest: true, tie: false };
}

function applyChanges(
  pattern: Pattern,
  changes: Partial<Pick<Pattern, 'notes' | 'steps' | 'triplet'>>,
): Pattern {
  const { sourceBlock: _sourceBlock, ...fields } = pattern;
  return { ...fields, notes: getEditableSteps(pattern), ...changes };
}

export function replaceSteps(pattern: Pattern, notes: readonly Step[]): Pattern {
  const isUnchanged = getEditableSteps(pattern).every((step, index) =>
    areStepsEqual(step, notes[index]),
  );
  return isUnchanged ? pattern : applyChanges(pattern, { notes });
}

/** Replaces one step. Silent ties after it become rests, so that the new step cannot sound them. */
function replaceStep(pattern: Pattern, stepIndex: number, step: Step): Pattern {
  const notes = [...getEditableSteps(pattern)];
  if (findSoundingStepIndex(notes, stepIndex) === null) {
    for (let index = stepIndex + 1; notes[index]?.tie && !notes[index].rest; index++) {
      notes[index] = createRest(notes[index]);
    }
  }
  notes[stepIndex] = step;
  return replaceSteps(pattern, notes);
}

/** A note keeps its accent and slide. Flags hidden under a rest or tie are discarded. */
export function setNote(pattern: Pattern, stepIndex: number, { pitch, octave }: Pitch): EditResult {
  const step = pattern.notes[stepIndex];
  const accent = isNoteStep(step) && step.accent;
  const slide = isNoteStep(step) && step.slide;
  return (
    findRangeRefusal(getNoteNumber({ pitch, octave })) ??
    replaceStep(pattern, stepIndex, { pitch, octave, rest: false, tie: false, accent, slide })
  );
}

export function setRest(pattern: Pattern, stepIndex: number): Pattern {
  const step = getEditableSteps(pattern)[stepIndex];
  return step.rest ? pattern : replaceStep(pattern, stepIndex, createRest(step));
}

export function setTie(pattern: Pattern, stepIndex: number): EditResult {
  const notes = getEditableSteps(pattern);
  if (findSoundingStepIndex(notes, stepIndex - 1) === null) return 'noNoteToTie';
  return replaceStep(pattern, stepIndex, { ...notes[stepIndex], rest: false, tie: true });
}

/** Ties the step, or turns an audible tie into a note of the sounding pitch. */
export function toggleTie(pattern: Pattern, stepIndex: number): EditResult {
  const note = findSoundingNote(pattern, stepIndex);
  const isAudibleTie = note !== null && note.stepIndex !== stepIndex;
  return isAudibleTie ? setNote(pattern, stepIndex, note.step) : setTie(pattern, stepIndex);
}

/** Returns the note that sounds at `stepIndex`, which for a tie starts on an earlier step. */
export function findSoundingNote(
  pattern: Pattern,
  stepIndex: number,
): { step: Step; stepIndex: number } | null {
  const notes = getEditableSteps(pattern);
  const noteIndex = findSoundingStepIndex(notes, stepIndex);
  return noteIndex === null ? null : { step: notes[noteIndex], stepIndex: noteIndex };
}

/** Sets `flag` on the notes that sound at `stepIndexes`. Silent steps are skipped. */
export function setFlag(
  pattern: Pattern,
  flag: StepFlag,
  stepIndexes: readonly number[],
  value: boolean,
): EditResult {
  const notes = getEditableSteps(pattern);
  const noteIndexes = stepIndexes.map((index) => findSoundingStepIndex(notes, index));
  if (noteIndexes.every((index) => index === null)) return 'noNoteOnStep';
  return replaceSteps(
    pattern,
    notes.map((step, index) => (noteIndexes.includes(index) ? { ...step, [flag]: value } : step)),
  );
}

export function shiftNote(pattern: Pattern, stepIndex: number, semitones: number): EditResult {
  const note = findSoundingNote(pattern, stepIndex);
  if (!note) return 'noNoteOnStep';
  return setNote(pattern, note.stepIndex, getPitch(getNoteNumber(note.step) + semitones));
}

/** Moves the note to the same pitch class in `octave`. */
export function setNoteOctave(pattern: Pattern, stepIndex: number, octave: number): EditResult {
  const note = findSoundingNote(pattern, stepIndex);
  if (!note) return 'noNoteOnStep';
  const { pitch } = getPitch(getNoteNumber(note.step));
  return setNote(pattern, note.stepIndex, { pitch, octave });
}

/** Moves every note step, those past the count included, or refuses as a whole. */
export function transposePattern(pattern: Pattern, semitones: number): EditResult {
  const notes = getEditableSteps(pattern).map((step) =>
    isNoteStep(step) ? { ...step, ...getPitch(getNoteNumber(step) + semitones) } : step,
  );
  const refusals = notes.filter(isNoteStep).map((step) => findRangeRefusal(getNoteNumber(step)));
  return refusals.find((refusal) => refusal !== null) ?? replaceSteps(pattern, notes);
}

export function setStepCount(pattern: Pattern, steps: number): Pattern {
  return steps === pattern.steps ? pattern : applyChanges(pattern, { steps });
}

export function setTriplet(pattern: Pattern, triplet: boolean): Pattern {
  if (triplet === pattern.triplet) return pattern;
  const steps = triplet ? Math.min(pattern.steps, MAX_TRIPLET_STEP_COUNT) : pattern.steps;
  return applyChanges(pattern, { triplet, steps });
}

export function clearPattern(pattern: Pattern): Pattern {
  return replaceSteps(pattern, CLEARED_STEPS);
}

/** Copies `source`, its received bytes included, to the address of `target`. */
export function copyPattern(source: Pattern, { group, section, slot }: Pattern): Pattern {
  return { ...source, group, section, slot };
}
