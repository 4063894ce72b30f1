import { formatPatternAddress } from '@/domain/pattern';

import { InvalidBankFileError } from './InvalidBankFileError';
import { areBlocksEqual, findBlockFault, PATTERN_BLOCK_LENGTH } from './patternBlock';
import { decodePatternMessage, decodeReply, PATTERN_MESSAGE_LENGTH, SYSEX_START } from './sysex';
import { MAX_SYSEX_LENGTH, SysexParser } from './sysexParser';

/** The block is followed only by `F7`. */
const BLOCK_OFFSET = PATTERN_MESSAGE_LENGTH - PATTERN_BLOCK_LENGTH - 1;

/** A .syx file has no magic number, and a recording can start with clock or note messages. */
export function isSyxFile(bytes: Uint8Array): boolean {
  return (
    bytes[0] === SYSEX_START ||
    new SysexParser().parseChunk(bytes).some((message) => decodePatternMessage(message) !== null)
  );
}

/** Returns at least one valid block, keyed by pattern index. Other MIDI messages are skipped. */
export function decodeSyxFile(bytes: Uint8Array): Map<number, Uint8Array> {
  const blocks = new Map<number, Uint8Array>();

  let startOffset = bytes.indexOf(SYSEX_START);
  for (let messageNumber = 1; startOffset !== -1; messageNumber++) {
    const nextOffset = bytes.indexOf(SYSEX_START, startOffset + 1);
    const segment = bytes.subarray(startOffset, nextOffset === -1 ? undefined : nextOffset);
    startOffset = nextOffset;

    // The parser silently drops an unfinished message. Parsing each segment alone reveals it.
    const [message] = new SysexParser().parseChunk(segment);
    if (message) {
      addPatternBlock(blocks, message, messageNumber);
    } else if (segment.length <= MAX_SYSEX_LENGTH) {
      throw new InvalidBankFileError(`SysEx message ${messageNumber} is cut short.`);
    }
  }

  if (blocks.size === 0) throw new InvalidBankFileError('This SysEx file has no TD-3 pattern.');
  return blocks;
}

function addPatternBlock(
  blocks: Map<number, Uint8Array>,
  message: Uint8Array,
  messageNumber: number,
): void {
  const reply = decodeReply(message);
  if (reply?.type === 'malformed') {
    const fault =
      findBlockFault(message.subarray(BLOCK_OFFSET, -1)) ??
      'it has an address that the TD-3 does not have';
    throw new InvalidBankFileError(`SysEx message ${messageNumber} is damaged: ${fault}.`);
  }
  if (reply?.type !== 'pattern') return;

  const earlierBlock = blocks.get(reply.patternIndex);
  if (earlierBlock && !areBlocksEqual(earlierBlock, reply.block)) {
    throw new InvalidBankFileError(
      `The file has two different versions of pattern ${formatPatternAddress(reply.patternIndex)}.`,
    );
  }
  blocks.set(reply.patternIndex, reply.block);
}
