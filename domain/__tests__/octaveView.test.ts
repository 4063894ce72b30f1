import { parsePattern } from '@/test/support/parsePattern';

import { findFullestOctave, getNotePosition, getOctaveShowing } from '../octaveView';

test.each([
  ['the lower C', 36, 0, 0],
  ['the upper C', 48, 12, 0],
  ['a higher C', 60, 12, 1],
  ['a lower C', 24, 0, -1],
  ['a higher G', 55, 7, 1],
  ['a lower B', 35, 11, -1],
])('in octave 0, %s has its row and distance', (_, noteNumber, row, octaveDistance) => {
  expect(getNotePosition(noteNumber, 0)).toEqual({ row, octaveDistance });
});

test('the selection stays while it shows the note', () => {
  expect([getOctaveShowing(48, 0), getOctaveShowing(48, 1)]).toEqual([0, 1]);
});

test('a pattern opens on the octave that shows most of its notes', () => {
  expect(findFullestOctave(parsePattern('26 28 31 43'))).toBe(-1);
});
