import { format } from 'date-fns/format';

import type { Bank, BankContent } from '@/domain/bank';
import { PATTERN_COUNT } from '@/domain/pattern';
import { decodePatternBlock } from '@/formats/patternBlock';

import type { DeviceIdentity } from './identifyDevice';
import type { Transfer } from './Transfer';

const SAVING_STEP = {
  phase: 'saving',
  completedCount: PATTERN_COUNT,
  totalCount: PATTERN_COUNT,
} as const;

/** Returns for example "Backup 10 Jan 21:40". The time tells one day's backups apart. */
export function createDatedBankName(prefix: string): string {
  return `${prefix} ${format(new Date(), 'd MMM HH:mm')}`;
}

export async function readAllBlocks(transfer: Transfer): Promise<Uint8Array[]> {
  const blocks: Uint8Array[] = [];
  for (let patternIndex = 0; patternIndex < PATTERN_COUNT; patternIndex++) {
    transfer.beginStep({
      phase: 'reading',
      completedCount: patternIndex,
      totalCount: PATTERN_COUNT,
    });
    blocks.push(await transfer.session.client.readBlock(patternIndex));
  }
  transfer.throwIfCancelled();
  return blocks;
}

export async function readBankContent(transfer: Transfer): Promise<BankContent> {
  return createBankContent(transfer.session.identity, await readAllBlocks(transfer));
}

/** Saves all 64 patterns as one bank, or nothing. */
export async function backUpDevice(transfer: Transfer, name: string): Promise<Bank> {
  const content = await readBankContent(transfer);
  transfer.beginStep(SAVING_STEP);
  return transfer.storage.saveBackup(name, content);
}

/** Returns a committed backup that holds `blocks`. An identical existing backup is reused. */
export async function commitSafetyBackup(
  transfer: Transfer,
  blocks: readonly Uint8Array[],
): Promise<Bank> {
  transfer.beginStep(SAVING_STEP);
  const { session, storage } = transfer;
  const content = createBankContent(session.identity, blocks);
  const existingBank = await storage.bankRepository.findBankWithContent(content);
  if (existingBank?.source === 'device') return existingBank;

  transfer.safetyBackup = await storage.saveBackup(createDatedBankName('Before send'), content);
  return transfer.safetyBackup;
}

function createBankContent(identity: DeviceIdentity, blocks: readonly Uint8Array[]): BankContent {
  return {
    productName: identity.model,
    firmwareVersion: identity.firmwareVersion,
    patterns: blocks.map((block, patternIndex) => decodePatternBlock(block, patternIndex)),
  };
}
