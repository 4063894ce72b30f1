/** `npm run stress` sets both variables. The defaults give the short run of `npm test`. */
export const ACTION_COUNT = Number(process.env.STRESS_ACTION_COUNT ?? 1500);
export const SEEDS = (process.env.STRESS_SEEDS ?? '303').split(',').map(Number);

/** Rendering makes an action many times slower. */
export const UI_ACTION_COUNT = Math.ceil(ACTION_COUNT / 10);
