const STEP_COUNTS = [2, 4, 6, 8, 12, 16];

/** 16 triplet steps break the device's slides. */
export const MAX_TRIPLET_STEP_COUNT = 12;

export function getAllowedStepCounts(isTriplet: boolean): number[] {
  return isTriplet ? STEP_COUNTS.filter((count) => count <= MAX_TRIPLET_STEP_COUNT) : STEP_COUNTS;
}

/** Returns the allowed count nearest to `value`, the higher one of two equally near. */
export function snapStepCount(value: number, isTriplet: boolean): number {
  return getAllowedStepCounts(isTriplet).reduce((nearest, count) =>
    Math.abs(count - value) <= Math.abs(nearest - value) ? count : nearest,
  );
}

/** Returns the next allowed count above `stepCount`, wrapping to the lowest. */
export function getNextStepCount(stepCount: number, isTriplet: boolean): number {
  const counts = getAllowedStepCounts(isTriplet);
  return counts.find((count) => count > stepCount) ?? counts[0];
}

/** Returns the next allowed count below `stepCount`, wrapping to the highest. */
export function getPreviousStepCount(stepCount: number, isTriplet: boolean): number {
  const counts = [...getAllowedStepCounts(isTriplet)].reverse();
  return counts.find((count) => count < stepCount) ?? counts[0];
}
