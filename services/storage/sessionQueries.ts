import { PATTERN_BLOCK_LENGTH } from '@/formats/patternBlock';
import type { EditorSelection, SendRecord } from '@/services/BankRepository';

import { decodeHex } from './decodeHex';
import type { SqlDatabase } from './SqlDatabase';

interface SendRecordRow {
  readonly backup_bank_id: string;
  readonly bank_name: string;
  readonly target_blocks_hex: string;
}

export function selectSelection(database: SqlDatabase): Promise<EditorSelection | null> {
  return database.getFirstAsync(
    'SELECT bank_id AS bankId, pattern_index AS patternIndex FROM selection',
    [],
  );
}

export async function replaceSelection(
  database: SqlDatabase,
  { bankId, patternIndex }: EditorSelection,
): Promise<void> {
  await database.runAsync('REPLACE INTO selection (id, bank_id, pattern_index) VALUES (1, ?, ?)', [
    bankId,
    patternIndex,
  ]);
}

export async function selectSendRecord(database: SqlDatabase): Promise<SendRecord | null> {
  const row = await database.getFirstAsync<SendRecordRow>(
    'SELECT backup_bank_id, bank_name, hex(target_blocks) AS target_blocks_hex FROM send_record',
    [],
  );
  if (row === null) return null;

  const bytes = decodeHex(row.target_blocks_hex);
  const blockCount = bytes.length / PATTERN_BLOCK_LENGTH;
  const targetBlocks = Array.from({ length: blockCount }, (_, index) =>
    bytes.slice(index * PATTERN_BLOCK_LENGTH, (index + 1) * PATTERN_BLOCK_LENGTH),
  );
  return { backupBankId: row.backup_bank_id, bankName: row.bank_name, targetBlocks };
}

export async function replaceSendRecord(
  database: SqlDatabase,
  record: SendRecord | null,
): Promise<void> {
  if (record === null) {
    await database.runAsync('DELETE FROM send_record', []);
    return;
  }

  const targetBlocks = new Uint8Array(record.targetBlocks.length * PATTERN_BLOCK_LENGTH);
  record.targetBlocks.forEach((block, index) => {
    targetBlocks.set(block, index * PATTERN_BLOCK_LENGTH);
  });
  await database.runAsync(
    'REPLACE INTO send_record (id, backup_bank_id, bank_name, target_blocks) VALUES (1, ?, ?, ?)',
    [record.backupBankId, record.bankName, targetBlocks],
  );
}
