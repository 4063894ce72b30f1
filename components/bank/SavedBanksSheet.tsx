import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { SavedBankList } from '@/components/device/SavedBankList';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import { useSheets } from '@/hooks/useSheets';
import { useBankListStore } from '@/hooks/useStores';

/** A virtualized list cannot size itself to its content, so its height is estimated. */
const ROW_HEIGHT = 68;
const MIN_ROW_COUNT = 3;
const MAX_ROW_COUNT = 7.5;

/** Shows another saved bank on the Bank screen. The working bank stays as it is. */
export function SavedBanksSheet(): ReactElement {
  const { closeSheet } = useSheets();
  const refreshBanks = useBankListStore((state) => state.refreshBanks);
  const bankCount = useBankListStore((state) => state.summaries.length);
  const viewBank = useBankListStore((state) => state.viewBank);

  useEffect(() => {
    void refreshBanks();
  }, [refreshBanks]);

  const handleBankPress = (bankId: string): void => {
    closeSheet();
    void viewBank(bankId);
  };

  // The list's label and padding take one more row.
  const rowCount = Math.min(Math.max(bankCount + 1, MIN_ROW_COUNT), MAX_ROW_COUNT);
  return (
    <Sheet title="Switch bank" isScrollable={false}>
      <View style={[styles.list, { height: rowCount * ROW_HEIGHT }]}>
        <SavedBankList onBankPress={handleBankPress} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The list brings its own padding.
  list: { flexShrink: 1, margin: -SPACING.lg, marginTop: 0 },
});
