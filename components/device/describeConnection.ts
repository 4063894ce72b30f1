import type { ConnectionError } from '@/services/device/DeviceConnection';
import type { DeviceData } from '@/stores/device/deviceState';

export interface ConnectionText {
  readonly title: string;
  readonly message: string;
}

const ERROR_TEXTS: Record<ConnectionError, ConnectionText> = {
  noAnswer: {
    title: 'No answer',
    message: 'Check that the TD-3 is switched on and connected by USB, then reconnect.',
  },
  openFailed: {
    title: 'Port in use',
    message: 'The MIDI port could not be opened. Close other music apps, then reconnect.',
  },
  listFailed: {
    title: 'No MIDI',
    message: 'The system did not list its MIDI ports. Unplug the cable, then reconnect.',
  },
};

export function describeConnection(data: DeviceData): ConnectionText {
  const { status, identity, connectionError, portPair, isBluetoothDenied } = data;
  if (identity) {
    const { model, firmwareVersion, inputChannel } = identity;
    const channelText = inputChannel === null ? '' : ` · listens on channel ${inputChannel}`;
    return { title: model, message: `Firmware ${firmwareVersion}${channelText}` };
  }
  if (connectionError) return ERROR_TEXTS[connectionError];
  if (status === 'connecting') {
    return { title: 'Connecting', message: 'Waiting for the device to answer…' };
  }
  if (status === 'accessDenied') {
    const message = isBluetoothDenied
      ? 'Allow Bluetooth for Citric in the system settings. A USB cable works without it.'
      : 'Allow MIDI for Citric in the system settings to reach your TD-3.';
    return { title: 'No access', message };
  }
  const message = portPair
    ? `Notes go to ${portPair.output.name}. To send patterns, plug in a TD-3.`
    : 'Plug one in and it connects by itself.';
  return { title: 'No TD-3', message };
}
