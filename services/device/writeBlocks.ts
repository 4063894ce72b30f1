import { areBlocksEqual } from '@/formats/patternBlock';

import { commitSafetyBackup, readAllBlocks } from './backup';
import { DeviceError } from './errors';
import type { Transfer } from './Transfer';

export interface BlockWrite {
  readonly patternIndex: number;
  readonly block: Uint8Array;
}

/** Returns, in ascending order, the writes that turn `currentBlocks` into `targetBlocks`. */
export function getRequiredWrites(
  currentBlocks: readonly Uint8Array[],
  targetBlocks: readonly Uint8Array[],
): BlockWrite[] {
  return targetBlocks
    .map((block, patternIndex) => ({ patternIndex, block }))
    .filter(({ patternIndex, block }) => !areBlocksEqual(block, currentBlocks[patternIndex]));
}

/**
 * The only path that writes to the device. Each slot is read first, skipped if it matches, and
 * overwritten only when its bytes are saved on the phone. `beforeFirstWrite` runs at most once.
 */
export async function writeBlocksSafely(
  transfer: Transfer,
  writes: readonly BlockWrite[],
  beforeFirstWrite?: () => Promise<void>,
): Promise<void> {
  const { session, writeLog } = transfer;
  writeLog.totalCount = writes.length;

  for (const write of writes) {
    transfer.beginStep({
      phase: 'writing',
      completedCount: writeLog.sentCount,
      totalCount: writes.length,
    });
    const currentBlock = await session.client.readBlock(write.patternIndex);
    if (!areBlocksEqual(currentBlock, write.block)) {
      await ensureBlockIsSaved(transfer, write.patternIndex, currentBlock);
      transfer.throwIfCancelled();
      if (!writeLog.hasStarted) await beforeFirstWrite?.();
      await writeAndVerifyBlock(transfer, write);
    }
    writeLog.sentCount++;
  }
}

async function ensureBlockIsSaved(
  transfer: Transfer,
  patternIndex: number,
  currentBlock: Uint8Array,
): Promise<void> {
  const writtenBlock = transfer.session.writtenBlocks.get(patternIndex);
  if (writtenBlock && areBlocksEqual(writtenBlock, currentBlock)) return;
  if (await transfer.storage.bankRepository.isBlockBackedUp(patternIndex, currentBlock)) return;

  const blocks = await readAllBlocks(transfer);
  // Without a checksum, only two equal reads show that the backup holds the slot's real bytes.
  if (!areBlocksEqual(blocks[patternIndex], currentBlock)) {
    throw new DeviceError('invalidReply', `Two reads of patternIndex ${patternIndex} differ`);
  }
  await commitSafetyBackup(transfer, blocks);
}

async function writeAndVerifyBlock(
  { session, writeLog }: Transfer,
  { patternIndex, block }: BlockWrite,
): Promise<void> {
  writeLog.hasStarted = true;
  writeLog.unverifiedIndex = patternIndex;
  session.writtenBlocks.set(patternIndex, block);
  await session.client.writeBlock(patternIndex, block);
  if (!areBlocksEqual(await session.client.readBlock(patternIndex), block)) {
    throw new DeviceError('readBackMismatch', `Read-back of patternIndex ${patternIndex} differs`);
  }
  writeLog.unverifiedIndex = null;
}
