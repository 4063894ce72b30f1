import * as fc from 'fast-check';

import { MAX_SYSEX_LENGTH, SysexParser } from '../sysexParser';

const SEED = 303;
const DUMP = [0xf0, ...Array.from({ length: 121 }, (_, index) => index % 16), 0xf7];

function parseChunks(chunks: number[][]) {
  const parser = new SysexParser();
  return chunks
    .flatMap((chunk) => parser.parseChunk(Uint8Array.from(chunk)))
    .map((message) => [...message]);
}

function splitBytes(bytes: number[], offsets: number[]) {
  const boundaries = [0, ...[...offsets].sort((first, second) => first - second), bytes.length];
  return boundaries.slice(1).map((end, index) => bytes.slice(boundaries[index], end));
}

const messageArbitrary = fc
  .array(fc.nat(0x7f), { maxLength: 200, size: 'max' })
  .map((data) => [0xf0, ...data, 0xf7]);
const offsetsArbitrary = fc.array(fc.nat(600));

test('B10: joins a message that is split at any offset, with clock bytes at the split', () => {
  for (let offset = 0; offset <= DUMP.length; offset++) {
    const chunks = [
      [...DUMP.slice(0, offset), 0xf8],
      [0xf8, ...DUMP.slice(offset)],
    ];
    expect(parseChunks(chunks)).toEqual([DUMP]);
  }
});

test('skips notes between messages', () => {
  expect(parseChunks([[0x90, 36, 100, 0xf0, 1, 0xf7, 0x80, 36, 0, 0xf0, 2, 0xf7]])).toEqual([
    [0xf0, 1, 0xf7],
    [0xf0, 2, 0xf7],
  ]);
});

test('drops a message that a status byte interrupts', () => {
  expect(parseChunks([[0xf0, 1, 0x90, 36, 100, 0xf7]])).toEqual([]);
});

test('drops an unfinished message when the next one starts', () => {
  expect(parseChunks([[0xf0, 1, 2, 0xf0, 3, 0xf7]])).toEqual([[0xf0, 3, 0xf7]]);
});

test.each([
  [MAX_SYSEX_LENGTH, 1],
  [MAX_SYSEX_LENGTH + 1, 0],
])('a message of %i bytes yields %i messages', (length, expectedCount) => {
  expect(parseChunks([[0xf0, ...new Array(length - 2).fill(0), 0xf7]])).toHaveLength(expectedCount);
});

test('recovers every message under any split and any real-time bytes', () => {
  const insertionsArbitrary = fc.array(fc.tuple(fc.nat(600), fc.integer({ min: 0xf8, max: 0xff })));
  fc.assert(
    fc.property(
      fc.array(messageArbitrary, { maxLength: 4 }),
      insertionsArbitrary,
      offsetsArbitrary,
      (messages, insertions, offsets) => {
        const stream = messages.flat();
        for (const [offset, byte] of insertions) stream.splice(offset, 0, byte);
        expect(parseChunks(splitBytes(stream, offsets))).toEqual(messages);
      },
    ),
    { seed: SEED },
  );
});

test('recovers a message after any noise, and emits only framed 7-bit data', () => {
  const noiseArbitrary = fc.array(fc.oneof(fc.nat(0xff), fc.constantFrom(0xf0, 0xf7)));
  fc.assert(
    fc.property(noiseArbitrary, messageArbitrary, offsetsArbitrary, (noise, message, offsets) => {
      const parsed = parseChunks(splitBytes([...noise, ...message], offsets));
      expect(parsed.at(-1)).toEqual(message);
      for (const bytes of parsed) {
        expect(bytes.filter((byte) => byte > 0x7f)).toEqual([0xf0, 0xf7]);
      }
    }),
    { seed: SEED },
  );
});
