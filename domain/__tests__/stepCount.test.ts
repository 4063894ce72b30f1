import { getNextStepCount, getPreviousStepCount, snapStepCount } from '../stepCount';

test.each([
  [-3, 2],
  [4.9, 4],
  [9, 8],
  [10, 12],
  [14, 16],
  [40, 16],
])('%d snaps to %i', (value, expected) => {
  expect(snapStepCount(value, false)).toBe(expected);
});

test('a triplet pattern stops at 12', () => {
  expect([snapStepCount(16, true), getNextStepCount(12, true)]).toEqual([12, 2]);
});

test('an imported count of 5 lies between 4 and 6', () => {
  expect([getPreviousStepCount(5, false), getNextStepCount(5, false)]).toEqual([4, 6]);
});
