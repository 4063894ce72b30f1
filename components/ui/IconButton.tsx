import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: IconName;
}

/** A round icon in a 44 pt touch area. */
export function IconButton({ icon, style, ...touchableProps }: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.touchArea, style]} {...touchableProps}>
      <View style={[styles.circle, { backgroundColor: colors.control }]}>
        <Icon name={icon} size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
