import { formatCount } from '@/domain/formatCount';
import {
  getPlayedNotes,
  isClearedPattern,
  isSilentPattern,
  MAX_STEP_COUNT,
  type Pattern,
} from '@/domain/pattern';

/** Returns for example "9 notes, 12 triplet steps". */
export function describePattern(pattern: Pattern): string {
  const stepsText = formatCount(pattern.steps, pattern.triplet ? 'triplet step' : 'step');
  if (isClearedPattern(pattern)) return `Cleared, ${stepsText}`;
  if (isSilentPattern(pattern)) return `Silent, ${stepsText}`;
  const noteCount = getPlayedNotes(pattern).length;
  return `${formatCount(noteCount, 'note')}, ${stepsText}`;
}

/** Returns the one fact that a mini-roll does not make plain, or null. */
export function getPatternBadge(pattern: Pattern): string | null {
  if (isSilentPattern(pattern)) return 'silent';
  if (pattern.triplet) return 'triplet';
  return pattern.steps < MAX_STEP_COUNT ? formatCount(pattern.steps, 'step') : null;
}
