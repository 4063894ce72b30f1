import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChannelNotice } from '@/components/device/ChannelNotice';
import { DeviceCard } from '@/components/device/DeviceCard';
import { FailureNotice } from '@/components/device/FailureNotice';
import { PortSettings } from '@/components/device/PortSettings';
import { RecoveryNotice } from '@/components/device/RecoveryNotice';
import { TransferButton } from '@/components/device/TransferButton';
import { NamePromptSheet } from '@/components/ui/NamePromptSheet';
import { SPACING } from '@/constants/layout';
import { formatPatternAddress, PATTERN_COUNT } from '@/domain/pattern';
import { useSheets } from '@/hooks/useSheets';
import { useEditorStore, useStores } from '@/hooks/useStores';
import { createDatedBankName } from '@/services/device/backup';

import { useSendBank } from './useSendBank';
import { useSendPattern } from './useSendPattern';

/** Everything on the Device screen but the saved banks. */
export function DeviceControls(): ReactElement {
  const { deviceStore, editorStore } = useStores();
  const { showSheet } = useSheets();
  const address = useEditorStore((state) => formatPatternAddress(state.patternIndex));
  const bankName = useEditorStore((state) => state.bank.name);
  const sendPattern = useSendPattern();
  const sendBank = useSendBank();

  const promptForBackupName = (): void =>
    showSheet(
      <NamePromptSheet
        title="Backup bank"
        message={`Saves all ${PATTERN_COUNT} patterns on this phone. The device is not changed.`}
        initialName={createDatedBankName('Backup')}
        confirmTitle="Back up"
        onConfirm={(name) => void deviceStore.getState().backUpBank(name)}
      />,
    );

  return (
    <View style={styles.controls}>
      <FailureNotice />
      <RecoveryNotice />
      <DeviceCard />
      <ChannelNotice />
      <View style={styles.transfers}>
        <TransferButton
          icon="download"
          title="Backup bank"
          subtitle="To this phone"
          shortSubtitle="To phone"
          onPress={promptForBackupName}
        />
        <TransferButton
          icon="upload"
          title="Send pattern"
          subtitle={`${address} to device`}
          shortSubtitle={address}
          onPress={sendPattern}
        />
        <TransferButton
          icon="layers"
          title="Send bank"
          subtitle={bankName}
          shortSubtitle={`${PATTERN_COUNT} patterns`}
          onPress={() => sendBank(editorStore.getState().bank)}
        />
      </View>
      <PortSettings />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingBottom: SPACING.xl },
  transfers: { flexDirection: 'row', gap: SPACING.sm },
});
