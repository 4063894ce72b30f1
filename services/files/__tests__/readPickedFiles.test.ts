import { FakeFileExchange } from '@/dev/fakes/FakeFileExchange';
import { InvalidBankFileError } from '@/formats/InvalidBankFileError';
import {
  createSeqFile,
  createSyxMessage,
  SAMPLE_CONTENT,
  SAMPLE_SQS,
} from '@/test/support/sampleFiles';

import { readPickedFiles } from '../readPickedFiles';

async function readFiles(bytesByName, fileExchange = new FakeFileExchange()) {
  fileExchange.queuePick(...Object.entries(bytesByName).map(([name, bytes]) => ({ name, bytes })));
  return readPickedFiles(await fileExchange.pickFiles());
}

function createSeqFiles(fileCount) {
  return Object.fromEntries(
    Array.from({ length: fileCount }, (_, index) => [`${index}.seq`, createSeqFile(index % 64)]),
  );
}

function expectSamplePatterns({ content }, sampleIndices) {
  expect(content.patterns.slice(0, sampleIndices.length).map(({ notes }) => notes)).toEqual(
    sampleIndices.map((index) => SAMPLE_CONTENT.patterns[index].notes),
  );
}

test('the format is detected by content, not by extension', async () => {
  expect(await readFiles({ 'Live.seq': SAMPLE_SQS })).toMatchObject({ patternCount: 64 });
});

test('.seq files fill slots in natural name order', async () => {
  const bank = await readFiles({
    'Line 10.seq': createSeqFile(3),
    'line 2.seq': createSeqFile(2),
    'Line.seq': createSeqFile(0),
    'Line 1.SEQ': createSeqFile(1),
  });
  expectSamplePatterns(bank, [0, 1, 2, 3]);
  expect(bank).toMatchObject({ name: 'Line and 3 more', patternCount: 4 });
});

test('.seq files named by address keep the bank order', async () => {
  const bank = await readFiles({
    'Set IV-A-1.seq': createSeqFile(3),
    'Set II-A-1.seq': createSeqFile(1),
    'Set III-A-1.seq': createSeqFile(2),
    'Set I-B-8.seq': createSeqFile(0),
  });
  expectSamplePatterns(bank, [0, 1, 2, 3]);
});

test('.seq files fill the slots that .syx files leave free', async () => {
  const bank = await readFiles({
    'a.seq': createSeqFile(10),
    'b.seq': createSeqFile(11),
    'c.syx': createSyxMessage(1),
  });
  expectSamplePatterns(bank, [10, 1, 11]);
});

test('64 .seq files fill a bank', async () => {
  expectSamplePatterns(await readFiles(createSeqFiles(64)), [...Array(64).keys()]);
});

test.each([
  ['Live set.sqs', 'Live set'],
  ['Live set.sqs.bin', 'Live set'],
  ['Set 1.2', 'Set 1.2'],
  ['Cafe\u0301.SQS', 'Café'],
  ['.sqs', 'Imported bank'],
])('%s gives the bank name %s', async (fileName, name) => {
  expect(await readFiles({ [fileName]: SAMPLE_SQS })).toMatchObject({ name });
});

test.each([
  [createSeqFiles(65), 'You picked 65 files. A bank holds 64 patterns.'],
  [
    {
      ...createSeqFiles(63),
      'a.syx': Uint8Array.of(...createSyxMessage(0), ...createSyxMessage(1)),
    },
    'These files have 65 patterns. A bank holds 64.',
  ],
  [
    { 'a.sqs': SAMPLE_SQS, 'b.seq': createSeqFile(0) },
    'A .sqs file is a whole bank. Import it on its own.',
  ],
  [
    { 'a.syx': createSyxMessage(0), 'b.syx': createSyxMessage(0, 1) },
    'Two of these files have different versions of pattern I-A-1. Import them one at a time.',
  ],
  [{ 'a.seq': createSeqFile(0), 'b.seq': new Uint8Array() }, 'b.seq: The file is empty.'],
])('a pick that would lose a pattern is refused: %#', async (bytesByName, cause) => {
  await expect(readFiles(bytesByName)).rejects.toEqual(new InvalidBankFileError(cause));
});

test('a file over 1 MB is refused before it is read', async () => {
  const fileExchange = new FakeFileExchange();
  const reading = readFiles({ 'video.mp4': new Uint8Array(2 ** 20 + 1) }, fileExchange);
  await expect(reading).rejects.toThrow('larger than 1 MB');
  expect(fileExchange.readFileNames).toEqual([]);
});
