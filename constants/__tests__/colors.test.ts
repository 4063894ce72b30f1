import { BACKGROUNDS } from '../backgrounds';
import { type ColorName, DARK_COLORS, GRADIENT_COLORS, LIGHT_COLORS, ROLL_COLORS } from '../colors';

const MIN_CONTRAST_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns red, green, blue and alpha of `#RRGGBB` or `rgba(r, g, b, a)`. */
function parseColor(color: string) {
  return color.startsWith('#')
    ? [...color.match(/\w\w/g)!.map((hex) => parseInt(hex, 16)), 1]
    : color.match(/[\d.]+/g)!.map(Number);
}

/** Returns the WCAG relative luminance of `layers`, composited from first to last. */
function getLuminance(layers: string[]) {
  return LUMINANCE_WEIGHTS.reduce((sum, weight, channel) => {
    const value = layers
      .map(parseColor)
      .reduce((below, layer) => below * (1 - layer[3]) + (layer[channel] / 255) * layer[3], 0);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(textColor: string, ...backgroundLayers: string[]) {
  const luminances = [getLuminance([textColor]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textSecondary', 'tint', 'success', 'warning', 'danger'] as const;
const SURFACES = ['background', 'surface', 'control', 'inset', 'tabBar'] as const;
const THEME_PAIRS: ColorName[][] = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ['onPrimary', 'primary'],
  ['onSelected', 'selected'],
  ['onSelected', 'danger'],
  ['onDanger', 'danger'],
];

test.each(Object.entries({ dark: DARK_COLORS, light: LIGHT_COLORS }))(
  'text has a contrast of 4.5:1 in the %s theme',
  (_, colors) => {
    const failingPairs = THEME_PAIRS.filter(
      ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < MIN_CONTRAST_RATIO,
    );
    expect(failingPairs).toEqual([]);
  },
);

test.each(Object.entries(BACKGROUNDS))(
  'text has a contrast of 4.5:1 on the lightest corner of the %s background',
  (_, [lightestColor]) => {
    const { text, textSecondary, tint, control, inset } = GRADIENT_COLORS;
    const ratios = [
      getContrastRatio(text, lightestColor, control),
      getContrastRatio(textSecondary, lightestColor, control),
      getContrastRatio(tint, lightestColor, inset),
    ];
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);

test.each([
  ['label', 'cell'],
  ['label', 'blackKey'],
  ['onNote', 'accent'],
  ['onNote', 'pressedKey'],
  ['panel', 'playhead'],
  ['brightLabel', 'hostPlaying'],
  ['brightLabel', 'tintedBlackKey'],
  ['whiteKey', 'blackKeyShine'],
  ['whiteKeyShade', 'disabledWhiteKey'],
] as const)('the roll color %s has a contrast of 4.5:1 on %s', (text, fill) => {
  expect(getContrastRatio(ROLL_COLORS[text], ROLL_COLORS[fill])).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
