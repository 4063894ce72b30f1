import type { Bank } from '@/domain/bank';
import { isUnusedPattern } from '@/domain/pattern';
import { encodePatternBlock } from '@/formats/patternBlock';

import { commitSafetyBackup, readAllBlocks } from './backup';
import type { DeviceSession } from './DeviceSession';
import type { InterruptedSend } from './interruptedSend';
import type { Transfer } from './Transfer';
import { getRequiredWrites, writeBlocksSafely, type BlockWrite } from './writeBlocks';

/** What the confirmation shows, and what is sent if the user accepts it. */
export interface BankSendPlan {
  /** The plan runs on this session only, never on a unit that was plugged in later. */
  readonly session: DeviceSession;
  readonly bankName: string;
  readonly originalBlocks: readonly Uint8Array[];
  readonly writes: readonly BlockWrite[];
  /** The pattern indexes in `writes` whose new pattern holds no line. */
  readonly clearedIndexes: readonly number[];
}

/** Reads the device once. The result serves the confirmation and the safety backup. */
export async function planBankSend(transfer: Transfer, bank: Bank): Promise<BankSendPlan> {
  const originalBlocks = await readAllBlocks(transfer);
  const writes = getRequiredWrites(originalBlocks, bank.patterns.map(encodePatternBlock));
  return {
    session: transfer.session,
    bankName: bank.name,
    originalBlocks,
    writes,
    clearedIndexes: writes
      .map(({ patternIndex }) => patternIndex)
      .filter((patternIndex) => isUnusedPattern(bank.patterns[patternIndex])),
  };
}

/** Returns a plan that leaves the device's pattern wherever the bank has a cleared one. */
export function omitClearedPatterns(plan: BankSendPlan): BankSendPlan {
  return {
    ...plan,
    writes: plan.writes.filter(({ patternIndex }) => !plan.clearedIndexes.includes(patternIndex)),
    clearedIndexes: [],
  };
}

/**
 * Commits the safety backup and the send record, then writes. Returns the backup.
 * `onRecordChange` is called once the record is committed, and with null once it is removed.
 */
export async function executeBankSend(
  transfer: Transfer,
  plan: BankSendPlan,
  onRecordChange: (send: InterruptedSend | null) => void,
): Promise<Bank> {
  const { bankName, originalBlocks } = plan;
  const { bankRepository } = transfer.storage;
  const backup = await commitSafetyBackup(transfer, originalBlocks);
  const targetBlocks = [...originalBlocks];
  for (const { patternIndex, block } of plan.writes) targetBlocks[patternIndex] = block;

  await writeBlocksSafely(transfer, plan.writes, async () => {
    await bankRepository.saveSendRecord({ backupBankId: backup.id, bankName, targetBlocks });
    onRecordChange({ bankName, backupName: backup.name, originalBlocks, targetBlocks });
  });
  await bankRepository.saveSendRecord(null);
  onRecordChange(null);
  return backup;
}
