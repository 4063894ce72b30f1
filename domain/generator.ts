import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { replaceSteps } from './edits';
import { CLEARED_STEP, MAX_STEP_COUNT, type Pattern, type Step } from './pattern';
import { SEMITONES_PER_OCTAVE } from './pitch';

const SCALE_INTERVALS = {
  minor: [0, 2, 3, 5, 7, 8, 10],
  phrygian: [0, 1, 3, 5, 7, 8, 10],
  dorian: [0, 2, 3, 5, 7, 9, 10],
  minorPentatonic: [0, 3, 5, 7, 10],
  chromatic: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
} as const;

const ACCENT_PROBABILITY = 0.25;
const BEAT_STEP_INDEXES = [0, 4, 8, 12];

export type ScaleName = keyof typeof SCALE_INTERVALS;

export interface RandomParams {
  readonly scale: ScaleName;
  /** Pitch class, 0..11. */
  readonly root: number;
  /** Probability that a step is a note. */
  readonly density: number;
  /** Probability that a note moves one octave up or down. */
  readonly octaveJump: number;
  readonly beatAccents: boolean;
  /** Probability that a note slides, where another note follows. */
  readonly glide: number;
}

export const DEFAULT_RANDOM_PARAMS: RandomParams = {
  scale: 'minor',
  root: 0,
  density: 0.8,
  octaveJump: 0.25,
  beatAccents: true,
  glide: 0.3,
};

export function getScalePitchClasses(scale: ScaleName, root: number): number[] {
  return SCALE_INTERVALS[scale].map((interval) => (root + interval) % SEMITONES_PER_OCTAVE);
}

/** Fills all 16 steps. The same `seed` (a 32-bit integer) gives the same line. */
export function generatePattern(pattern: Pattern, params: RandomParams, seed: number): Pattern {
  const generator = mersenne(seed);
  const drawBoolean = (probability: number): boolean => uniformFloat64(generator) < probability;
  const drawItem = (items: number[]): number => items[uniformInt(generator, 0, items.length - 1)];

  const pitchClasses = getScalePitchClasses(params.scale, params.root);
  const isNote = Array.from({ length: MAX_STEP_COUNT }, () => drawBoolean(params.density));

  const createStep = (stepIndex: number): Step => {
    if (!isNote[stepIndex]) return { ...CLEARED_STEP, rest: true };
    const nextIndex = stepIndex === pattern.steps - 1 ? 0 : (stepIndex + 1) % MAX_STEP_COUNT;
    const isBeatAccent = params.beatAccents && BEAT_STEP_INDEXES.includes(stepIndex);
    return {
      ...CLEARED_STEP,
      pitch: drawItem(pitchClasses),
      octave: drawBoolean(params.octaveJump) ? drawItem([-1, 1]) : 0,
      accent: isBeatAccent || drawBoolean(ACCENT_PROBABILITY),
      slide: isNote[nextIndex] && drawBoolean(params.glide),
    };
  };

  return replaceSteps(
    pattern,
    isNote.map((_, stepIndex) => createStep(stepIndex)),
  );
}
