import * as v from 'valibot';

import type { Bank, BankMetadata, BankSummary } from '@/domain/bank';
import { getPatternIndex, PATTERN_COUNT, type Pattern } from '@/domain/pattern';
import { MAX_TEMPO, MIN_TEMPO } from '@/domain/tempo';
import { encodePatternBlock, PATTERN_BLOCK_LENGTH } from '@/formats/patternBlock';
import { decodePatternRow } from '@/services/storage/patternRow';

// The JSON form of a bank. Hosts keep it in their projects, so a change needs a new version.
// test/plugin/savedFormats.test.ts pins it, including the part that `decodePatternRow` reads.

export const PatternIndexSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(PATTERN_COUNT - 1),
);

const PatternRecordSchema = v.object({
  /** The device's pattern block in hexadecimal. */
  block: v.pipe(v.string(), v.regex(/^[0-9A-F]*$/), v.length(PATTERN_BLOCK_LENGTH * 2)),
  isSourceBlock: v.boolean(),
  tempo: v.pipe(v.number(), v.integer(), v.minValue(MIN_TEMPO), v.maxValue(MAX_TEMPO)),
});

const METADATA_ENTRIES = {
  // The id becomes a file name.
  id: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
  name: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
  source: v.picklist(['user', 'device', 'import']),
};

export const BankRecordSchema = v.object({
  ...METADATA_ENTRIES,
  productName: v.string(),
  firmwareVersion: v.string(),
  patterns: v.pipe(v.array(PatternRecordSchema), v.length(PATTERN_COUNT)),
});

export const SummaryRecordSchema = v.object({
  ...METADATA_ENTRIES,
  previewIndex: PatternIndexSchema,
  previewPattern: PatternRecordSchema,
});

type PatternRecord = v.InferOutput<typeof PatternRecordSchema>;
export type BankRecord = v.InferOutput<typeof BankRecordSchema>;
export type SummaryRecord = v.InferOutput<typeof SummaryRecordSchema>;

/** Patterns are immutable, so saving a bank after an edit encodes only the edited one. */
const patternRecordCache = new WeakMap<Pattern, PatternRecord>();

function encodePattern(pattern: Pattern): PatternRecord {
  const record = patternRecordCache.get(pattern) ?? {
    block: Array.from(encodePatternBlock(pattern), (byte) => byte.toString(16).padStart(2, '0'))
      .join('')
      .toUpperCase(),
    isSourceBlock: pattern.sourceBlock !== undefined,
    tempo: pattern.tempo,
  };
  patternRecordCache.set(pattern, record);
  return record;
}

function decodePattern(record: PatternRecord, patternIndex: number): Pattern {
  const pattern = decodePatternRow({
    pattern_index: patternIndex,
    block_hex: record.block,
    is_source_block: Number(record.isSourceBlock),
    tempo: record.tempo,
  });
  patternRecordCache.set(pattern, record);
  return pattern;
}

function getMetadata(bank: BankMetadata): BankMetadata {
  const { id, name, createdAt, updatedAt, source } = bank;
  return { id, name, createdAt, updatedAt, source };
}

export function encodeBank(bank: Bank): BankRecord {
  return { ...bank, patterns: bank.patterns.map(encodePattern) };
}

/** Throws if a block is not a valid pattern. */
export function decodeBank(record: BankRecord): Bank {
  return { ...record, patterns: record.patterns.map(decodePattern) };
}

export function encodeSummary(summary: BankSummary): SummaryRecord {
  return {
    ...getMetadata(summary),
    previewIndex: getPatternIndex(summary.previewPattern),
    previewPattern: encodePattern(summary.previewPattern),
  };
}

export function decodeSummary(record: SummaryRecord): BankSummary {
  return {
    ...getMetadata(record),
    previewPattern: decodePattern(record.previewPattern, record.previewIndex),
  };
}
