import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROLL_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import type { BankSummary } from '@/domain/bank';
import { useEditorStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { describeBank } from './describeBank';
import { useIsNarrowColumn } from './useIsNarrowColumn';
import { MiniRoll } from '../bank/MiniRoll';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface SavedBankRowProps {
  readonly summary: BankSummary;
  /** The first and last rows round the corners of the list's card. */
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly onPress: (bankId: string) => void;
}

export const SavedBankRow = memo(function SavedBankRow({
  summary,
  isFirst,
  isLast,
  onPress,
}: SavedBankRowProps): ReactElement {
  const { colors } = useTheme();
  const isWorkingBank = useEditorStore((state) => state.bank.id === summary.id);
  const description = describeBank(summary, new Date());
  const isCompact = useIsNarrowColumn();
  const descriptionVariant = isCompact ? 'caption' : 'label';
  return (
    <Touchable
      label={isWorkingBank ? `${summary.name}, working bank` : summary.name}
      accessibilityHint={description}
      style={[
        styles.row,
        isCompact && styles.compactRow,
        isFirst ? styles.firstRow : styles.dividedRow,
        isLast && styles.lastRow,
        { backgroundColor: colors.surface, borderTopColor: colors.border },
      ]}
      onPress={() => onPress(summary.id)}
    >
      <View style={styles.thumbnail}>
        <MiniRoll
          pattern={summary.previewPattern}
          width={isCompact ? 40 : 52}
          height={28}
          noteHeight={2}
        />
      </View>
      <View style={styles.text}>
        <AppText variant={isCompact ? 'label' : 'body'} font="semibold" numberOfLines={2}>
          {summary.name}
        </AppText>
        <AppText variant={descriptionVariant} color="textSecondary">
          {isWorkingBank && (
            <AppText variant={descriptionVariant} font="semibold" color="tint">
              {'Working · '}
            </AppText>
          )}
          {description}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  compactRow: { gap: SPACING.sm, paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  firstRow: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  dividedRow: { borderTopWidth: StyleSheet.hairlineWidth },
  lastRow: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
  thumbnail: { padding: 6, borderRadius: RADIUS.sm, backgroundColor: ROLL_COLORS.panel },
  text: { flex: 1 },
});
