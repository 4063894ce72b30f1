import type { Bank, BankSummary } from '@/domain/bank';
import { isClearedPattern } from '@/domain/pattern';

/** The thumbnail is the first pattern that is not cleared, as in the `preview_index` column. */
export function summarizeBank(bank: Bank): BankSummary {
  const { id, name, source, createdAt, updatedAt, patterns } = bank;
  const previewPattern = patterns.find((pattern) => !isClearedPattern(pattern)) ?? patterns[0];
  return { id, name, source, createdAt, updatedAt, previewPattern };
}

/** Returns both lists as one, most recently updated first. For a shared id, `preferred` wins. */
export function mergeSummaries(
  preferred: readonly BankSummary[],
  others: readonly BankSummary[],
): BankSummary[] {
  const preferredIds = new Set(preferred.map(({ id }) => id));
  return [...preferred, ...others.filter(({ id }) => !preferredIds.has(id))].sort(
    // ISO 8601 timestamps in UTC order as strings.
    (first, second) =>
      Number(first.updatedAt < second.updatedAt) - Number(first.updatedAt > second.updatedAt),
  );
}
