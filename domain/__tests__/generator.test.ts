import * as fc from 'fast-check';

import { DEFAULT_RANDOM_PARAMS, generatePattern, getScalePitchClasses } from '../generator';
import { createClearedPattern, isNoteStep } from '../pattern';
import { getNoteNumber } from '../pitch';

const probability = fc.nat(100).map((percentage) => percentage / 100);
const paramsArbitrary = fc.record({
  scale: fc.constantFrom('minor', 'phrygian', 'dorian', 'minorPentatonic', 'chromatic'),
  root: fc.nat(11),
  density: probability,
  octaveJump: probability,
  beatAccents: fc.boolean(),
  glide: probability,
});

function generateSteps(params, seed, steps = 16) {
  const pattern = { ...createClearedPattern(0), steps };
  return generatePattern(pattern, { ...DEFAULT_RANDOM_PARAMS, ...params }, seed).notes;
}

function checkLines(check) {
  const property = fc.property(
    paramsArbitrary,
    fc.nat(),
    fc.integer({ min: 1, max: 16 }),
    (params, seed, stepCount) => check(generateSteps(params, seed, stepCount), params, stepCount),
  );
  fc.assert(property, { seed: 303, numRuns: 300 });
}

const generateManySteps = (params) =>
  Array.from({ length: 300 }, (_, seed) => generateSteps(params, seed)).flat();
const getShare = (steps, predicate) => steps.filter(predicate).length / steps.length;

test('scale degrees are taken modulo 12', () => {
  expect(getScalePitchClasses('phrygian', 9)).toEqual([9, 10, 0, 2, 4, 5, 7]);
});

test('a seed determines the line', () => {
  expect(generateSteps({}, 1)).toEqual(generateSteps({}, 1));
  expect(generateSteps({}, 1)).not.toEqual(generateSteps({}, 2));
});

test('every note is in the scale', () =>
  checkLines((steps, { scale, root }) => {
    const pitches = steps.filter(isNoteStep).map((step) => step.pitch);
    expect(getScalePitchClasses(scale, root)).toEqual(expect.arrayContaining(pitches));
  }));

test('there are no ties, and rests have no flags', () =>
  checkLines((steps) => {
    expect(steps.filter((step) => step.tie || (step.rest && (step.accent || step.slide)))).toEqual(
      [],
    );
  }));

test('a played slide leads to a note, the last one to step 1', () =>
  checkLines((steps, _, stepCount) => {
    const slidesToRests = steps
      .slice(0, stepCount)
      .filter((step, index) => step.slide && steps[(index + 1) % stepCount].rest);
    expect(slidesToRests).toEqual([]);
  }));

test('T4: root B with 100% octave jumps stays within MIDI 24 to 60', () => {
  const steps = generateManySteps({ scale: 'chromatic', root: 11, octaveJump: 1, density: 1 });
  const noteNumbers = steps.map(getNoteNumber);
  expect([Math.min(...noteNumbers), Math.max(...noteNumbers)]).toEqual([24, 59]);
});

test.each([
  ['density', { density: 0.6 }, isNoteStep, 0.6],
  ['octave jumps', { density: 1, octaveJump: 0.4 }, (step) => step.octave !== 0, 0.4],
  ['glide', { density: 1, glide: 0.7 }, (step) => step.slide, 0.7],
  ['free accents', { density: 1, beatAccents: false }, (step) => step.accent, 0.25],
])('the share of steps follows the probability of %s', (_, params, predicate, expectedShare) => {
  expect(getShare(generateManySteps(params), predicate)).toBeCloseTo(expectedShare, 1);
});
