import { nanoid } from 'nanoid/non-secure';

import { createClearedPattern, isUnusedPattern, PATTERN_COUNT, type Pattern } from './pattern';

const MAX_BANK_NAME_LENGTH = 40;

/** The header of a SynthTribe file, used when neither a file nor a device supplies one. */
export const DEFAULT_PRODUCT_NAME = 'TD-3';
export const DEFAULT_FIRMWARE_VERSION = '1.3.7';

/** What a bank file or the device holds. */
export interface BankContent {
  readonly productName: string;
  readonly firmwareVersion: string;
  /** 64 patterns, ordered by pattern index. */
  readonly patterns: readonly Pattern[];
}

/** A bank with source `device` is a backup: its patterns never change, except for tempo. */
export type BankSource = 'user' | 'device' | 'import';

export interface BankMetadata {
  readonly id: string;
  readonly name: string;
  /** ISO 8601 */
  readonly createdAt: string;
  /** ISO 8601 */
  readonly updatedAt: string;
  readonly source: BankSource;
}

export interface Bank extends BankMetadata, BankContent {}

/** One row of the saved bank list. */
export interface BankSummary extends BankMetadata {
  /** The pattern drawn as the bank's thumbnail. */
  readonly previewPattern: Pattern;
}

export function createClearedBankContent(): BankContent {
  return {
    productName: DEFAULT_PRODUCT_NAME,
    firmwareVersion: DEFAULT_FIRMWARE_VERSION,
    patterns: Array.from({ length: PATTERN_COUNT }, (_, index) => createClearedPattern(index)),
  };
}

/** Returns the index of the first pattern that holds a line, or 0 if none does. */
export function findFirstUsedIndex({ patterns }: BankContent): number {
  return Math.max(
    patterns.findIndex((pattern) => !isUnusedPattern(pattern)),
    0,
  );
}

/** Returns a bank with a new id. `name` is truncated to the length limit. */
export function createBank(name: string, source: BankSource, content: BankContent): Bank {
  const timestamp = new Date().toISOString();
  return {
    id: nanoid(),
    name: truncateBankName(name),
    createdAt: timestamp,
    updatedAt: timestamp,
    source,
    productName: content.productName,
    firmwareVersion: content.firmwareVersion,
    patterns: content.patterns,
  };
}

/** Returns an editable copy of `bank` under a new id. */
export function copyBank(bank: Bank): Bank {
  const suffix = ' copy';
  const baseName = truncateBankName(bank.name, MAX_BANK_NAME_LENGTH - suffix.length);
  return createBank(baseName + suffix, 'user', bank);
}

/** Counts code points, so that truncation never splits a surrogate pair. */
function truncateBankName(name: string, maxLength = MAX_BANK_NAME_LENGTH): string {
  return Array.from(name.trim()).slice(0, maxLength).join('').trimEnd();
}

/** Returns the message to show beside the name field, or null if `name` is valid. */
export function validateBankName(name: string): string | null {
  const length = Array.from(name.trim()).length;
  if (length === 0) return 'Enter a name.';
  if (length > MAX_BANK_NAME_LENGTH) {
    return `Use at most ${MAX_BANK_NAME_LENGTH} characters. This name has ${length}.`;
  }
  return null;
}
