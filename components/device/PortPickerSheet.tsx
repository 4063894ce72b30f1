import type { ReactElement } from 'react';

import { useSheets } from '@/hooks/useSheets';
import { useDeviceStore } from '@/hooks/useStores';
import type { MidiPortInfo } from '@/services/MidiPort';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

export type PortDirection = MidiPortInfo['direction'];

const EXPLANATIONS: Record<PortDirection, string> = {
  input: 'Citric reads patterns from this port. Other instruments need no input.',
  output: 'Patterns and notes go to this port. Any MIDI instrument can play the notes.',
};

/** Adds a number where several ports share a name, as two TD-3 units do. */
export function formatPortName(ports: readonly MidiPortInfo[], port: MidiPortInfo): string {
  const ids = ports
    .filter(({ name, direction }) => name === port.name && direction === port.direction)
    .map(({ id }) => id);
  return ids.length > 1 ? `${port.name} (${ids.indexOf(port.id) + 1})` : port.name;
}

export function PortPickerSheet({
  direction,
}: {
  readonly direction: PortDirection;
}): ReactElement {
  const { closeSheet } = useSheets();
  const allPorts = useDeviceStore((state) => state.ports);
  const selectedId = useDeviceStore((state) => state.portPair?.[direction]?.id);
  const selectPort = useDeviceStore((state) =>
    direction === 'input' ? state.selectInput : state.selectOutput,
  );
  const ports = allPorts.filter((port) => port.direction === direction);

  function renderOption(port: MidiPortInfo | null): ReactElement {
    const isSelected = port?.id === selectedId;
    return (
      <ListRow
        key={port?.id ?? 'none'}
        role="radio"
        aria-checked={isSelected}
        title={port ? formatPortName(ports, port) : 'None'}
        trailing={isSelected && <Icon name="check" color="tint" />}
        onPress={() => {
          closeSheet();
          if (!isSelected) void selectPort(port);
        }}
      />
    );
  }

  return (
    <Sheet title={`MIDI ${direction}`}>
      <AppText color="textSecondary">{EXPLANATIONS[direction]}</AppText>
      {ports.length > 0 ? (
        <ListGroup>{[...ports, null].map(renderOption)}</ListGroup>
      ) : (
        <Notice
          tone="info"
          title={`No MIDI ${direction}s found`}
          message="Switch your instrument on and connect it by USB. It appears here by itself."
        />
      )}
    </Sheet>
  );
}
