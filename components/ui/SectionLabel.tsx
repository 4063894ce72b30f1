import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

interface SectionLabelProps {
  readonly children: string;
  readonly style?: StyleProp<TextStyle>;
}

export function SectionLabel({ children, style }: SectionLabelProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="caption"
      font="bold"
      color="textSecondary"
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs, letterSpacing: 0.6, textTransform: 'uppercase' },
});
