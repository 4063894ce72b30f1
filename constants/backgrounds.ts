/** Diagonal gradients named after the TD-3's colors: [top left, bottom right]. */
export const BACKGROUNDS = {
  Silver: ['#5B6470', '#1D2027'],
  Black: ['#2A2D34', '#0C0D10'],
  Blue: ['#3A4660', '#151827'],
  Red: ['#7A1F2A', '#220A10'],
  Amber: ['#6E5600', '#211903'],
  Lime: ['#35601A', '#0E1C0B'],
  Tangerine: ['#8A4210', '#261106'],
  Grape: ['#52298A', '#170D2B'],
} as const;

export type BackgroundName = keyof typeof BACKGROUNDS;

export const BACKGROUND_NAMES = Object.keys(BACKGROUNDS) as BackgroundName[];
