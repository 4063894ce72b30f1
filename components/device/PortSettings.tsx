import type { ReactElement } from 'react';

import { useSheets } from '@/hooks/useSheets';
import { useDeviceStore, useServices } from '@/hooks/useStores';

import { formatPortName, PortPickerSheet, type PortDirection } from './PortPickerSheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';

export function PortSettings(): ReactElement {
  const { midiPort } = useServices();
  const status = useDeviceStore((state) => state.status);
  const isLiveSendEnabled = useDeviceStore((state) => state.isLiveSendEnabled);
  const setLiveSendEnabled = useDeviceStore((state) => state.setLiveSendEnabled);
  const showBluetoothPicker = useDeviceStore((state) => state.showBluetoothPicker);
  return (
    <ListGroup>
      <PortRow direction="input" />
      <PortRow direction="output" />
      {midiPort.showBluetoothPicker && (
        <ListRow
          title="Bluetooth MIDI"
          value="Pair"
          hasChevron
          disabled={status === 'busy'}
          onPress={showBluetoothPicker}
        />
      )}
      <SwitchRow
        title="Live send"
        description="Write each edit to the device"
        value={isLiveSendEnabled}
        disabled={status !== 'connected' && !isLiveSendEnabled}
        onValueChange={setLiveSendEnabled}
      />
    </ListGroup>
  );
}

function PortRow({ direction }: { readonly direction: PortDirection }): ReactElement {
  const { showSheet } = useSheets();
  const isBusy = useDeviceStore((state) => state.status === 'busy');
  const value = useDeviceStore(({ ports, portPair }) => {
    const port = portPair?.[direction];
    if (port) return formatPortName(ports, port);
    return ports.some((listed) => listed.direction === direction) ? 'None' : 'No ports';
  });
  return (
    <ListRow
      title={`MIDI ${direction}`}
      value={value}
      hasChevron
      disabled={isBusy}
      onPress={() => showSheet(<PortPickerSheet direction={direction} />)}
    />
  );
}
