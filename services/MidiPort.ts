import type { Unsubscribe } from './Unsubscribe';

export interface MidiPortInfo {
  /** Unique among listed ports. It can change when the device is plugged in again. */
  readonly id: string;
  readonly name: string;
  /** From the app's side: the app receives from an input and sends to an output. */
  readonly direction: 'input' | 'output';
  /** Equal for all ports of one physical unit. */
  readonly deviceId: string;
}

export interface MidiPortEvents {
  portAdded: (port: MidiPortInfo) => void;
  portRemoved: (port: MidiPortInfo) => void;
  /** Raw bytes from the open input. A chunk can start or end anywhere in a MIDI message. */
  message: (bytes: Uint8Array) => void;
}

/** The system denied the MIDI or Bluetooth permission. */
export class MidiAccessDeniedError extends Error {
  override readonly name = 'MidiAccessDeniedError';
}

export interface MidiPort {
  /** Can reject with `MidiAccessDeniedError`. */
  listPorts(): Promise<MidiPortInfo[]>;
  /** Replaces the open ports. `inputId` is null for an output that only receives notes. */
  open(inputId: string | null, outputId: string): Promise<void>;
  close(): Promise<void>;
  /** Sends one whole MIDI message. Rejects if no output is open or the port fails. */
  send(bytes: Uint8Array): Promise<void>;
  addListener<Name extends keyof MidiPortEvents>(
    eventName: Name,
    listener: MidiPortEvents[Name],
  ): Unsubscribe;
  /**
   * Presents the system's Bluetooth MIDI picker. Rejects with `MidiAccessDeniedError` if the
   * permission is denied. Absent where the platform has no picker.
   */
  showBluetoothPicker?(): Promise<void>;
}
