import type { BankContent } from '@/domain/bank';
import type { Pattern } from '@/domain/pattern';
import { areBlocksEqual, encodePatternBlock } from '@/formats/patternBlock';

function haveEqualBlocks(first: Pattern, second: Pattern): boolean {
  return areBlocksEqual(encodePatternBlock(first), encodePatternBlock(second));
}

/** Returns the pattern indexes at which the two banks would export different bytes. */
export function findDifferingIndexes(first: BankContent, second: BankContent): number[] {
  return first.patterns.flatMap((pattern, index) =>
    haveEqualBlocks(pattern, second.patterns[index]) ? [] : [index],
  );
}

/** The device stores no tempo, so a pattern that `savedBank` also holds takes its tempo. */
export function adoptSavedTempos(deviceContent: BankContent, savedBank: BankContent): BankContent {
  const patterns = deviceContent.patterns.map((pattern, index) => {
    const savedPattern = savedBank.patterns[index];
    return haveEqualBlocks(pattern, savedPattern) ? savedPattern : pattern;
  });
  return { ...deviceContent, patterns };
}
