import { createBank, createClearedBankContent, type Bank } from '@/domain/bank';
import { createClearedPattern, type Pattern } from '@/domain/pattern';

/** Returns an empty user bank with `overrides` applied. */
export function createTestBank(overrides: Partial<Bank> = {}): Bank {
  return { ...createBank('Test bank', 'user', createClearedBankContent()), ...overrides };
}

/** Returns a cleared pattern whose first step has `pitch`. */
export function createTestPattern(patternIndex: number, pitch: number): Pattern {
  const pattern = createClearedPattern(patternIndex);
  return { ...pattern, notes: pattern.notes.with(0, { ...pattern.notes[0], pitch }) };
}

/** Returns an ISO 8601 timestamp in the past. Timestamps increase with `minuteCount`. */
export function createTimestamp(minuteCount: number): string {
  return new Date(Date.UTC(2025, 0, 1, 0, minuteCount)).toISOString();
}
