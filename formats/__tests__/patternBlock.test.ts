import * as fc from 'fast-check';

import { compilePattern } from '@/domain/compilePattern';
import { CLEARED_STEP, createClearedPattern } from '@/domain/pattern';
import { getNoteNumber } from '@/domain/pitch';
import { patternArbitrary } from '@/test/support/arbitraries';
import { omitSourceBlock, patchBytes } from '@/test/support/sampleFiles';

import {
  areBlocksEqual,
  decodePatternBlock,
  encodePatternBlock,
  findBlockFault,
} from '../patternBlock';

const CLEARED_BLOCK = encodePatternBlock(createClearedPattern(0));

function createPattern(firstSteps) {
  const pattern = createClearedPattern(0);
  const notes = pattern.notes.map((step, index) => ({ ...step, ...firstSteps[index] }));
  return { ...pattern, notes };
}

function splitNibbles(values) {
  return values.flatMap((value) => [value >> 4, value & 0x0f]);
}

function readPitchPool(block, entryCount) {
  return Array.from(
    { length: entryCount },
    (_, index) => (block[2 + 2 * index] << 4) | block[3 + 2 * index],
  );
}

describe('encodePatternBlock', () => {
  test('a cleared pattern has 16 C entries, every gate bit set and no rest bit', () => {
    expect([...CLEARED_BLOCK]).toEqual(
      splitNibbles([0, ...Array(16).fill(0x18), ...Array(32).fill(0), 0, 16, 0, 0xff, 0xff, 0, 0]),
    );
  });

  test('T1: C, rest, E, G encodes a pitch pool without a gap', () => {
    const pattern = createPattern([{ pitch: 0 }, { rest: true }, { pitch: 4 }, { pitch: 7 }]);
    expect(readPitchPool(encodePatternBlock(pattern), 3)).toEqual([0x18, 0x1c, 0x1f]);
  });

  test('the upper C key sets bit 7', () => {
    const pattern = createPattern([{ pitch: 12 }, { pitch: 12, octave: 1 }, { octave: 2 }]);
    expect(readPitchPool(encodePatternBlock(pattern), 3)).toEqual([0xa4, 0xb0, 0x30]);
  });

  test('an unedited pattern keeps bytes that the model has no field for', () => {
    const block = patchBytes(patchBytes(CLEARED_BLOCK, 102, [7, 7]), 34, [0, 9]);
    expect(encodePatternBlock(decodePatternBlock(block, 0))).toEqual(block);
  });

  test('changing the result does not change the pattern', () => {
    const pattern = decodePatternBlock(CLEARED_BLOCK, 0);
    encodePatternBlock(pattern).fill(0);
    expect(pattern.sourceBlock).toEqual(CLEARED_BLOCK);
  });
});

describe('decodePatternBlock', () => {
  test('T3: a tie extends the note before it, as in a recording of the device', () => {
    const pool = splitNibbles([0x24, 0x28, 0x27, 0x2a, 0x20, 0x0c, 0x2b, 0x2b]);
    const masks = [0x07, 0x03, 0x09, 0x03, 0x01, 0x00, 0x03, 0x08];
    const block = patchBytes(patchBytes(CLEARED_BLOCK, 2, pool), 104, masks);

    const { rows } = compilePattern(decodePatternBlock(block, 1), { unaccentedVelocity: 100 });

    expect(rows.map((row) => row.noteNumber ?? '-').join(' ')).toBe(
      '48 52 52 52 - 51 54 54 44 24 24 - - - - 55',
    );
  });

  test.each([
    [0x0c, { pitch: 0, octave: -1 }],
    [0x98, { pitch: 12, octave: -1 }],
    [0x24, { pitch: 0, octave: 1 }],
    [0xa4, { pitch: 12, octave: 0 }],
    [0x30, { pitch: 0, octave: 2 }],
    [0x9c, { pitch: 4, octave: 0 }],
  ])('pitch value %i decodes as %o', (value, expected) => {
    const block = patchBytes(CLEARED_BLOCK, 2, splitNibbles([value]));
    expect(decodePatternBlock(block, 0).notes[0]).toEqual({ ...CLEARED_STEP, ...expected });
  });

  test('a pitch outside the device range is kept', () => {
    const block = patchBytes(CLEARED_BLOCK, 2, splitNibbles([0x45]));
    expect(getNoteNumber(decodePatternBlock(block, 0).notes[0])).toBe(81);
  });

  test('patternIndex sets the address', () => {
    expect(decodePatternBlock(CLEARED_BLOCK, 26)).toMatchObject({
      group: 2,
      section: 'B',
      slot: 3,
    });
  });

  test('sourceBlock is a copy of the input', () => {
    const block = CLEARED_BLOCK.slice();
    const pattern = decodePatternBlock(block, 0);
    block.fill(0);
    expect(pattern.sourceBlock).toEqual(CLEARED_BLOCK);
  });

  test('an invalid block throws', () => {
    expect(() => decodePatternBlock(new Uint8Array(112), 3)).toThrow(/patternIndex 3.*0 steps/);
  });

  test('any pattern survives encoding, hidden data included', () => {
    fc.assert(
      fc.property(patternArbitrary, (pattern) => {
        const decoded = decodePatternBlock(encodePatternBlock(pattern), 0);
        expect(omitSourceBlock(decoded)).toEqual(pattern);
      }),
      { seed: 303 },
    );
  });
});

test.each([
  ['a valid block', CLEARED_BLOCK, null],
  ['a short block', CLEARED_BLOCK.slice(1), 'it has 111 bytes instead of 112'],
  ['a byte above 15', patchBytes(CLEARED_BLOCK, 9, [16]), 'byte 9 is 16, above the limit of 15'],
  ['0 steps', patchBytes(CLEARED_BLOCK, 100, [0, 0]), 'it has 0 steps instead of 1 to 16'],
  ['17 steps', patchBytes(CLEARED_BLOCK, 100, [1, 1]), 'it has 17 steps instead of 1 to 16'],
])('findBlockFault on %s', (_, block, expected) => {
  expect(findBlockFault(block)).toBe(expected);
});

test('areBlocksEqual compares length and content', () => {
  expect(areBlocksEqual(CLEARED_BLOCK, CLEARED_BLOCK.slice())).toBe(true);
  expect(areBlocksEqual(CLEARED_BLOCK.slice(0, -1), CLEARED_BLOCK)).toBe(false);
  expect(areBlocksEqual(CLEARED_BLOCK, patchBytes(CLEARED_BLOCK, 111, [1]))).toBe(false);
});
