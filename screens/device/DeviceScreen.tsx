import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DeviceStatusPill } from '@/components/device/DeviceStatusPill';
import { ProgressDock } from '@/components/device/ProgressDock';
import { SavedBankList } from '@/components/device/SavedBankList';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import type { BankSummary } from '@/domain/bank';
import { useRootSize } from '@/hooks/useRootSize';
import { useDeviceStore, useStores } from '@/hooks/useStores';
import type { TabNavigation } from '@/navigation/tabs';

import { DeviceControls } from './DeviceControls';

export function DeviceScreen(): ReactElement {
  const navigation = useNavigation<TabNavigation>();
  const { bankListStore, toastStore } = useStores();
  const { isWide } = useRootSize();
  const failure = useDeviceStore((state) => state.failure);
  const listRef = useRef<FlashListRef<BankSummary>>(null);
  const columnRef = useRef<ScrollView>(null);

  useFocusEffect(useCallback(() => void bankListStore.getState().refreshBanks(), [bankListStore]));

  // On this screen a notice shows the failure: bring it into view instead of its toast.
  useFocusEffect(
    useCallback(() => {
      if (failure === null) return;
      const { toast, dismissToast } = toastStore.getState();
      if (toast?.message === failure.message) dismissToast();
      listRef.current?.scrollToOffset({ offset: 0 });
      columnRef.current?.scrollTo({ y: 0, animated: false });
    }, [failure, toastStore]),
  );

  const viewBank = useCallback(
    async (bankId: string) => {
      if (await bankListStore.getState().viewBank(bankId)) navigation.navigate('Bank');
    },
    [bankListStore, navigation],
  );

  return (
    <Screen title="Device" headerAction={<DeviceStatusPill />}>
      <View style={styles.body}>
        {isWide && (
          <View style={styles.column}>
            <ScrollView ref={columnRef} contentContainerStyle={styles.controls}>
              <DeviceControls />
            </ScrollView>
          </View>
        )}
        <View style={styles.column}>
          {isWide ? (
            <SavedBankList onBankPress={viewBank} />
          ) : (
            <SavedBankList ref={listRef} header={<DeviceControls />} onBankPress={viewBank} />
          )}
        </View>
        <ProgressDock />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  controls: { paddingLeft: SPACING.lg },
});
