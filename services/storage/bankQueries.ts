import type { Bank, BankContent, BankMetadata, BankSummary } from '@/domain/bank';
import { getPatternIndex, type Pattern } from '@/domain/pattern';
import { areBlocksEqual, encodePatternBlock } from '@/formats/patternBlock';

import {
  decodePatternRow,
  encodePatternColumns,
  hashBlock,
  PATTERN_COLUMNS,
  PATTERN_ROW_COLUMNS,
  type PatternRow,
} from './patternRow';
import type { SqlDatabase } from './SqlDatabase';

const METADATA_COLUMNS = 'id, name, source, created_at AS createdAt, updated_at AS updatedAt';
const MOST_RECENT_FIRST = 'ORDER BY updated_at DESC, banks.rowid DESC';

export async function selectSummaries(
  database: SqlDatabase,
  offset: number,
  limit: number,
): Promise<BankSummary[]> {
  // CROSS JOIN fixes the join order, so that the scan follows banks_by_update and stops at limit.
  const rows = await database.getAllAsync<BankMetadata & PatternRow>(
    `SELECT ${METADATA_COLUMNS}, ${PATTERN_ROW_COLUMNS}
     FROM banks CROSS JOIN patterns ON bank_id = id AND pattern_index = preview_index
     ${MOST_RECENT_FIRST} LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return rows.map((row) => {
    const { id, name, source, createdAt, updatedAt } = row;
    return { id, name, source, createdAt, updatedAt, previewPattern: decodePatternRow(row) };
  });
}

export async function selectBank(database: SqlDatabase, bankId: string): Promise<Bank | null> {
  const header = await database.getFirstAsync<Omit<Bank, 'patterns'>>(
    `SELECT ${METADATA_COLUMNS}, product_name AS productName, firmware_version AS firmwareVersion
     FROM banks WHERE id = ?`,
    [bankId],
  );
  if (header === null) return null;

  const rows = await database.getAllAsync<PatternRow>(
    `SELECT ${PATTERN_ROW_COLUMNS} FROM patterns WHERE bank_id = ? ORDER BY pattern_index`,
    [bankId],
  );
  return { ...header, patterns: rows.map(decodePatternRow) };
}

export async function selectBankWithContent(
  database: SqlDatabase,
  content: BankContent,
): Promise<Bank | null> {
  const blocks = content.patterns.map((pattern) => encodePatternBlock(pattern));
  const contentHash = blocks.reduce((sum, block, index) => sum + hashBlock(index, block), 0);
  const hasBlock = (pattern: Pattern, index: number): boolean =>
    areBlocksEqual(encodePatternBlock(pattern), blocks[index]);

  // Only a hash collision leads to a second iteration.
  for (let offset = 0; ; offset++) {
    const candidate = await database.getFirstAsync<{ id: string }>(
      `SELECT id FROM banks WHERE content_hash = ? AND product_name = ? AND firmware_version = ?
       ${MOST_RECENT_FIRST} LIMIT 1 OFFSET ?`,
      [contentHash, content.productName, content.firmwareVersion, offset],
    );
    if (candidate === null) return null;
    const bank = await selectBank(database, candidate.id);
    if (bank?.patterns.every(hasBlock)) return bank;
  }
}

export async function hasBackupBlock(
  database: SqlDatabase,
  patternIndex: number,
  block: Uint8Array,
): Promise<boolean> {
  const row = await database.getFirstAsync(
    `SELECT 1 FROM patterns
     WHERE is_backup = 1 AND block_hash = ? AND pattern_index = ? AND block = ? LIMIT 1`,
    [hashBlock(patternIndex, block), patternIndex, new Uint8Array(block)],
  );
  return row !== null;
}

export async function upsertBank(database: SqlDatabase, bank: Bank): Promise<void> {
  // REPLACE would delete the row first, and the cascade would remove its send record.
  await database.runAsync(
    `INSERT INTO banks (id, name, source, created_at, updated_at, product_name, firmware_version)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7)
     ON CONFLICT (id) DO UPDATE SET
       (name, source, created_at, updated_at, product_name, firmware_version) =
       (?2, ?3, ?4, ?5, ?6, ?7)`,
    [
      bank.id,
      bank.name,
      bank.source,
      bank.createdAt,
      bank.updatedAt,
      bank.productName,
      bank.firmwareVersion,
    ],
  );

  const isBackup = Number(bank.source === 'device');
  const rows = bank.patterns.map((pattern, index) => [
    bank.id,
    index,
    isBackup,
    ...encodePatternColumns(pattern),
  ]);
  const placeholders = `(${rows[0].map(() => '?').join(', ')})`;
  await database.runAsync(
    `REPLACE INTO patterns (bank_id, pattern_index, is_backup, ${PATTERN_COLUMNS})
     VALUES ${rows.map(() => placeholders).join(', ')}`,
    rows.flat(),
  );
  await updateDerivedColumns(database, bank.id, bank.updatedAt);
}

export async function updatePattern(
  database: SqlDatabase,
  bankId: string,
  pattern: Pattern,
  updatedAt: string,
): Promise<void> {
  const patternIndex = getPatternIndex(pattern);
  const { changes } = await database.runAsync(
    `UPDATE patterns SET (${PATTERN_COLUMNS}) = (?, ?, ?, ?, ?)
     WHERE bank_id = ? AND pattern_index = ?`,
    [...encodePatternColumns(pattern), bankId, patternIndex],
  );
  if (changes === 0) throw new Error(`No stored pattern ${patternIndex} for bankId ${bankId}`);
  await updateDerivedColumns(database, bankId, updatedAt);
}

/** A backup keeps its `updated_at`: only its tempos can change, and they are not device content. */
async function updateDerivedColumns(
  database: SqlDatabase,
  bankId: string,
  updatedAt: string,
): Promise<void> {
  await database.runAsync(
    `UPDATE banks SET
       updated_at = CASE source WHEN 'device' THEN updated_at ELSE ?2 END,
       content_hash = (SELECT sum(block_hash) FROM patterns WHERE bank_id = ?1),
       preview_index = (
         SELECT coalesce(min(pattern_index), 0) FROM patterns WHERE bank_id = ?1 AND NOT is_cleared
       )
     WHERE id = ?1`,
    [bankId, updatedAt],
  );
}
