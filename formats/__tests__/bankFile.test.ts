import * as fc from 'fast-check';

import * as edits from '@/domain/edits';
import { createClearedPattern } from '@/domain/pattern';
import { bankContentArbitrary, stepArbitrary } from '@/test/support/arbitraries';
import {
  concatBytes,
  createSeqFile,
  createSyxMessage,
  INVALID_FILES,
  omitSourceBlock,
  patchBytes,
  SAMPLE_CONTENT,
  SAMPLE_SQS,
  SQS_HEADER_LENGTH,
  SQS_RECORD_LENGTH,
} from '@/test/support/sampleFiles';

import { decodeBankFile, encodeSqsFile } from '../bankFile';
import { InvalidBankFileError } from '../InvalidBankFileError';
import { encodeSeqFile } from '../seqFile';

const MO_HEADER = { productName: 'TD-3-MO', firmwareVersion: '2.0.1' };

function expectRefusal(bytes, cause) {
  expect(() => decodeBankFile(bytes)).toThrow(new InvalidBankFileError(cause));
}

test.each(INVALID_FILES)('$description is refused with its cause', ({ bytes, cause }) => {
  expectRefusal(bytes, cause);
});

test('a file of an unknown format is refused', () => {
  expectRefusal(Uint8Array.of(0xff, 0xd8, 0xf0, 0x10), 'This is not a .sqs, .seq or .syx file.');
});

describe('.sqs', () => {
  test('any bank round-trips', () => {
    fc.assert(
      fc.property(bankContentArbitrary, (content) => {
        const decoded = decodeBankFile(encodeSqsFile(content));
        expect({ ...decoded, patterns: decoded.patterns.map(omitSourceBlock) }).toEqual(content);
      }),
      { seed: 303, numRuns: 20 },
    );
  });

  test('an imported bank round-trips after any edits', () => {
    const stepIndex = fc.nat(15);
    const editArbitrary = fc.oneof(
      fc.tuple(fc.constant(edits.setNote), stepIndex, stepArbitrary),
      fc.tuple(fc.constantFrom(edits.setRest, edits.toggleTie), stepIndex),
      fc.tuple(
        fc.constant(edits.setFlag),
        fc.constantFrom('accent', 'slide'),
        fc.array(stepIndex),
        fc.boolean(),
      ),
      fc.tuple(fc.constant(edits.transposePattern), fc.constantFrom(-1, 1)),
      fc.tuple(fc.constant(edits.setStepCount), fc.constantFrom(2, 4, 6, 8, 12, 16)),
      fc.tuple(fc.constant(edits.setTriplet), fc.boolean()),
      fc.tuple(fc.constant(edits.clearPattern)),
    );
    const imported = decodeBankFile(SAMPLE_SQS);

    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(7), editArbitrary), { minLength: 10 }), (actions) => {
        const patterns = [...imported.patterns];
        for (const [patternIndex, [applyEdit, ...parameters]] of actions) {
          const result = Reflect.apply(applyEdit, null, [patterns[patternIndex], ...parameters]);
          if (typeof result !== 'string') patterns[patternIndex] = result;
        }
        const decoded = decodeBankFile(encodeSqsFile({ ...imported, patterns }));
        expect(decoded.patterns.map(omitSourceBlock)).toEqual(patterns.map(omitSourceBlock));
      }),
      { seed: 303, numRuns: 50 },
    );
  });

  test('T6: a TD-3-MO bank has 7,972 bytes and imports', () => {
    const bytes = encodeSqsFile({ ...SAMPLE_CONTENT, ...MO_HEADER });
    expect(bytes).toHaveLength(7972);
    expect(decodeBankFile(bytes)).toMatchObject(MO_HEADER);
  });

  test('records in another order fill their own addresses', () => {
    const secondOffset = SQS_HEADER_LENGTH + SQS_RECORD_LENGTH;
    const bytes = concatBytes(
      SAMPLE_SQS.subarray(0, SQS_HEADER_LENGTH),
      SAMPLE_SQS.subarray(secondOffset),
      SAMPLE_SQS.subarray(SQS_HEADER_LENGTH, secondOffset),
    );
    expect(decodeBankFile(bytes)).toEqual(decodeBankFile(SAMPLE_SQS));
  });

  test('a view into a larger buffer decodes like the file', () => {
    const view = concatBytes([1, 2, 3], SAMPLE_SQS, [4]).subarray(3, -1);
    expect(decodeBankFile(view)).toEqual(decodeBankFile(SAMPLE_SQS));
  });

  test('a second bank appended to the file is not dropped silently', () => {
    expectRefusal(
      concatBytes(SAMPLE_SQS, SAMPLE_SQS),
      'The file has extra data after its 64 patterns.',
    );
  });

  test('a damaged pattern is named', () => {
    expectRefusal(
      patchBytes(SAMPLE_SQS, SQS_HEADER_LENGTH + 8 * SQS_RECORD_LENGTH + 12 + 100, [0, 0]),
      'Pattern I-B-1 is damaged: it has 0 steps instead of 1 to 16.',
    );
  });

  test('a file that ends inside its header is refused', () => {
    expectRefusal(SAMPLE_SQS.slice(0, 24), 'The file ends inside its header.');
  });
});

