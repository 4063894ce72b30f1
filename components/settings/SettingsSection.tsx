import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPACING } from '@/constants/layout';

interface SettingsSectionProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <ListGroup>{children}</ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
