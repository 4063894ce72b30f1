import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SavedBankList } from '@/components/device/SavedBankList';
import { SPACING } from '@/constants/layout';
import { useRootSize } from '@/hooks/useRootSize';
import { useBankListStore } from '@/hooks/useStores';

/** A virtualized list cannot size itself to its content, so its height is estimated. */
const ROW_HEIGHT = 68;
const LABEL_AND_PADDING_HEIGHT = 52;
/** A partly visible row shows that the list scrolls. */
const MAX_ROW_COUNT = 6.5;

interface SheetBankListProps {
  readonly onBankPress: (bankId: string) => void;
}

/** The saved banks, as the only child of a `Sheet` with `isScrollable={false}`. */
export function SheetBankList({ onBankPress }: SheetBankListProps): ReactElement {
  const { isShort } = useRootSize();
  const bankCount = useBankListStore((state) => state.summaries.length);
  const height = Math.min(bankCount, MAX_ROW_COUNT) * ROW_HEIGHT + LABEL_AND_PADDING_HEIGHT;
  return (
    <View style={[styles.list, isShort && styles.shortList, { height }]}>
      <SavedBankList onBankPress={onBankPress} />
    </View>
  );
}

// The list has its own padding, so the negative margins cancel the sheet's.
const styles = StyleSheet.create({
  list: { flexShrink: 1, marginHorizontal: -SPACING.lg, marginBottom: -SPACING.lg },
  shortList: { marginBottom: -SPACING.sm },
});
