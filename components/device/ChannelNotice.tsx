import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDeviceStore, useSettingsStore } from '@/hooks/useStores';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Renders nothing unless the device listens on another channel than notes are sent on. */
export function ChannelNotice(): ReactElement | null {
  const deviceChannel = useDeviceStore((state) => state.identity?.inputChannel ?? null);
  const adoptDeviceChannel = useDeviceStore((state) => state.adoptDeviceChannel);
  const midiChannel = useSettingsStore((state) => state.settings.midiChannel);
  if (deviceChannel === null || deviceChannel === midiChannel) return null;
  return (
    <Notice
      tone="warning"
      title="The TD-3 will not play your notes"
      message={`It listens on channel ${deviceChannel}, but Citric sends on channel ${midiChannel}.`}
    >
      <Button
        title={`Use channel ${deviceChannel}`}
        variant="primary"
        style={styles.action}
        onPress={adoptDeviceChannel}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
