import { getPatternIndex, isClearedPattern, type Pattern } from '@/domain/pattern';
import { decodePatternBlock, encodePatternBlock } from '@/formats/patternBlock';

import { decodeHex } from './decodeHex';
import type { SqlValue } from './SqlDatabase';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export interface PatternRow {
  readonly pattern_index: number;
  readonly block_hex: string;
  readonly is_source_block: number;
  readonly tempo: number;
}

/** The select list of a `PatternRow`. */
export const PATTERN_ROW_COLUMNS = 'pattern_index, hex(block) AS block_hex, is_source_block, tempo';

/** The columns that `encodePatternColumns` fills, in its order. */
export const PATTERN_COLUMNS = 'block, is_source_block, tempo, block_hash, is_cleared';

export function encodePatternColumns(pattern: Pattern): SqlValue[] {
  const block = encodePatternBlock(pattern);
  return [
    block,
    Number(pattern.sourceBlock !== undefined),
    pattern.tempo,
    hashBlock(getPatternIndex(pattern), block),
    Number(isClearedPattern(pattern)),
  ];
}

export function decodePatternRow(row: PatternRow): Pattern {
  const { sourceBlock, ...fields } = decodePatternBlock(
    decodeHex(row.block_hex),
    row.pattern_index,
  );
  const pattern = { ...fields, tempo: row.tempo };
  return row.is_source_block ? { ...pattern, sourceBlock } : pattern;
}

/**
 * Returns the upper 24 bits of FNV-1a over the index and the block, so that the sum of 64 hashes
 * is a 32-bit integer. The values are stored: changing this function needs a migration.
 */
export function hashBlock(patternIndex: number, block: Uint8Array): number {
  let hash = Math.imul(FNV_OFFSET_BASIS ^ patternIndex, FNV_PRIME);
  for (let offset = 0; offset < block.length; offset++) {
    hash = Math.imul(hash ^ block[offset], FNV_PRIME);
  }
  return hash >>> 8;
}
