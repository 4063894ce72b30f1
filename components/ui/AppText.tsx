import { type ReactElement, use } from 'react';
import { Text, TextInput, type TextInputProps, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  type FontName,
  FONTS,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '@/constants/typography';
import { FontScalingContext } from '@/contexts/FontScalingContext';
import { useTheme } from '@/hooks/useTheme';

/**
 * iOS shrinks the font but not a fixed `lineHeight`. If rounding leaves the frame a fraction
 * shorter than the line, no size fits and the text is drawn at 4 pt.
 */
const FITTED_TEXT_STYLE = { lineHeight: undefined, includeFontPadding: false };

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  /** Overrides the variant's font. */
  readonly font?: FontName;
  readonly color?: ColorName;
  /** For text inside a control that cannot grow: one line, and a lower scale limit. */
  readonly isFixedSize?: boolean;
}

export function AppText({
  variant = 'body',
  font,
  color = 'text',
  isFixedSize = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      allowFontScaling={use(FontScalingContext)}
      maxFontSizeMultiplier={isFixedSize ? MAX_FONT_SCALE.fixed : MAX_FONT_SCALE.flowing}
      numberOfLines={isFixedSize ? 1 : undefined}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        font && { fontFamily: FONTS[font] },
        style,
        textProps.adjustsFontSizeToFit && FITTED_TEXT_STYLE,
      ]}
      {...textProps}
    />
  );
}

export function AppTextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      allowFontScaling={use(FontScalingContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALE.flowing}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.tint}
      disableFullscreenUI
      style={[
        { fontFamily: FONTS.regular, fontSize: TEXT_STYLES.body.fontSize, color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}
