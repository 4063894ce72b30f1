import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_SIZE } from '@/constants/layout';
import { formatPatternCount } from '@/services/device/describeFailure';

import { DifferenceDot } from './DifferenceDot';
import { EXPORT_SOURCE_NAMES, type ExportSource } from './exportSource';

interface ExportSourceLabelProps {
  readonly source: ExportSource;
  /** Null while no device is connected: the saved bank is then the only source. */
  readonly onToggle: (() => void) | null;
  /** How many patterns differ between the device and the saved bank. Null if unknown. */
  readonly differenceCount: number | null;
  readonly isComparing: boolean;
}

function describeComparison(differenceCount: number | null, isComparing: boolean): string {
  if (isComparing) return 'Comparing with the device…';
  if (differenceCount === null) return 'Not compared with the device';
  if (differenceCount === 0) return 'Device and saved bank match';
  return `Device differs in ${formatPatternCount(differenceCount)}`;
}

export function ExportSourceLabel({
  source,
  onToggle,
  differenceCount,
  isComparing,
}: ExportSourceLabelProps): ReactElement {
  const sourceName = EXPORT_SOURCE_NAMES[source];
  const sourceText = (
    <AppText variant="label" color="textSecondary" style={styles.text}>
      Export source:{' '}
      <AppText variant="label" font="bold">
        {sourceName}
      </AppText>
    </AppText>
  );
  if (onToggle === null) return <View style={styles.label}>{sourceText}</View>;

  const comparisonText = describeComparison(differenceCount, isComparing);
  const otherSourceName = EXPORT_SOURCE_NAMES[source === 'device' ? 'savedBank' : 'device'];
  return (
    <Touchable
      label={`Export source: ${sourceName}. ${comparisonText}`}
      accessibilityHint={`Switches to ${otherSourceName}`}
      style={styles.label}
      onPress={onToggle}
    >
      <View style={styles.line}>
        {sourceText}
        <Icon name="repeat" size={14} color="tint" />
      </View>
      <View style={styles.line}>
        {Boolean(differenceCount) && <DifferenceDot />}
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {comparisonText}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  text: { flexShrink: 1 },
});
