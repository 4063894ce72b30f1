import * as fc from 'fast-check';

import { appendTap, formatTempo, getTapTempo, parseTempo } from '../tempo';

const tapAt = (...timesMs) => getTapTempo(timesMs.reduce(appendTap, []));

test.each([
  ['133', 133],
  [' 133 ', 133],
  ['300', 180],
  ['-5', 60],
  ['127.6', 128],
  ['127,4', 127],
  ['１３３', 133],
  ['', null],
  ['fast', null],
  ['12x', null],
  ['0x80', null],
  ['Infinity', null],
])('parseTempo(%j) is %p', (text, expected) => {
  expect(parseTempo(text)).toBe(expected);
});

test('any text is rejected or gives a whole tempo in range', () => {
  const allowedResults = [null, ...Array.from({ length: 121 }, (_, index) => 60 + index)];
  const text = fc.oneof(fc.string(), fc.double().map(String));
  const property = fc.property(text, (value) => {
    expect(allowedResults).toContain(parseTempo(value));
  });
  fc.assert(property, { seed: 303 });
});

test('one tap gives no tempo', () => {
  expect(tapAt(0)).toBeNull();
});

test('the tempo is the average interval of the last four taps', () => {
  expect(tapAt(0, 1000, 1400, 1900, 2500)).toBe(120);
});

test('a gap above 2 s starts a new series', () => {
  expect(tapAt(0, 500, 2501, 2901)).toBe(150);
});

test('tapped tempos are clamped', () => {
  expect([tapAt(0, 100), tapAt(0, 2000)]).toEqual([180, 60]);
});

test("a host's tempo shows at most two decimals", () => {
  expect([120, 99.5, 133.33333].map(formatTempo)).toEqual(['120', '99.5', '133.33']);
});
