import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export interface ToolButtonProps extends Omit<TouchableProps, 'label' | 'children'> {
  readonly title: string;
  readonly label?: string;
  readonly icon: IconName;
  /** Makes the button a switch with this value. */
  readonly isOn?: boolean;
  readonly isPrimary?: boolean;
}

/** An icon over a short title. It fills the cell that the editor's layout gives it. */
export function ToolButton({
  title,
  label = title,
  icon,
  isOn,
  isPrimary = false,
  ...touchableProps
}: ToolButtonProps): ReactElement {
  const { colors } = useTheme();
  const contentColor: ColorName = isPrimary ? 'onPrimary' : isOn ? 'tint' : 'text';
  const fill = isPrimary ? colors.primary : isOn ? colors.inset : colors.control;
  return (
    <Touchable
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      style={[
        toolStyles.card,
        { backgroundColor: fill, borderColor: isOn ? colors.tint : colors.border },
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={17} color={contentColor} />
      <AppText
        font={isPrimary ? 'bold' : 'semibold'}
        color={contentColor}
        isFixedSize
        adjustsFontSizeToFit
        style={toolStyles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

export const toolStyles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  title: { marginTop: SPACING.xs / 2, fontSize: 10.5, lineHeight: 13, letterSpacing: -0.3 },
});
