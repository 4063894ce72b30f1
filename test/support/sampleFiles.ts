import type { BankContent } from '@/domain/bank';
import type { Pattern } from '@/domain/pattern';
import { encodeMidiArchive } from '@/formats/midiArchive';
import { encodeMidiFile } from '@/formats/midiFile';
import { encodePatternBlock } from '@/formats/patternBlock';
import { encodeSeqFile } from '@/formats/seqFile';
import { encodeSqsFile } from '@/formats/sqsFile';
import { encodePatternMessage } from '@/formats/sysex';

import { createSampleBankContent } from './arbitraries';

export const TD3_HEADER = { productName: 'TD-3', firmwareVersion: '1.3.7' };
export const SAMPLE_CONTENT: BankContent = { ...createSampleBankContent(303), ...TD3_HEADER };
export const SAMPLE_SQS = encodeSqsFile(SAMPLE_CONTENT);

/** Lengths in a .sqs file with `TD3_HEADER`. */
export const SQS_HEADER_LENGTH = 30;
export const SQS_RECORD_LENGTH = 124;

/** Returns sample pattern `sampleIndex` as a .seq file. */
export function createSeqFile(sampleIndex: number): Uint8Array {
  return encodeSeqFile(TD3_HEADER, SAMPLE_CONTENT.patterns[sampleIndex]);
}

/** Returns sample pattern `sampleIndex` as a SysEx message addressed to `patternIndex`. */
export function createSyxMessage(patternIndex: number, sampleIndex = patternIndex): Uint8Array {
  const block = encodePatternBlock(SAMPLE_CONTENT.patterns[sampleIndex]);
  return encodePatternMessage(patternIndex, block);
}

export function concatBytes(...parts: (Uint8Array | number[])[]): Uint8Array {
  return Uint8Array.from(parts.flatMap((part) => [...part]));
}

/** Returns a copy of `bytes` with `values` written at `offset`. */
export function patchBytes(bytes: Uint8Array, offset: number, values: number[]): Uint8Array {
  const copy = bytes.slice();
  copy.set(values, offset);
  return copy;
}

/** Decoding adds `sourceBlock`, which a pattern made in the app does not have. */
export function omitSourceBlock({ sourceBlock, ...pattern }: Pattern): Pattern {
  return pattern;
}

function getRecordOffset(recordIndex: number): number {
  return SQS_HEADER_LENGTH + recordIndex * SQS_RECORD_LENGTH;
}

/** Files that import must refuse, each with the cause that the user sees. */
export const INVALID_FILES = [
  { description: 'an empty file', bytes: new Uint8Array(), cause: 'The file is empty.' },
  {
    description: 'a truncated bank',
    bytes: SAMPLE_SQS.slice(0, getRecordOffset(10) + 50),
    cause: 'The file ends after 10 of 64 patterns.',
  },
  {
    description: 'an oversized file',
    bytes: new Uint8Array(1024 * 1024 + 1),
    cause: 'The file is larger than 1 MB. A TD-3 bank is about 8 KB.',
  },
  {
    description: 'a string length past the end',
    bytes: patchBytes(SAMPLE_SQS, 4, [0xff, 0xff, 0xff, 0xfe]),
    cause: 'The file’s header is damaged.',
  },
  {
    description: 'a duplicate address',
    bytes: patchBytes(SAMPLE_SQS, getRecordOffset(5) + 7, [2]),
    cause: 'Pattern I-A-3 is in the file twice.',
  },
  {
    description: 'an invalid address',
    bytes: patchBytes(SAMPLE_SQS, getRecordOffset(5) + 3, [4]),
    cause: 'Pattern 6 of 64 has an address that the TD-3 does not have.',
  },
  {
    description: 'another instrument’s bank',
    bytes: encodeSqsFile({ ...SAMPLE_CONTENT, productName: 'CRAVE' }),
    cause: 'This file is for the CRAVE.',
  },
  {
    description: 'a zip',
    bytes: encodeMidiArchive(SAMPLE_CONTENT.patterns),
    cause: 'This is a zip archive. Unzip it and pick the files inside.',
  },
  {
    description: 'a MIDI file',
    bytes: encodeMidiFile(SAMPLE_CONTENT.patterns[0]),
    cause: 'This is a MIDI file. Citric imports .sqs, .seq and .syx files.',
  },
];
