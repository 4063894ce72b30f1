import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ROLL_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';

/** Marks a difference from the device: on a tile, and beside the text that explains it. */
export function DifferenceDot({ style }: { readonly style?: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[styles.dot, style]} />;
}

const styles = StyleSheet.create({
  dot: {
    width: 11,
    height: 11,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: ROLL_COLORS.panel,
    backgroundColor: ROLL_COLORS.slide,
  },
});
