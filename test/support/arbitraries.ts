import * as fc from 'fast-check';

import type { BankContent } from '@/domain/bank';
import {
  DEFAULT_TEMPO,
  getPatternAddress,
  MAX_STEP_COUNT,
  PATTERN_COUNT,
  type Pattern,
  type Pitch,
  type Step,
} from '@/domain/pattern';
import { getNoteNumber, isNoteInRange, OCTAVES, UPPER_C_PITCH } from '@/domain/pitch';

/** Every key of every octave row that the device can store, both forms of C included. */
const PITCHES_IN_RANGE: Pitch[] = OCTAVES.flatMap((octave) =>
  Array.from({ length: UPPER_C_PITCH + 1 }, (_, pitch) => ({ pitch, octave })),
).filter((pitch) => isNoteInRange(getNoteNumber(pitch)));

/** True one time in four. */
const rareFlagArbitrary = fc.constantFrom(false, false, false, true);

export const stepArbitrary: fc.Arbitrary<Step> = fc
  .tuple(
    fc.constantFrom(...PITCHES_IN_RANGE),
    rareFlagArbitrary,
    rareFlagArbitrary,
    fc.boolean(),
    fc.boolean(),
  )
  .map(([pitch, rest, tie, accent, slide]) => ({ ...pitch, rest, tie, accent, slide }));

/** A pattern at I-A-1 with the default tempo and no `sourceBlock`. */
export const patternArbitrary: fc.Arbitrary<Pattern> = fc
  .record({
    steps: fc.oneof(fc.constant(MAX_STEP_COUNT), fc.integer({ min: 1, max: MAX_STEP_COUNT })),
    triplet: rareFlagArbitrary,
    notes: fc.array(stepArbitrary, { minLength: MAX_STEP_COUNT, maxLength: MAX_STEP_COUNT }),
    marker: fc.constantFrom(0, 1),
  })
  .map((fields) => ({ ...getPatternAddress(0), tempo: DEFAULT_TEMPO, ...fields }));

export const bankContentArbitrary: fc.Arbitrary<BankContent> = fc
  .tuple(
    fc.constantFrom(
      { productName: 'TD-3', firmwareVersion: '1.3.7' },
      { productName: 'TD-3-MO', firmwareVersion: '2.0.1' },
    ),
    fc.array(patternArbitrary, { minLength: PATTERN_COUNT, maxLength: PATTERN_COUNT }),
  )
  .map(([header, patterns]) => ({
    ...header,
    patterns: patterns.map((pattern, index) => ({ ...pattern, ...getPatternAddress(index) })),
  }));

/** Returns the same pseudo-random bank for the same `seed`. */
export function createSampleBankContent(seed: number): BankContent {
  return fc.sample(bankContentArbitrary, { seed, numRuns: 1, unbiased: true })[0];
}
