import { Children, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface ListGroupProps {
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

/** A card of rows with a divider between them. */
export function ListGroup({ children, style }: ListGroupProps): ReactElement {
  const { colors } = useTheme();
  const divider = { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border };
  return (
    <View style={[styles.group, { backgroundColor: colors.surface }, style]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && divider}>{row}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { borderRadius: RADIUS.lg, overflow: 'hidden' } });
