export interface ThemeColors {
  readonly background: string;
  readonly surface: string;
  /** Buttons and chips, on the background or on a surface. */
  readonly control: string;
  /** Recessed areas: a segmented control's track, a text field. */
  readonly inset: string;
  readonly tabBar: string;
  readonly border: string;
  /** The unfilled part of a slider, switch or progress bar. */
  readonly track: string;
  readonly overlay: string;
  readonly text: string;
  readonly textSecondary: string;
  /** The fill of a primary action. */
  readonly primary: string;
  readonly onPrimary: string;
  /** The primary color for text, icons and thin lines: darker in the light theme. */
  readonly tint: string;
  readonly selected: string;
  readonly onSelected: string;
  readonly success: string;
  readonly warning: string;
  readonly danger: string;
  readonly onDanger: string;
}

export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: '#121318',
  surface: '#1D1F27',
  control: '#2C2E37',
  inset: '#0C0E13',
  tabBar: '#0C0E13',
  border: 'rgba(255, 255, 255, 0.1)',
  track: '#454956',
  overlay: 'rgba(0, 0, 0, 0.6)',
  text: '#FFFFFF',
  textSecondary: '#A9AEBD',
  primary: '#D9F24A',
  onPrimary: '#15170A',
  tint: '#D9F24A',
  selected: '#FFFFFF',
  onSelected: '#121318',
  success: '#51CF66',
  warning: '#FFB02E',
  danger: '#FF7A82',
  onDanger: '#1F0507',
};

export const LIGHT_COLORS: ThemeColors = {
  background: '#F1F2F5',
  surface: '#FFFFFF',
  control: '#E3E5EB',
  inset: '#E6E8EE',
  tabBar: '#FFFFFF',
  border: 'rgba(18, 19, 24, 0.1)',
  track: '#C3C7D2',
  overlay: 'rgba(12, 14, 19, 0.5)',
  text: '#15171D',
  textSecondary: '#565C6C',
  primary: '#D9F24A',
  onPrimary: '#15170A',
  tint: '#4F6400',
  selected: '#1D1F27',
  onSelected: '#FFFFFF',
  success: '#17702F',
  warning: '#8A5200',
  danger: '#B81D28',
  onDanger: '#FFFFFF',
};

/** For controls on the editor's gradient, which stays dark in every theme. */
export const GRADIENT_COLORS: ThemeColors = {
  ...DARK_COLORS,
  control: 'rgba(255, 255, 255, 0.11)',
  inset: 'rgba(0, 0, 0, 0.26)',
  textSecondary: '#FCFCFE',
};

/** The piano roll and the mini-rolls, the same in every theme. */
export const ROLL_COLORS = {
  panel: '#0C0E13',
  naturalRow: '#1E212B',
  sharpRow: '#111319',
  cell: '#20232C',
  emptyCell: '#121419',
  gridLine: 'rgba(255, 255, 255, 0.05)',
  beatLine: 'rgba(255, 255, 255, 0.24)',
  label: '#9298A9',
  brightLabel: '#FFFFFF',
  note: '#D9F24A',
  onNote: '#15170A',
  accent: '#FFB02E',
  slide: '#5CE1E6',
  playhead: '#FF3B47',
  hostPlaying: '#D11F2B',
  cursor: '#FFFFFF',
  whiteKey: '#FAFAFC',
  whiteKeyShade: '#D9DBE3',
  blackKey: '#15171D',
  blackKeyShine: '#3B3F4B',
  pressedKey: '#B7D02A',
  tintedWhiteKey: '#ECF5B8',
  tintedBlackKey: '#525C1C',
  disabledWhiteKey: '#4A4E5A',
  clearedNote: '#6B7182',
} as const;
