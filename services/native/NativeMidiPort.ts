import { nanoid } from 'nanoid/non-secure';

import { BLUETOOTH_DENIED_ERROR_CODE, CitricMidi } from '@/modules/citric-audio/CitricMidi';
import {
  MidiAccessDeniedError,
  type MidiPort,
  type MidiPortEvents,
  type MidiPortInfo,
} from '@/services/MidiPort';
import type { Unsubscribe } from '@/services/Unsubscribe';

export interface NativeMidiPortOptions {
  /** Routes the app's engine to the open output. False in the plugin: its notes go to the host. */
  readonly carriesSequencedNotes: boolean;
  /** Offers `showBluetoothPicker`, which needs the window of the iOS app. */
  readonly hasBluetoothPicker?: boolean;
}

type Subscribers = {
  [Name in keyof MidiPortEvents]: (listener: MidiPortEvents[Name]) => { remove(): void };
};

/** CoreMIDI or android.media.midi. Each instance has its own open ports. */
export class NativeMidiPort implements MidiPort {
  readonly showBluetoothPicker?: () => Promise<void>;

  private readonly connectionId = nanoid();
  private readonly carriesSequencedNotes: boolean;

  private readonly subscribers: Subscribers = {
    portAdded: (listener) =>
      CitricMidi.addListener('onMidiPortsChanged', ({ previousPorts, ports }) => {
        subtractPorts(ports, previousPorts).forEach((port) => listener(port));
      }),
    portRemoved: (listener) =>
      CitricMidi.addListener('onMidiPortsChanged', ({ previousPorts, ports }) => {
        subtractPorts(previousPorts, ports).forEach((port) => listener(port));
      }),
    message: (listener) =>
      CitricMidi.addListener('onMidiBytes', ({ connectionId, bytes }) => {
        if (connectionId === this.connectionId) listener(Uint8Array.from(bytes));
      }),
  };

  constructor({ carriesSequencedNotes, hasBluetoothPicker = false }: NativeMidiPortOptions) {
    this.carriesSequencedNotes = carriesSequencedNotes;
    if (hasBluetoothPicker) this.showBluetoothPicker = showBluetoothPicker;
  }

  listPorts(): Promise<MidiPortInfo[]> {
    return CitricMidi.listPorts();
  }

  open(inputId: string | null, outputId: string): Promise<void> {
    return CitricMidi.openConnection(
      this.connectionId,
      inputId,
      outputId,
      this.carriesSequencedNotes,
    );
  }

  close(): Promise<void> {
    return CitricMidi.closeConnection(this.connectionId);
  }

  send(bytes: Uint8Array): Promise<void> {
    return CitricMidi.sendMessage(this.connectionId, bytes);
  }

  addListener<Name extends keyof MidiPortEvents>(
    eventName: Name,
    listener: MidiPortEvents[Name],
  ): Unsubscribe {
    const subscription = this.subscribers[eventName](listener);
    return () => subscription.remove();
  }
}

function subtractPorts(ports: MidiPortInfo[], excludedPorts: MidiPortInfo[]): MidiPortInfo[] {
  return ports.filter((port) => !excludedPorts.some(({ id }) => id === port.id));
}

async function showBluetoothPicker(): Promise<void> {
  try {
    await CitricMidi.showBluetoothPicker();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === BLUETOOTH_DENIED_ERROR_CODE) {
      throw new MidiAccessDeniedError(error.message);
    }
    throw error;
  }
}
