import { CLEARED_STEP, createClearedPattern, type Pattern, type Step } from '@/domain/pattern';
import { getPitch } from '@/domain/pitch';

function parseStep(token: string): Step {
  if (token === '.') return { ...CLEARED_STEP, rest: true };
  if (token === '-') return { ...CLEARED_STEP, tie: true };
  const flags = { accent: token.includes('a'), slide: token.includes('s') };
  return { ...CLEARED_STEP, ...getPitch(parseInt(token, 10)), ...flags };
}

/**
 * Builds a pattern with one step per token: a MIDI note number with an optional `a` (accent) and
 * `s` (slide), `-` for a tie or `.` for a rest. For example "36a - 48s 43 .".
 */
export function parsePattern(notation: string, overrides: Partial<Pattern> = {}): Pattern {
  const steps = notation.split(' ').map(parseStep);
  const clearedPattern = createClearedPattern(0);
  const notes = clearedPattern.notes.map((clearedStep, index) => steps[index] ?? clearedStep);
  return { ...clearedPattern, steps: steps.length, notes, ...overrides };
}
