import { compilePattern } from '@/domain/compilePattern';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { StepTable } from '@/domain/stepTable';

import { createProjectDocument } from './projectDocument';

/** What a new instance plays before its editor has opened. */
export function createDefaultState(): { table: StepTable; midiChannel: number } {
  const { bank, patternIndex } = createProjectDocument();
  return {
    table: compilePattern(bank.patterns[patternIndex], DEFAULT_SETTINGS),
    midiChannel: DEFAULT_SETTINGS.midiChannel,
  };
}
