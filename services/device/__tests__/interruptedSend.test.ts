import { canRecoverSend } from '../interruptedSend';

/** One letter per slot: o is the original block, t the target block, x neither. */
function createBlocks(slots: string) {
  return Array.from(slots, (letter) => Uint8Array.of(letter.charCodeAt(0)));
}

const SEND = {
  bankName: 'Set',
  backupName: 'Before send',
  originalBlocks: createBlocks('ooooo'),
  targetBlocks: createBlocks('ttott'),
};

test.each([
  ['ooooo', true],
  ['ttott', true],
  ['toooo', true],
  ['txooo', true],
  ['ttoxo', true],
  ['txoxo', false],
  ['tooxo', false],
  ['xtooo', false],
  ['ttxoo', false],
])('device state %s can be recovered: %p', (slots, expected) => {
  expect(canRecoverSend(SEND, createBlocks(slots))).toBe(expected);
});