describe('.seq', () => {
  test('the pattern fills I-A-1 and the other slots are cleared', () => {
    const { patterns } = decodeBankFile(createSeqFile(9));
    expect(patterns[0].notes).toEqual(SAMPLE_CONTENT.patterns[9].notes);
    expect(patterns[63]).toEqual(createClearedPattern(63));
  });

  test('a TD-3-MO pattern has 152 bytes and imports', () => {
    const bytes = encodeSeqFile(MO_HEADER, SAMPLE_CONTENT.patterns[0]);
    expect(bytes).toHaveLength(152);
    expect(decodeBankFile(bytes)).toMatchObject(MO_HEADER);
  });

  test('a truncated file is refused', () => {
    expectRefusal(createSeqFile(0).slice(0, -1), 'The file ends inside its pattern.');
  });
});

describe('.syx', () => {
  const first = createSyxMessage(3);
  const second = createSyxMessage(40);
  const cleanFile = concatBytes(first, second);

  test('each pattern fills its own address', () => {
    const patterns = decodeBankFile(cleanFile).patterns.map(omitSourceBlock);
    expect(patterns[3]).toEqual(SAMPLE_CONTENT.patterns[3]);
    expect(patterns[40]).toEqual(SAMPLE_CONTENT.patterns[40]);
    expect(patterns[0]).toEqual(createClearedPattern(0));
  });

  test.each([
    ['clock bytes in a message', [first.subarray(0, 50), [0xf8], first.subarray(50), second]],
    ['leading clock and notes', [[0xf8, 0x90, 36, 100], first, [0x80, 36, 0], second]],
    ['a read request', [[0xf0, 0x00, 0x20, 0x32, 0x00, 0x01, 0x0a, 0x77, 0, 3, 0xf7], cleanFile]],
    ['another instrument’s long dump', [first, [0xf0, ...Array(4000).fill(0x41), 0xf7], second]],
    ['the same pattern twice', [first, second, first]],
    ['a line break after each message', [first, [0x0d, 0x0a], second, [0x0d, 0x0a]]],
  ])('a file with %s decodes like a clean file', (_, parts) => {
    expect(decodeBankFile(concatBytes(...parts))).toEqual(decodeBankFile(cleanFile));
  });

  test.each([
    [
      concatBytes(first, createSyxMessage(3, 4)),
      'The file has two different versions of pattern I-A-4.',
    ],
    [cleanFile.slice(0, -20), 'SysEx message 2 is cut short.'],
    [concatBytes(first.subarray(0, 60), second), 'SysEx message 1 is cut short.'],
    [
      concatBytes(first, second.subarray(0, 74), [0xf7]),
      'SysEx message 2 is damaged: it has 64 bytes instead of 112.',
    ],
    [
      patchBytes(first, 8, [4]),
      'SysEx message 1 is damaged: it has an address that the TD-3 does not have.',
    ],
    [Uint8Array.of(0xf0, 0x41, 0x10, 0xf7), 'This SysEx file has no TD-3 pattern.'],
    [Buffer.from('F0 00 20 32'), 'This is SysEx written as text. Save it as a binary .syx file.'],
  ])('refusal %#', expectRefusal);
});

test.each([
  ['.sqs', SAMPLE_SQS],
  ['.seq', createSeqFile(0)],
  ['.syx', concatBytes(createSyxMessage(0), createSyxMessage(1))],
])('a mutated %s file imports as a valid bank or is refused with a cause', (_, original) => {
  // Half of the mutations hit the header and the first record, where the structure is.
  const offsetArbitrary = fc.oneof(fc.nat(45), fc.nat(original.length - 1));
  const spliceArbitrary = fc.tuple(
    offsetArbitrary,
    fc.nat(2),
    fc.array(fc.oneof(fc.nat(15), fc.nat(255)), { maxLength: 2 }),
  );
  const outcomes = new Set();

  fc.assert(
    fc.property(fc.array(spliceArbitrary, { minLength: 1, maxLength: 2 }), (splices) => {
      const bytes = [...original];
      for (const [offset, deleteCount, values] of splices) {
        bytes.splice(offset, deleteCount, ...values);
      }
      let content;
      try {
        content = decodeBankFile(Uint8Array.from(bytes));
      } catch (error) {
        outcomes.add('refused');
        return error instanceof InvalidBankFileError;
      }
      outcomes.add('imported');
      return decodeBankFile(encodeSqsFile(content)).patterns.length === 64;
    }),
    { seed: 303, numRuns: 500 },
  );

  expect(outcomes).toEqual(new Set(['refused', 'imported']));
});
