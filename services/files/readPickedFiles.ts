import { PATTERN_COUNT } from '@/domain/pattern';
import {
  checkFileSize,
  decodePatternFile,
  type MergedBank,
  mergePatternFiles,
  type PatternFile,
} from '@/formats/bankFile';
import { InvalidBankFileError } from '@/formats/InvalidBankFileError';

import type { PickedFile } from '../FileExchange';
import { removeExtension } from './fileNames';

export interface ImportedBank extends MergedBank {
  /** Not yet truncated to the bank name limit. */
  readonly name: string;
}

const FALLBACK_BANK_NAME = 'Imported bank';

/**
 * Reads one or more files into one bank. Rejects with an `InvalidBankFileError` for bad content,
 * and with the platform's error if a file cannot be read.
 */
export async function readPickedFiles(pickedFiles: readonly PickedFile[]): Promise<ImportedBank> {
  if (pickedFiles.length > PATTERN_COUNT) {
    throw new InvalidBankFileError(
      `You picked ${pickedFiles.length} files. A bank holds ${PATTERN_COUNT} patterns.`,
    );
  }

  const sortedFiles = sortByName(pickedFiles);
  const patternFiles: PatternFile[] = [];
  for (const file of sortedFiles) {
    try {
      checkFileSize(file.byteCount);
      patternFiles.push(decodePatternFile(await file.readBytes()));
    } catch (error) {
      if (error instanceof InvalidBankFileError && sortedFiles.length > 1) {
        throw new InvalidBankFileError(`${file.name}: ${error.message}`);
      }
      throw error;
    }
  }
  return { ...mergePatternFiles(patternFiles), name: createBankName(sortedFiles) };
}

/** Pickers return files in tap order or none. Natural order puts "Line 2" before "Line 10". */
function sortByName(files: readonly PickedFile[]): PickedFile[] {
  return [...files].sort((first, second) =>
    removeExtension(first.name).localeCompare(removeExtension(second.name), 'en', {
      numeric: true,
    }),
  );
}

function createBankName([firstFile, ...otherFiles]: readonly PickedFile[]): string {
  // Apple's file systems return decomposed names, whose accents would count as characters.
  const baseName = removeExtension(firstFile.name).normalize('NFC').replace(/\s+/g, ' ').trim();
  if (baseName === '') return FALLBACK_BANK_NAME;
  return otherFiles.length === 0 ? baseName : `${baseName} and ${otherFiles.length} more`;
}
