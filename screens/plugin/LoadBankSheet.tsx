import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { SavedBankList } from '@/components/device/SavedBankList';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import { useBankListStore } from '@/hooks/useStores';
import type { PluginProject } from '@/services/plugin/PluginProject';

import { useLoadBank } from './useLoadBank';

/** A virtualized list needs a height. It shrinks where the view is shorter. */
const LIST_HEIGHT = 420;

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
        <View style={styles.list}>
          <SavedBankList onBankPress={loadBank} />
        </View>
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

const styles = StyleSheet.create({
  // The list brings its own horizontal padding.
  list: { height: LIST_HEIGHT, flexShrink: 1, marginHorizontal: -SPACING.lg },
});
