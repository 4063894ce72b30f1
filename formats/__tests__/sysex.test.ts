import * as fc from 'fast-check';

import { createClearedPattern } from '@/domain/pattern';
import { patternArbitrary } from '@/test/support/arbitraries';

import { encodePatternBlock } from '../patternBlock';
import * as sysex from '../sysex';

const SEED = 303;
const BLOCK = encodePatternBlock(createClearedPattern(0));

function frameMessage(...body: number[]) {
  return Uint8Array.from([0xf0, 0x00, 0x20, 0x32, 0x00, 0x01, 0x0a, ...body, 0xf7]);
}

function replaceByte(bytes: Uint8Array, offset: number, value: number) {
  return bytes.map((byte, index) => (index === offset ? value : byte));
}

test('the only encoders are those of commands 06, 08, 75, 77 and 78', () => {
  const messages = {
    encodeProductNameRequest: sysex.encodeProductNameRequest(),
    encodeFirmwareRequest: sysex.encodeFirmwareRequest(),
    encodeConfigurationRequest: sysex.encodeConfigurationRequest(),
    encodePatternRequest: sysex.encodePatternRequest(63),
    encodePatternMessage: sysex.encodePatternMessage(25, BLOCK),
  };
  const encoderNames = Object.keys(sysex).filter((name) => name.startsWith('encode'));

  expect(encoderNames.sort()).toEqual(Object.keys(messages).sort());
  expect(Object.values(messages)).toEqual([
    frameMessage(0x06),
    frameMessage(0x08, 0x00),
    frameMessage(0x75),
    frameMessage(0x77, 3, 15),
    frameMessage(0x78, 1, 9, ...BLOCK),
  ]);
});

test.each([-1, 64, 1.5, NaN])('refuses to address patternIndex %p', (patternIndex) => {
  expect(() => sysex.encodePatternRequest(patternIndex)).toThrow(RangeError);
});

test('refuses to send a block that contains a status byte', () => {
  expect(() => sysex.encodePatternMessage(0, replaceByte(BLOCK, 5, 0xf7))).toThrow(RangeError);
});

test.each([
  [[0x01, 0, 0], { type: 'acknowledgement' }],
  [[0x01, 0, 1], { type: 'refusal' }],
  [[0x07, 0x54, 0x44, 0x2d, 0x33, 0], { type: 'productName', productName: 'TD-3' }],
  [[0x09, 0, 2, 0, 1], { type: 'firmware', version: '2.0.1' }],
  [
    [0x76, 0x00, 0x01, 0x0c, 0x02, 0x02, 0x00, 0x01, 0x00, 0x00, 0x5f],
    { type: 'configuration', inputChannel: 2, accentThreshold: 95 },
  ],
  [[0x07, 0x54, 0x44], { type: 'malformed' }],
  [[0x05, 0x50, 0], null],
])('decodes the reply %j', (body, expected) => {
  expect(sysex.decodeReply(frameMessage(...body))).toEqual(expected);
});

test('ignores the message of another model', () => {
  expect(sysex.decodeReply(replaceByte(frameMessage(0x01, 0, 0), 6, 0x05))).toBeNull();
});

test.each([
  ['75 bytes (B11)', frameMessage(0x78, 0, 0, ...BLOCK.subarray(0, 64))],
  ['124 bytes', frameMessage(0x78, 0, 0, ...BLOCK, 0)],
  ['group 4', frameMessage(0x78, 4, 0, ...BLOCK)],
  ['slot 16', frameMessage(0x78, 0, 16, ...BLOCK)],
  ['a byte above 0F', frameMessage(0x78, 0, 0, ...replaceByte(BLOCK, 3, 0x10))],
  ['0 steps', frameMessage(0x78, 0, 0, ...replaceByte(BLOCK, 100, 0))],
  ['17 steps', frameMessage(0x78, 0, 0, ...replaceByte(BLOCK, 101, 1))],
])('rejects a pattern message with %s', (_, message) => {
  expect(sysex.decodeReply(message)).toEqual({ type: 'malformed' });
});

test('a pattern message decodes to its address and block', () => {
  fc.assert(
    fc.property(fc.nat(63), patternArbitrary, (patternIndex, pattern) => {
      const block = encodePatternBlock(pattern);
      const message = sysex.encodePatternMessage(patternIndex, block);
      expect(sysex.decodePatternMessage(message)).toEqual({ patternIndex, block });
    }),
    { seed: SEED },
  );
});

test('a mutated pattern message is rejected or encodes back to the same bytes', () => {
  fc.assert(
    fc.property(fc.nat(122), fc.nat(0x1f), (offset, value) => {
      const message = replaceByte(sysex.encodePatternMessage(9, BLOCK), offset, value);
      const decoded = sysex.decodePatternMessage(message);
      fc.pre(decoded !== null);
      expect(sysex.encodePatternMessage(decoded.patternIndex, decoded.block)).toEqual(message);
    }),
    { seed: SEED },
  );
});
