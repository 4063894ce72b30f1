import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import {
  formatPatternAddress,
  getPatternIndex,
  GROUP_NAMES,
  SECTIONS,
  SLOTS_PER_SECTION,
} from '@/domain/pattern';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../ui/AppText';

const SLOTS = Array.from({ length: SLOTS_PER_SECTION }, (_, index) => index + 1);

interface SlotMapProps {
  readonly changedIndexes: readonly number[];
  /** A subset of `changedIndexes`, drawn outlined. */
  readonly clearedIndexes: readonly number[];
}

/** The device's 64 slots, with those that a send changes marked. */
export function SlotMap({ changedIndexes, clearedIndexes }: SlotMapProps): ReactElement {
  const { colors } = useTheme();

  function renderSlot(patternIndex: number, slot: number): ReactElement {
    const isCleared = clearedIndexes.includes(patternIndex);
    const isFilled = !isCleared && changedIndexes.includes(patternIndex);
    return (
      <View
        key={slot}
        style={[
          styles.slot,
          { backgroundColor: isFilled ? colors.primary : colors.control },
          isCleared && { borderWidth: 1, borderColor: colors.warning },
        ]}
      >
        <AppText
          variant="caption"
          font={isFilled ? 'monoBold' : 'mono'}
          color={isFilled ? 'onPrimary' : 'textSecondary'}
          isFixedSize
        >
          {slot}
        </AppText>
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Slots that change: ${changedIndexes.map(formatPatternAddress).join(', ')}`}
      style={[styles.map, { backgroundColor: colors.surface }]}
    >
      <View style={styles.row}>
        <View style={styles.groupName} />
        {SECTIONS.map((section) => (
          <AppText key={section} variant="caption" font="monoBold" style={styles.sectionName}>
            {section}
          </AppText>
        ))}
      </View>
      {GROUP_NAMES.map((groupName, groupIndex) => (
        <View key={groupName} style={styles.row}>
          <AppText variant="caption" font="monoBold" isFixedSize style={styles.groupName}>
            {groupName}
          </AppText>
          {SECTIONS.map((section) => (
            <View key={section} style={styles.section}>
              {SLOTS.map((slot) =>
                renderSlot(getPatternIndex({ group: groupIndex + 1, section, slot }), slot),
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  groupName: { width: 26 },
  sectionName: { flex: 1, textAlign: 'center' },
  section: { flex: 1, flexDirection: 'row', gap: 2 },
  slot: { flex: 1, height: 20, alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
});
