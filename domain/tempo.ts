import { clamp } from './clamp';

export const MIN_TEMPO = 60;
export const MAX_TEMPO = 180;
export const TEMPO_INCREMENT = 5;

const TAP_COUNT = 4;
const TAP_TIMEOUT_MS = 2000;
const MS_PER_MINUTE = 60_000;

export function clampTempo(bpm: number): number {
  return clamp(Math.round(bpm), MIN_TEMPO, MAX_TEMPO);
}

/** Returns the clamped tempo, or null if `text` is not a decimal number with a point or comma. */
export function parseTempo(text: string): number | null {
  const decimal = text.normalize('NFKC').trim().replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(decimal) ? clampTempo(Number(decimal)) : null;
}

/** A host's tempo can be fractional: it shows with at most two decimals. */
export function formatTempo(bpm: number): string {
  return String(Number(bpm.toFixed(2)));
}

/** Returns the last four tap times. A gap above the timeout starts a new series. */
export function appendTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const previousTimeMs = tapTimesMs.at(-1);
  if (previousTimeMs === undefined || timeMs - previousTimeMs > TAP_TIMEOUT_MS) return [timeMs];
  return [...tapTimesMs, timeMs].slice(-TAP_COUNT);
}

/** Returns the tempo of the average interval, or null for fewer than two taps. */
export function getTapTempo(tapTimesMs: readonly number[]): number | null {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) return null;
  const averageIntervalMs = (tapTimesMs[intervalCount] - tapTimesMs[0]) / intervalCount;
  return clampTempo(MS_PER_MINUTE / averageIntervalMs);
}
