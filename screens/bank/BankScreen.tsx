import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BankToolbar } from '@/components/bank/BankToolbar';
import { ExportSourceLabel } from '@/components/bank/ExportSourceLabel';
import { ScrollingPatternGrid } from '@/components/bank/ScrollingPatternGrid';
import { ProgressDock } from '@/components/device/ProgressDock';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { isUnusedPattern } from '@/domain/pattern';
import { useBankListStore, useDeviceStore } from '@/hooks/useStores';
import { findDifferingIndexes } from '@/services/files/compareBanks';

import { useBankExport } from './useBankExport';
import { useBankImport } from './useBankImport';
import { useBankMenu } from './useBankMenu';
import { useDeviceContent } from './useDeviceContent';
import { useFocusedEditorStore } from './useFocusedEditorStore';
import { useOpenInEditor } from './useOpenInEditor';
import { usePatternMenu } from './usePatternMenu';

export function BankScreen(): ReactElement {
  const viewedBank = useBankListStore((state) => state.viewedBank);
  const workingBank = useFocusedEditorStore((state) => state.bank);
  const openIndex = useFocusedEditorStore((state) => state.patternIndex);
  const bank = viewedBank ?? workingBank;
  const isWorkingBank = viewedBank === null;

  const isConnected = useDeviceStore((state) => state.identity !== null);
  const isBusy = useDeviceStore((state) => state.status === 'busy');
  const [prefersDevice, setPrefersDevice] = useState(true);
  const exportSource = isConnected && prefersDevice ? 'device' : 'savedBank';

  const device = useDeviceContent();
  const isComparing = device.status === 'reading';
  const differingIndexes = useMemo(
    () => (device.status === 'read' ? findDifferingIndexes(bank, device.content) : null),
    [bank, device],
  );

  const importBank = useBankImport();
  const exportBank = useBankExport();
  const openInEditor = useOpenInEditor();
  const showBankMenu = useBankMenu(bank);
  const showPatternMenu = usePatternMenu({ bank, isWorkingBank, exportSource, differingIndexes });

  return (
    <Screen
      title={bank.name}
      headerAction={
        <IconButton icon="more-horizontal" label="Bank actions" onPress={showBankMenu} />
      }
    >
      <BankToolbar
        sourceLabel={
          <ExportSourceLabel
            source={exportSource}
            onToggle={isConnected ? () => setPrefersDevice(!prefersDevice) : null}
            differenceCount={differingIndexes?.length ?? null}
            isComparing={isComparing}
          />
        }
        onOpen={isWorkingBank ? null : () => void openInEditor(bank.id)}
        isExportDisabled={isBusy && exportSource === 'device'}
        onImport={importBank}
        onExportSqs={() => exportBank({ kind: 'bankSqs' }, bank, exportSource)}
        onExportMidi={() => exportBank({ kind: 'bankMidi' }, bank, exportSource)}
      />
      <View style={styles.overview}>
        <ScrollingPatternGrid
          header={
            bank.patterns.every(isUnusedPattern) && (
              <Notice
                tone="info"
                title="This bank is empty"
                message="Tap a slot to write a pattern, import a file, or make a backup on the Device tab."
              />
            )
          }
          patterns={bank.patterns}
          selectedIndex={isWorkingBank ? openIndex : null}
          differingIndexes={differingIndexes}
          onPatternPress={showPatternMenu}
        />
        {!isComparing && <ProgressDock />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { flex: 1 },
});
