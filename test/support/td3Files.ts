import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const filesDirectory = process.env.TD3_FILES_DIRECTORY ?? '';

export interface ExpectedStep {
  gate: 'note' | 'tie' | 'rest';
  midiNote: number | null;
  accent: boolean;
  slide: boolean;
}

/** A pattern as it sounds on the first pass. A silent tie is a rest. */
export interface ExpectedPattern {
  /** For example "I-A-1". Null for a .seq file. */
  address: string | null;
  stepCount: number;
  triplet: boolean;
  steps: ExpectedStep[];
}

export interface ExpectedFile {
  format: 'sqs' | 'seq' | 'syx';
  product: string | null;
  firmware: string | null;
  patterns: ExpectedPattern[];
}

/**
 * A `describe` that is skipped unless TD3_FILES_DIRECTORY is set. Jest runs the body of a skipped
 * `describe`, so read files inside the tests only.
 */
export const describeWithTd3Files = filesDirectory ? describe : describe.skip;

/**
 * Returns the sorted file names that end in one of `extensions`. Without TD3_FILES_DIRECTORY it
 * returns one placeholder, because `test.each` rejects an empty table even when skipped.
 */
export function listTd3Files(extensions = ['.sqs', '.seq', '.syx']): string[] {
  if (!filesDirectory) return ['(TD3_FILES_DIRECTORY is not set)'];
  return readdirSync(filesDirectory)
    .filter((fileName) => extensions.includes(path.extname(fileName)))
    .sort();
}

export function readTd3File(fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(filesDirectory, fileName)));
}

/** Reads the decoding of `fileName` that an independent decoder produced. */
export function readExpectedFile(fileName: string): ExpectedFile {
  const jsonPath = path.join(filesDirectory, 'expected', `${path.parse(fileName).name}.json`);
  return JSON.parse(readFileSync(jsonPath, 'utf8'));
}
