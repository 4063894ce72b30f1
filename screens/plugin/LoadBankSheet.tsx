import { type ReactElement, useEffect } from 'react';

import { SheetBankList } from '@/components/bank/SheetBankList';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useBankListStore } from '@/hooks/useStores';
import type { PluginProject } from '@/services/plugin/PluginProject';

import { useLoadBank } from './useLoadBank';

export function LoadBankSheet({ project }: { readonly project: PluginProject }): ReactElement {
  const refreshBanks = useBankListStore((state) => state.refreshBanks);
  const hasBanks = useBankListStore((state) => state.summaries.length > 0);
  const loadBank = useLoadBank(project);

  // The app can have saved banks since this view opened.
  useEffect(() => {
    void refreshBanks();
  }, [refreshBanks]);

  return (
    <Sheet title="Load bank" isScrollable={!hasBanks}>
      {hasBanks ? (
        <SheetBankList onBankPress={loadBank} />
      ) : (
        <Notice
          tone="info"
          title="No saved banks yet"
          message="Open the Citric app to write, import or back up a bank. It then appears here."
        >
          <Button title="Check again" icon="refresh-cw" onPress={refreshBanks} />
        </Notice>
      )}
    </Sheet>
  );
}
