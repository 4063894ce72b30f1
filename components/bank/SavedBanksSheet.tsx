import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { SavedBankList } from '@/components/device/SavedBankList';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import { useSheets } from '@/hooks/useSheets';
import { useBankListStore } from '@/hooks/useStores';

/** A virtualized list needs a height. It shrinks where the view is shorter. */
const LIST_HEIGHT = 420;

/** Shows another saved bank on the Bank screen. The working bank stays as it is. */
export function SavedBanksSheet(): ReactElement {
  const { closeSheet } = useSheets();
  const refreshBanks = useBankListStore((state) => state.refreshBanks);
  const viewBank = useBankListStore((state) => state.viewBank);

  useEffect(() => {
    void refreshBanks();
  }, [refreshBanks]);

  const handleBankPress = (bankId: string): void => {
    closeSheet();
    void viewBank(bankId);
  };

  return (
    <Sheet title="Switch bank" isScrollable={false}>
      <View style={styles.list}>
        <SavedBankList onBankPress={handleBankPress} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The list brings its own padding.
  list: { height: LIST_HEIGHT, flexShrink: 1, margin: -SPACING.lg, marginTop: 0 },
});
