import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useSheets } from '@/hooks/useSheets';
import { useDeviceStore } from '@/hooks/useStores';

import { ConnectionHelp } from './ConnectionHelp';
import { describeConnection } from './describeConnection';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface ConnectSheetProps {
  /** The action that needs a device. Its button is enabled once one connects. */
  readonly actionTitle: string;
  readonly onAction: () => void;
}

export function ConnectSheet({ actionTitle, onAction }: ConnectSheetProps): ReactElement {
  const { closeSheet } = useSheets();
  const isConnected = useDeviceStore((state) => state.status === 'connected');
  const { title, message } = useDeviceStore(useShallow(describeConnection));
  return (
    <Sheet
      title={isConnected ? `${title} connected` : 'Connect your TD-3'}
      footer={
        <Button
          title={actionTitle}
          icon="upload"
          variant={isConnected ? 'primary' : 'secondary'}
          disabled={!isConnected}
          style={styles.action}
          onPress={() => {
            closeSheet();
            onAction();
          }}
        />
      }
    >
      <AppText color="textSecondary">{isConnected ? message : `${title}. ${message}`}</AppText>
      <ConnectionHelp />
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
