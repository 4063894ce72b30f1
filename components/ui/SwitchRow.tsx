import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useVisibilityTransition } from '@/hooks/useVisibilityTransition';
import { playSelectionHaptic } from '@/services/haptics';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'disabled'> {
  readonly value: boolean;
  readonly onValueChange: (value: boolean) => void;
}

/** A row that is one switch: a tap anywhere on it toggles the value. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { progress } = useVisibilityTransition(value);
  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [0, THUMB_TRAVEL] });
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => {
        playSelectionHaptic();
        onValueChange(!value);
      }}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.tint : colors.track }]}>
          <Animated.View
            style={[
              styles.thumb,
              value && { backgroundColor: colors.surface },
              { transform: [{ translateX }] },
            ]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: RADIUS.round },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: '#FFFFFF' },
});
