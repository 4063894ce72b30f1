import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useDeviceStore } from '@/hooks/useStores';

import { CableGuide } from './CableGuide';
import { Button } from '../ui/Button';

/** What to do next in the current status. Renders nothing while connecting or connected. */
export function ConnectionHelp(): ReactElement | null {
  const status = useDeviceStore((state) => state.status);
  const reconnect = useDeviceStore((state) => state.reconnect);

  switch (status) {
    case 'offline':
      return <CableGuide />;
    case 'error':
      return <Button title="Reconnect" icon="refresh-cw" variant="primary" onPress={reconnect} />;
    case 'accessDenied':
      return (
        <View style={styles.actions}>
          <Button
            title="Open settings"
            variant="primary"
            style={styles.action}
            onPress={() => Linking.openSettings()}
          />
          <Button title="Try again" style={styles.action} onPress={reconnect} />
        </View>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
