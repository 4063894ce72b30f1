import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'control', content: 'text' },
  danger: { fill: 'danger', content: 'onDanger' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'label' | 'children'> {
  readonly title: string;
  /** The accessibility label, where the title alone is unclear. */
  readonly label?: string;
  readonly icon?: IconName;
  readonly variant?: keyof typeof VARIANT_COLORS;
  /** Smaller text and padding, for a row of three. */
  readonly isCompact?: boolean;
}

export function Button({
  title,
  label = title,
  icon,
  variant = 'secondary',
  isCompact = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors.border },
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={isCompact ? 16 : 18} color={content} />}
      <AppText
        variant={isCompact ? 'label' : 'body'}
        font="semibold"
        color={content}
        maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALE.fixed : MAX_FONT_SCALE.button}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  compact: { minHeight: 44, gap: 6, paddingHorizontal: SPACING.sm },
  title: { flexShrink: 1, textAlign: 'center' },
});
