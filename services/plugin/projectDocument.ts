import * as v from 'valibot';

import { createBank, createClearedBankContent, type Bank } from '@/domain/bank';

import { BankRecordSchema, decodeBank, encodeBank, PatternIndexSchema } from './bankRecord';
import { SettingItemsSchema, type SettingItems } from './SharedFiles';

const DOCUMENT_VERSION = 1;

/** What one plugin instance keeps in the host's project, beside the step table that it plays. */
export interface ProjectDocument {
  readonly bank: Bank;
  readonly patternIndex: number;
  /** These take precedence over the app's settings. */
  readonly settings: SettingItems;
}

const DocumentSchema = v.object({
  version: v.literal(DOCUMENT_VERSION),
  bank: BankRecordSchema,
  patternIndex: PatternIndexSchema,
  settings: SettingItemsSchema,
});

export function createProjectDocument(): ProjectDocument {
  const bank = createBank('Plugin bank', 'user', createClearedBankContent());
  return { bank, patternIndex: 0, settings: {} };
}

export function encodeProjectDocument(document: ProjectDocument): string {
  return JSON.stringify({
    version: DOCUMENT_VERSION,
    ...document,
    bank: encodeBank(document.bank),
  });
}

/** Returns null if `text` is damaged or has another version. */
export function decodeProjectDocument(text: string): ProjectDocument | null {
  try {
    const { bank, patternIndex, settings } = v.parse(DocumentSchema, JSON.parse(text));
    return { bank: decodeBank(bank), patternIndex, settings };
  } catch {
    return null;
  }
}
