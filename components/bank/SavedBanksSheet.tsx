import { type ReactElement, useEffect } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { useSheets } from '@/hooks/useSheets';
import { useBankListStore } from '@/hooks/useStores';

import { SheetBankList } from './SheetBankList';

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
      <SheetBankList onBankPress={handleBankPress} />
    </Sheet>
  );
}
