import { findSoundingStepIndex, formatPatternAddress } from '@/domain/pattern';
import { getNoteNumber } from '@/domain/pitch';
import { concatBytes, omitSourceBlock, SQS_HEADER_LENGTH } from '@/test/support/sampleFiles';
import {
  describeWithTd3Files,
  listTd3Files,
  readExpectedFile,
  readTd3File,
} from '@/test/support/td3Files';

import { decodeBankFile, encodeSqsFile } from '../bankFile';
import { encodePatternBlock } from '../patternBlock';
import { encodeSeqFile } from '../seqFile';
import { encodePatternMessage } from '../sysex';

/** The magic number, "TD-3-MO" and "2.0.1". */
const MO_HEADER_BYTES = Buffer.from(
  '87439102' + '0000000e00540044002d0033002d004d004f' + '0000000a0032002e0030002e0031',
  'hex',
);

function describeStep(notes, stepIndex) {
  const soundingIndex = findSoundingStepIndex(notes, stepIndex);
  if (soundingIndex === null) return { gate: 'rest', midiNote: null, accent: false, slide: false };
  const midiNote = getNoteNumber(notes[soundingIndex]);
  if (soundingIndex < stepIndex) return { gate: 'tie', midiNote, accent: false, slide: false };
  return { gate: 'note', midiNote, accent: notes[stepIndex].accent, slide: notes[stepIndex].slide };
}

/** Returns the patterns that came from the file, without the cleared ones that fill the bank. */
function readFilePatterns(fileName) {
  return decodeBankFile(readTd3File(fileName))
    .patterns.map((pattern, patternIndex) => ({ pattern, patternIndex }))
    .filter(({ pattern }) => pattern.sourceBlock);
}

describeWithTd3Files('real files', () => {
  test.each(listTd3Files())('%s decodes to its expected steps', (fileName) => {
    const expected = readExpectedFile(fileName);
    const patterns = readFilePatterns(fileName).map(({ pattern, patternIndex }) => ({
      address: expected.format === 'seq' ? null : formatPatternAddress(patternIndex),
      stepCount: pattern.steps,
      triplet: pattern.triplet,
      steps: Array.from({ length: pattern.steps }, (_, index) =>
        describeStep(pattern.notes, index),
      ),
    }));
    expect(patterns).toEqual(expected.patterns);
  });

  test.each(listTd3Files())('%s encodes byte for byte without sourceBlock', (fileName) => {
    const patterns = readFilePatterns(fileName).map(({ pattern }) => pattern);
    expect(patterns.map(omitSourceBlock).map(encodePatternBlock)).toEqual(
      patterns.map((pattern) => pattern.sourceBlock),
    );
  });

  test.each(listTd3Files(['.sqs']))('%s exports as the identical file', (fileName) => {
    const bytes = readTd3File(fileName);
    expect(encodeSqsFile(decodeBankFile(bytes))).toEqual(bytes);
  });

  test.each(listTd3Files(['.sqs']))('T6: %s with a TD-3-MO header round-trips', (fileName) => {
    const bytes = concatBytes(MO_HEADER_BYTES, readTd3File(fileName).subarray(SQS_HEADER_LENGTH));
    expect(bytes).toHaveLength(7972);
    expect(encodeSqsFile(decodeBankFile(bytes))).toEqual(bytes);
  });

  test.each(listTd3Files(['.seq']))('%s exports as the identical file', (fileName) => {
    const bytes = readTd3File(fileName);
    const content = decodeBankFile(bytes);
    expect(encodeSeqFile(content, content.patterns[0])).toEqual(bytes);
  });

  test.each(listTd3Files(['.syx']))('%s encodes as the identical message', (fileName) => {
    const messages = readFilePatterns(fileName).map(({ pattern, patternIndex }) =>
      encodePatternMessage(patternIndex, encodePatternBlock(pattern)),
    );
    expect(concatBytes(...messages)).toEqual(readTd3File(fileName));
  });
});
