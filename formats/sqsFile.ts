import type { BankContent } from '@/domain/bank';
import { formatPatternAddress, PATTERN_COUNT } from '@/domain/pattern';

import { InvalidBankFileError } from './InvalidBankFileError';
import { encodePatternBlock, findBlockFault, PATTERN_BLOCK_LENGTH } from './patternBlock';
import {
  createDataView,
  decodeHeader,
  INTEGER_LENGTH,
  prependHeader,
  type SynthTribeHeader,
} from './synthTribeHeader';

export const SQS_MAGIC = [0x87, 0x43, 0x91, 0x02] as const;

/** Byte offsets within one pattern record. */
const GROUP_OFFSET = 0;
const SLOT_OFFSET = INTEGER_LENGTH;
const BLOCK_LENGTH_OFFSET = 2 * INTEGER_LENGTH;
const BLOCK_OFFSET = 3 * INTEGER_LENGTH;
const RECORD_LENGTH = BLOCK_OFFSET + PATTERN_BLOCK_LENGTH;

const SLOTS_PER_GROUP = 16;

/** Returns the header and 64 valid blocks, keyed by pattern index. */
export function decodeSqsFile(bytes: Uint8Array): {
  header: SynthTribeHeader;
  blocks: Map<number, Uint8Array>;
} {
  const { header, body } = decodeHeader(bytes);
  const view = createDataView(body);
  const blocks = new Map<number, Uint8Array>();

  for (let recordIndex = 0; recordIndex < PATTERN_COUNT; recordIndex++) {
    const offset = recordIndex * RECORD_LENGTH;
    if (offset + RECORD_LENGTH > body.length) {
      throw new InvalidBankFileError(
        `The file ends after ${recordIndex} of ${PATTERN_COUNT} patterns.`,
      );
    }

    const slot = view.getUint32(offset + SLOT_OFFSET);
    const patternIndex = view.getUint32(offset + GROUP_OFFSET) * SLOTS_PER_GROUP + slot;
    if (slot >= SLOTS_PER_GROUP || patternIndex >= PATTERN_COUNT) {
      throw new InvalidBankFileError(
        `Pattern ${recordIndex + 1} of ${PATTERN_COUNT} has an address that the TD-3 does not have.`,
      );
    }
    if (blocks.has(patternIndex)) {
      throw new InvalidBankFileError(
        `Pattern ${formatPatternAddress(patternIndex)} is in the file twice.`,
      );
    }

    const block = body.subarray(offset + BLOCK_OFFSET, offset + RECORD_LENGTH);
    const hasBlockLength = view.getUint32(offset + BLOCK_LENGTH_OFFSET) === PATTERN_BLOCK_LENGTH;
    const fault = hasBlockLength ? findBlockFault(block) : 'its stated length is wrong';
    if (fault !== null) {
      throw new InvalidBankFileError(
        `Pattern ${formatPatternAddress(patternIndex)} is damaged: ${fault}.`,
      );
    }
    blocks.set(patternIndex, block);
  }

  if (body.length > PATTERN_COUNT * RECORD_LENGTH) {
    throw new InvalidBankFileError(`The file has extra data after its ${PATTERN_COUNT} patterns.`);
  }
  return { header, blocks };
}

export function encodeSqsFile(content: BankContent): Uint8Array {
  const body = new Uint8Array(PATTERN_COUNT * RECORD_LENGTH);
  const view = createDataView(body);
  content.patterns.forEach((pattern, patternIndex) => {
    const offset = patternIndex * RECORD_LENGTH;
    view.setUint32(offset + GROUP_OFFSET, Math.floor(patternIndex / SLOTS_PER_GROUP));
    view.setUint32(offset + SLOT_OFFSET, patternIndex % SLOTS_PER_GROUP);
    view.setUint32(offset + BLOCK_LENGTH_OFFSET, PATTERN_BLOCK_LENGTH);
    body.set(encodePatternBlock(pattern), offset + BLOCK_OFFSET);
  });
  return prependHeader(SQS_MAGIC, content, body);
}
