import { findSoundingNote, getEditableSteps } from '@/domain/edits';
import { getNoteLength, type Pattern } from '@/domain/pattern';
import { formatSpokenNoteName, getNoteNumber, isNoteInRange } from '@/domain/pitch';

/** What one step draws. Only primitives, so that a shallow comparison finds an unchanged step. */
export interface StepView {
  /** Null unless the step starts a note. */
  readonly noteNumber: number | null;
  /** Steps that the note lasts, its ties included. */
  readonly length: number;
  readonly accent: boolean;
  readonly slide: boolean;
  /** The note that the slide reaches, or null without a slide or before a rest. */
  readonly slideTarget: number | null;
  /** True if the note ends the pattern, so that its slide leads to step 1. */
  readonly isLastNote: boolean;
}

const EMPTY_STEP_VIEW: StepView = {
  noteNumber: null,
  length: 0,
  accent: false,
  slide: false,
  slideTarget: null,
  isLastNote: false,
};

export function getSoundingNoteNumber(pattern: Pattern, stepIndex: number): number | null {
  const note = findSoundingNote(pattern, stepIndex);
  return note && getNoteNumber(note.step);
}

export function getStepView(pattern: Pattern, stepIndex: number): StepView {
  const note = findSoundingNote(pattern, stepIndex);
  if (note?.stepIndex !== stepIndex) return EMPTY_STEP_VIEW;

  const { accent, slide } = note.step;
  const length = getNoteLength(getEditableSteps(pattern), stepIndex);
  const isLastNote = stepIndex + length >= pattern.steps;
  const nextIndex = isLastNote ? 0 : stepIndex + length;
  const isSlidePlayed = slide && stepIndex < pattern.steps;
  const slideTarget = isSlidePlayed ? getSoundingNoteNumber(pattern, nextIndex) : null;
  return { noteNumber: getNoteNumber(note.step), length, accent, slide, slideTarget, isLastNote };
}

/** Returns the accessibility label, for example "Step 5, D sharp 2, accent, slide". */
export function describeStep(pattern: Pattern, stepIndex: number): string {
  const { noteNumber, accent, slide } = getStepView(pattern, stepIndex);
  const kindWithoutNote = findSoundingNote(pattern, stepIndex) ? 'tie' : 'rest';
  return [
    `Step ${stepIndex + 1}`,
    noteNumber === null ? kindWithoutNote : formatSpokenNoteName(noteNumber),
    accent && 'accent',
    slide && 'slide',
    noteNumber !== null && !isNoteInRange(noteNumber) && "outside the TD-3's range",
    stepIndex >= pattern.steps && 'not played',
  ]
    .filter(Boolean)
    .join(', ');
}
