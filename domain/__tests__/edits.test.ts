import * as fc from 'fast-check';

import { decodePatternBlock, encodePatternBlock } from '@/formats/patternBlock';
import { patternArbitrary } from '@/test/support/arbitraries';
import { parsePattern } from '@/test/support/parsePattern';

import {
  clearPattern,
  findSoundingNote,
  setFlag,
  setNote,
  setNoteOctave,
  setRest,
  setStepCount,
  setTriplet,
  shiftNote,
  toggleTie,
  transposePattern,
} from '../edits';
import { isNoteStep } from '../pattern';
import { getNoteNumber, getPitch, isNoteInRange } from '../pitch';

/** The inverse of `parsePattern`. */
function formatSteps(pattern) {
  const formatStep = (step) => {
    if (!isNoteStep(step)) return step.rest ? '.' : '-';
    return `${getNoteNumber(step)}${step.accent ? 'a' : ''}${step.slide ? 's' : ''}`;
  };
  return pattern.notes.slice(0, pattern.steps).map(formatStep).join(' ');
}

function changeStep(pattern, stepIndex, changes) {
  const notes = pattern.notes.with(stepIndex, { ...pattern.notes[stepIndex], ...changes });
  return { ...pattern, notes };
}

const receiveFromDevice = (pattern) => decodePatternBlock(encodePatternBlock(pattern), 0);

describe('setNote', () => {
  test('keeps the flags of a note', () => {
    expect(formatSteps(setNote(parsePattern('36as'), 0, getPitch(40)))).toBe('40as');
  });

  test('discards flags hidden under a rest', () => {
    const pattern = changeStep(parsePattern('.'), 0, { accent: true, slide: true });
    expect(formatSteps(setNote(pattern, 0, getPitch(40)))).toBe('40');
  });

  test('turns the silent ties after it into rests', () => {
    expect(formatSteps(setNote(parsePattern('. - - 38 -'), 0, getPitch(40)))).toBe('40 . . 38 -');
  });

  test('keeps the audible ties after it', () => {
    expect(formatSteps(setNote(parsePattern('36 - -'), 1, getPitch(40)))).toBe('36 40 -');
  });

  test.each([
    [61, 'aboveRange'],
    [23, 'belowRange'],
  ])('refuses note %i', (noteNumber, refusal) => {
    expect(setNote(parsePattern('36'), 0, getPitch(noteNumber))).toBe(refusal);
  });
});

describe('toggleTie', () => {
  test('unties to the sounding pitch, not the hidden one', () => {
    expect(formatSteps(toggleTie(parsePattern('43a -'), 1))).toBe('43a 43');
  });

  test.each([
    ['on step 1', '36 38', 0],
    ['after a rest', '. 38', 1],
    ['after a silent tie', '. - 38', 2],
  ])('is refused %s', (_, notation, stepIndex) => {
    expect(toggleTie(parsePattern(notation), stepIndex)).toBe('noNoteToTie');
  });
});

test('a flag set on a tie goes to the note that sounds', () => {
  expect(formatSteps(setFlag(parsePattern('36 - 38'), 'slide', [1], true))).toBe('36s - 38');
});

test('an upper C moves to the C of the chosen octave', () => {
  const pattern = changeStep(parsePattern('36'), 0, { pitch: 12 });
  expect(formatSteps(setNoteOctave(pattern, 0, -1))).toBe('24');
});

describe('transposePattern', () => {
  test("is not blocked by a tie's hidden pitch", () => {
    const pattern = changeStep(parsePattern('47 -'), 1, getPitch(60));
    expect(formatSteps(transposePattern(pattern, 1))).toBe('48 -');
  });

  test('is blocked by a note past the count', () => {
    expect(transposePattern(parsePattern('36 24', { steps: 1 }), -1)).toBe('belowRange');
  });
});

describe('step count', () => {
  const paddedPattern = receiveFromDevice(parsePattern(`36 38${' -'.repeat(14)}`, { steps: 2 }));

  test('the padding of a short imported pattern is exposed as rests', () => {
    expect(formatSteps(setStepCount(paddedPattern, 4))).toBe('36 38 . .');
  });

  test('the padding stays silent after an earlier edit', () => {
    const edited = setNote(paddedPattern, 0, getPitch(40));
    expect(formatSteps(setStepCount(edited, 4))).toBe('40 38 . .');
  });

  test("the user's own ties survive a shorter count", () => {
    const pattern = parsePattern(`36${' -'.repeat(15)}`);
    expect(setStepCount(setStepCount(pattern, 4), 16)).toEqual(pattern);
  });

  test('triplet lowers the count to 12 and keeps the later steps', () => {
    const pattern = changeStep(parsePattern('36', { steps: 16 }), 15, { pitch: 5 });
    expect(setTriplet(pattern, true)).toEqual({ ...pattern, steps: 12, triplet: true });
  });
});

describe('any edit', () => {
  const stepIndexArbitrary = fc.nat(15);
  const directionArbitrary = fc.constantFrom(-1, 1);
  const singleStepEdit = fc.oneof(
    fc.tuple(
      fc.constant(setNote),
      stepIndexArbitrary,
      fc.integer({ min: 20, max: 64 }).map(getPitch),
    ),
    fc.tuple(fc.constantFrom(setRest, toggleTie), stepIndexArbitrary),
    fc.tuple(fc.constant(shiftNote), stepIndexArbitrary, directionArbitrary),
    fc.tuple(fc.constant(setNoteOctave), stepIndexArbitrary, fc.integer({ min: -1, max: 2 })),
  );
  const anyEdit = fc.oneof(
    singleStepEdit,
    fc.tuple(fc.constant(transposePattern), directionArbitrary),
    fc.tuple(fc.constant(setStepCount), fc.constantFrom(2, 4, 6, 8, 12, 16)),
    fc.tuple(fc.constant(clearPattern)),
  );

  function checkEdits(editArbitrary, check) {
    const received = patternArbitrary.map(receiveFromDevice);
    const property = fc.property(received, editArbitrary, (before, [edit, ...args]) => {
      const after = edit(before, ...args);
      if (typeof after !== 'string') check(before, after, args);
    });
    fc.assert(property, { seed: 303, numRuns: 1000 });
  }

  test('stays in range', () =>
    checkEdits(anyEdit, (_, after) => {
      expect(after.notes.filter(isNoteStep).map(getNoteNumber).every(isNoteInRange)).toBe(true);
    }));

  test('keeps the received bytes exactly when it changes nothing', () =>
    checkEdits(anyEdit, (before, after) => {
      expect(after.sourceBlock !== undefined).toBe(after === before);
    }));

  test('of one step makes no other silent step audible', () =>
    checkEdits(singleStepEdit, (before, after, [editedIndex]) => {
      const newlyAudibleIndexes = [...before.notes.keys()].filter(
        (index) => !findSoundingNote(before, index) && findSoundingNote(after, index),
      );
      expect(newlyAudibleIndexes.filter((index) => index !== editedIndex)).toEqual([]);
    }));
});
