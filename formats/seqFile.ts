import type { Pattern } from '@/domain/pattern';

import { InvalidBankFileError } from './InvalidBankFileError';
import { encodePatternBlock, findBlockFault, PATTERN_BLOCK_LENGTH } from './patternBlock';
import {
  createDataView,
  decodeHeader,
  INTEGER_LENGTH,
  prependHeader,
  type SynthTribeHeader,
} from './synthTribeHeader';

export const SEQ_MAGIC = [0x23, 0x98, 0x54, 0x76] as const;

/** The body is the block's length, then the block. */
const BODY_LENGTH = INTEGER_LENGTH + PATTERN_BLOCK_LENGTH;

/** Returns the header and the valid block. A .seq file stores no address. */
export function decodeSeqFile(bytes: Uint8Array): { header: SynthTribeHeader; block: Uint8Array } {
  const { header, body } = decodeHeader(bytes);
  if (body.length < BODY_LENGTH) {
    throw new InvalidBankFileError('The file ends inside its pattern.');
  }
  if (body.length > BODY_LENGTH) {
    throw new InvalidBankFileError('The file has extra data after its pattern.');
  }

  const block = body.subarray(INTEGER_LENGTH);
  const hasBlockLength = createDataView(body).getUint32(0) === PATTERN_BLOCK_LENGTH;
  const fault = hasBlockLength ? findBlockFault(block) : 'its stated length is wrong';
  if (fault !== null) throw new InvalidBankFileError(`The pattern is damaged: ${fault}.`);
  return { header, block };
}

export function encodeSeqFile(header: SynthTribeHeader, pattern: Pattern): Uint8Array {
  const body = new Uint8Array(BODY_LENGTH);
  createDataView(body).setUint32(0, PATTERN_BLOCK_LENGTH);
  body.set(encodePatternBlock(pattern), INTEGER_LENGTH);
  return prependHeader(SEQ_MAGIC, header, body);
}
