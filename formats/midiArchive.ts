import { zipSync } from 'fflate';

import { formatPatternAddress, type Pattern } from '@/domain/pattern';

import { encodeMidiFile, type MidiFileOptions } from './midiFile';

/** Returns a zip with one file per pattern, named "I-A-1.mid" to "IV-B-8.mid". */
export function encodeMidiArchive(
  patterns: readonly Pattern[],
  options?: MidiFileOptions,
): Uint8Array {
  const entries = patterns.map((pattern, patternIndex) => [
    `${formatPatternAddress(patternIndex)}.mid`,
    encodeMidiFile(pattern, options),
  ]);
  // A file has under 200 bytes, so compression would cost time and save almost nothing.
  return zipSync(Object.fromEntries(entries), { level: 0 });
}
