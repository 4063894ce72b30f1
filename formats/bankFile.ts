import { type BankContent, DEFAULT_FIRMWARE_VERSION, DEFAULT_PRODUCT_NAME } from '@/domain/bank';
import { createClearedPattern, formatPatternAddress, PATTERN_COUNT } from '@/domain/pattern';

import { InvalidBankFileError } from './InvalidBankFileError';
import { areBlocksEqual, decodePatternBlock } from './patternBlock';
import { decodeSeqFile, SEQ_MAGIC } from './seqFile';
import { decodeSqsFile, SQS_MAGIC } from './sqsFile';
import type { SynthTribeHeader } from './synthTribeHeader';
import { decodeSyxFile, isSyxFile } from './syxFile';

export { encodeSqsFile } from './sqsFile';

export const MAX_FILE_BYTE_COUNT = 1024 * 1024;

/** The validated blocks of one file. */
export type PatternFile =
  | { format: 'sqs'; header: SynthTribeHeader; blocks: Map<number, Uint8Array> }
  | { format: 'syx'; header: null; blocks: Map<number, Uint8Array> }
  | { format: 'seq'; header: SynthTribeHeader; block: Uint8Array };

export interface MergedBank {
  readonly content: BankContent;
  /** The number of slots that the files filled. The other slots hold cleared patterns. */
  readonly patternCount: number;
}

const DEFAULT_HEADER: SynthTribeHeader = {
  productName: DEFAULT_PRODUCT_NAME,
  firmwareVersion: DEFAULT_FIRMWARE_VERSION,
};

/** Files that users pick by mistake, by their leading characters. */
const UNSUPPORTED_FORMATS = [
  { signature: 'PK', cause: 'This is a zip archive. Unzip it and pick the files inside.' },
  { signature: 'MThd', cause: 'This is a MIDI file. Citric imports .sqs, .seq and .syx files.' },
  { signature: 'F0 ', cause: 'This is SysEx written as text. Save it as a binary .syx file.' },
];

/** Decodes a .sqs, .seq or .syx file. Throws an `InvalidBankFileError` that names the cause. */
export function decodeBankFile(bytes: Uint8Array): BankContent {
  return mergePatternFiles([decodePatternFile(bytes)]).content;
}

/** Throws an `InvalidBankFileError` if `byteCount` exceeds the limit. */
export function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new InvalidBankFileError('The file is larger than 1 MB. A TD-3 bank is about 8 KB.');
  }
}

/** Detects the format by content. Throws an `InvalidBankFileError` that names the cause. */
export function decodePatternFile(bytes: Uint8Array): PatternFile {
  if (bytes.length === 0) throw new InvalidBankFileError('The file is empty.');
  checkFileSize(bytes.length);

  if (startsWith(bytes, SQS_MAGIC)) return { format: 'sqs', ...decodeSqsFile(bytes) };
  if (startsWith(bytes, SEQ_MAGIC)) return { format: 'seq', ...decodeSeqFile(bytes) };

  // Checked before SysEx, because an uncompressed zip can contain pattern messages.
  const leadingText = String.fromCharCode(...bytes.subarray(0, 4));
  const unsupported = UNSUPPORTED_FORMATS.find(({ signature }) =>
    leadingText.startsWith(signature),
  );
  if (unsupported) throw new InvalidBankFileError(unsupported.cause);

  if (isSyxFile(bytes)) return { format: 'syx', header: null, blocks: decodeSyxFile(bytes) };
  throw new InvalidBankFileError('This is not a .sqs, .seq or .syx file.');
}

/**
 * Combines `files` into one bank: .sqs and .syx files fill their own addresses, then .seq files
 * fill the free slots in order. Throws an `InvalidBankFileError` instead of dropping a pattern.
 */
export function mergePatternFiles(files: readonly PatternFile[]): MergedBank {
  if (files.length > 1 && files.some((file) => file.format === 'sqs')) {
    throw new InvalidBankFileError('A .sqs file is a whole bank. Import it on its own.');
  }

  const blocks = mergeAddressedBlocks(files);
  const seqBlocks = files.flatMap((file) => (file.format === 'seq' ? [file.block] : []));
  const patternCount = blocks.size + seqBlocks.length;
  if (patternCount > PATTERN_COUNT) {
    throw new InvalidBankFileError(
      `These files have ${patternCount} patterns. A bank holds ${PATTERN_COUNT}.`,
    );
  }

  const patterns = Array.from({ length: PATTERN_COUNT }, (_, patternIndex) => {
    const block = blocks.get(patternIndex) ?? seqBlocks.shift();
    return block ? decodePatternBlock(block, patternIndex) : createClearedPattern(patternIndex);
  });
  const header = files.find((file) => file.header !== null)?.header ?? DEFAULT_HEADER;
  return { content: { ...header, patterns }, patternCount };
}

function mergeAddressedBlocks(files: readonly PatternFile[]): Map<number, Uint8Array> {
  const blocks = new Map<number, Uint8Array>();
  for (const file of files) {
    if (file.format === 'seq') continue;
    file.blocks.forEach((block, patternIndex) => {
      const earlierBlock = blocks.get(patternIndex);
      if (earlierBlock && !areBlocksEqual(earlierBlock, block)) {
        throw new InvalidBankFileError(
          `Two of these files have different versions of pattern ${formatPatternAddress(patternIndex)}. Import them one at a time.`,
        );
      }
      blocks.set(patternIndex, block);
    });
  }
  return blocks;
}

function startsWith(bytes: Uint8Array, magic: readonly number[]): boolean {
  return magic.every((byte, index) => bytes[index] === byte);
}
