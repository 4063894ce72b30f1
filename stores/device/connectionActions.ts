import { MidiAccessDeniedError, type MidiPort } from '@/services/MidiPort';

import type { SettingsStore } from '../settingsStore';
import type { DeviceContext } from './DeviceContext';
import type { ConnectionActions } from './deviceState';

export function createConnectionActions(
  { connection, getData, setData, showToast }: DeviceContext,
  midiPort: MidiPort,
  settingsStore: SettingsStore,
): ConnectionActions {
  return {
    reconnect() {
      setData({ isBluetoothDenied: false });
      return connection.reconnect();
    },
    selectInput: (input) => connection.selectInput(input),
    selectOutput: (output) => connection.selectOutput(output),
    async showBluetoothPicker() {
      try {
        await midiPort.showBluetoothPicker?.();
        setData({ isBluetoothDenied: false });
      } catch (error) {
        if (error instanceof MidiAccessDeniedError) return setData({ isBluetoothDenied: true });
        showToast({
          tone: 'error',
          message: 'Could not show Bluetooth devices',
          detail: 'Check that Bluetooth is on, then try again.',
        });
      }
    },
    adoptDeviceChannel() {
      const midiChannel = getData().identity?.inputChannel ?? null;
      if (midiChannel === null) return;
      settingsStore.getState().updateSettings({ midiChannel, isMidiChannelUserSet: false });
    },
  };
}
