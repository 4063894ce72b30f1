import * as fc from 'fast-check';

import { createFileName } from '../fileNames';

test.each([
  ['Warehouse set', 'Warehouse set.sqs'],
  ['AC/DC: "live"?', 'AC DC live.sqs'],
  ["Rob's #1 at 100%", "Rob's #1 at 100%.sqs"],
  ['../../banks', 'banks.sqs'],
  ['Live [edit] ^', 'Live (edit).sqs'],
  ['酸 Кислота 🍋', '酸 Кислота 🍋.sqs'],
  ['CON', 'CON_.sqs'],
  ['aux.2', 'aux_.2.sqs'],
  ['Console', 'Console.sqs'],
  ['???', 'Bank.sqs'],
])('createFileName turns %s into %s', (title, expected) => {
  expect(createFileName(title, 'sqs')).toBe(expected);
});

test('any title gives one visible path segment of at most 255 bytes', () => {
  const titleArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
    fc.string({ unit: 'binary-ascii' }),
  );
  fc.assert(
    fc.property(titleArbitrary, (title) => {
      const fileName = createFileName(title, 'sqs');
      expect(fileName).toMatch(/^[^. ].*\.sqs$/);
      expect(fileName).not.toMatch(/[\x00-\x1f"*/:<>?\\|[\]^]/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 303, numRuns: 500 },
  );
});
