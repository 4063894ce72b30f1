import * as fc from 'fast-check';

import { patternArbitrary } from '@/test/support/arbitraries';
import { parsePattern } from '@/test/support/parsePattern';

import { compilePattern, getDeviceVelocity } from '../compilePattern';
import { packStepTable } from '../packStepTable';
import { CLEARED_STEP, isNoteStep, type Pattern } from '../pattern';

const compile = (pattern: Pattern) => compilePattern(pattern, { unaccentedVelocity: 100 });

test.each([
  { rule: 'a plain note lasts half a step', line: '36 .', gateTicks: [12, 0] },
  {
    rule: 'a tied note ends halfway through its last tie',
    line: '36 - -',
    gateTicks: [27, 27, 12],
  },
  { rule: 'a slide overlaps the next note', line: '36s 38', gateTicks: [27, 12] },
  { rule: 'a slide acts after the last tie', line: '36s - 38', gateTicks: [27, 27, 12] },
  { rule: 'a slide before a rest ends with its step', line: '36s . 38', gateTicks: [24, 0, 12] },
  { rule: 'the last step slides into step 1', line: '36 38s', gateTicks: [12, 27] },
  {
    rule: 'a tie on step 1 or after a rest is silent',
    line: '- . - 36s',
    gateTicks: [0, 0, 0, 24],
  },
  { rule: 'a single step does not tie into itself', line: '36', gateTicks: [12] },
])('$rule', ({ line, gateTicks }) => {
  expect(compile(parsePattern(line)).rows.map((row) => row.gateTicks)).toEqual(gateTicks);
});

test('a tie past the step count does not lengthen the last note', () => {
  expect(compile(parsePattern('36 38 -', { steps: 2 })).rows).toMatchObject([
    { gateTicks: 12 },
    { gateTicks: 12 },
  ]);
});

test('a tie repeats the pitch and accent of its note', () => {
  expect(compile(parsePattern('43a - 36')).rows).toMatchObject([
    { noteNumber: 43, velocity: 127, accent: true },
    { noteNumber: 43, velocity: 127, accent: true },
    { noteNumber: 36, velocity: 100, accent: false },
  ]);
});

test('hidden data under rests and ties changes nothing', () => {
  fc.assert(
    fc.property(patternArbitrary, (pattern) => {
      const notes = pattern.notes.map((step) =>
        isNoteStep(step) ? step : { ...CLEARED_STEP, rest: step.rest, tie: step.tie },
      );
      expect(compile({ ...pattern, notes })).toEqual(compile(pattern));
    }),
    { seed: 303 },
  );
});

test('an imported note above MIDI 127 drops by an octave', () => {
  const { rows } = compile(parsePattern('12 127 128 139'));

  expect(rows.map((row) => row.noteNumber)).toEqual([12, 127, 116, 127]);
});

test('packStepTable gives one byte to each field, and 0 to a rest', () => {
  expect(packStepTable(compile(parsePattern('48as 36 .')))).toEqual([0x011b7f30, 0x000c6424, 0]);
});

test.each([
  [null, 64],
  [95, 64],
  [64, 63],
  [1, 1],
  [0, 1],
])('getDeviceVelocity(%p) is %i', (accentThreshold, expectedVelocity) => {
  expect(getDeviceVelocity(accentThreshold)).toBe(expectedVelocity);
});
