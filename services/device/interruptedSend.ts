import { areBlocksEqual, encodePatternBlock } from '@/formats/patternBlock';

import type { BankRepository } from '../BankRepository';
import { readAllBlocks } from './backup';
import { DeviceChangedError } from './errors';
import type { Transfer } from './Transfer';
import { getRequiredWrites, writeBlocksSafely } from './writeBlocks';

export interface InterruptedSend {
  readonly bankName: string;
  readonly backupName: string;
  readonly originalBlocks: readonly Uint8Array[];
  readonly targetBlocks: readonly Uint8Array[];
}

/** Returns null if no send is unfinished, or if its safety backup was deleted. */
export async function loadInterruptedSend(
  bankRepository: BankRepository,
): Promise<InterruptedSend | null> {
  const record = await bankRepository.getSendRecord();
  const backup = record && (await bankRepository.getBank(record.backupBankId));
  if (!record || !backup) return null;
  return {
    bankName: record.bankName,
    backupName: backup.name,
    originalBlocks: backup.patterns.map(encodePatternBlock),
    targetBlocks: record.targetBlocks,
  };
}

/**
 * True if every slot but the interrupted one equals its original or its target.
 *
 * Send and Resume write in ascending order and Restore in descending order. The interrupted slot
 * is therefore one that the send changes, with only targets before it and only originals after it.
 */
export function canRecoverSend(
  { originalBlocks, targetBlocks }: InterruptedSend,
  currentBlocks: readonly Uint8Array[],
): boolean {
  const isOriginal = currentBlocks.map((block, index) =>
    areBlocksEqual(block, originalBlocks[index]),
  );
  const isTarget = currentBlocks.map((block, index) => areBlocksEqual(block, targetBlocks[index]));
  const unknownIndex = currentBlocks.findIndex(
    (_, index) => !isOriginal[index] && !isTarget[index],
  );
  return (
    unknownIndex === -1 ||
    (!areBlocksEqual(originalBlocks[unknownIndex], targetBlocks[unknownIndex]) &&
      isTarget.slice(0, unknownIndex).every(Boolean) &&
      isOriginal.slice(unknownIndex + 1).every(Boolean))
  );
}

export type RecoveryKind = 'resume' | 'restore';

/** The send record stays until the end, so an interrupted recovery offers both choices again. */
export async function recoverSend(
  transfer: Transfer,
  send: InterruptedSend,
  kind: RecoveryKind,
): Promise<void> {
  const currentBlocks = await readAllBlocks(transfer);
  if (!canRecoverSend(send, currentBlocks)) {
    throw new DeviceChangedError('A slot equals neither its original nor its target block');
  }
  const writes =
    kind === 'resume'
      ? getRequiredWrites(currentBlocks, send.targetBlocks)
      : getRequiredWrites(currentBlocks, send.originalBlocks).reverse();
  await writeBlocksSafely(transfer, writes);
  await transfer.storage.bankRepository.saveSendRecord(null);
}
