import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { BankSummary } from '@/domain/bank';
import { useBankListStore } from '@/hooks/useStores';

import { SavedBankRow } from './SavedBankRow';
import { AppText } from '../ui/AppText';
import { SectionLabel } from '../ui/SectionLabel';

/** A new backup is inserted at the top, where it must not push the header out of view. */
const KEEP_SCROLL_OFFSET = { disabled: true };

interface SavedBankListProps {
  readonly ref?: Ref<FlashListRef<BankSummary>>;
  /** Scrolls with the list, above its label. */
  readonly header?: ReactNode;
  readonly onBankPress: (bankId: string) => void;
}

export function SavedBankList({ ref, header, onBankPress }: SavedBankListProps): ReactElement {
  const summaries = useBankListStore((state) => state.summaries);
  const loadMoreBanks = useBankListStore((state) => state.loadMoreBanks);
  return (
    <FlashList
      ref={ref}
      testID="saved-bank-list"
      data={summaries}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <SavedBankRow
          summary={item}
          isFirst={index === 0}
          isLast={index === summaries.length - 1}
          onPress={onBankPress}
        />
      )}
      ListHeaderComponent={
        <>
          {header}
          <SectionLabel style={styles.label}>Saved banks</SectionLabel>
        </>
      }
      ListFooterComponent={
        summaries.length === 1 ? (
          <AppText variant="label" color="textSecondary" style={styles.hint}>
            Back up your TD-3, or import a file on the Bank tab, and it appears here.
          </AppText>
        ) : null
      }
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      onEndReached={loadMoreBanks}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  hint: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  label: { marginBottom: SPACING.sm },
});
