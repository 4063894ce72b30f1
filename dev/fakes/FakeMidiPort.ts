import {
  MidiAccessDeniedError,
  type MidiPort,
  type MidiPortEvents,
  type MidiPortInfo,
} from '@/services/MidiPort';
import type { Unsubscribe } from '@/services/Unsubscribe';

/** What can be attached: a `FakeTd3`, or any other instrument. */
export interface FakeMidiDevice {
  readonly portName: string;
  receiveMessage(message: Uint8Array): void;
  /** Absent on a device that offers the app no input port. */
  subscribeToOutput?(listener: (bytes: Uint8Array) => void): Unsubscribe;
}

interface Attachment {
  readonly device: FakeMidiDevice;
  readonly ports: readonly MidiPortInfo[];
  readonly unsubscribe?: Unsubscribe;
}

type Listeners = { [Name in keyof MidiPortEvents]: Set<MidiPortEvents[Name]> };

/** As on Android, ids change with every attachment and a handle is dead after its port's removal. */
export class FakeMidiPort implements MidiPort {
  private attachments: Attachment[] = [];
  private attachmentCount = 0;
  private openInputId: string | null = null;
  private openOutputId: string | null = null;
  private isAccessDenied = false;
  private isBluetoothDenied = false;
  private readonly listeners: Listeners = {
    portAdded: new Set(),
    portRemoved: new Set(),
    message: new Set(),
  };

  attachDevice(device: FakeMidiDevice): void {
    if (this.attachments.some((attachment) => attachment.device === device)) return;
    const deviceId = `device-${++this.attachmentCount}`;
    const [input, output] = (['input', 'output'] as const).map((direction) => ({
      id: `${deviceId}-${direction}`,
      name: device.portName,
      direction,
      deviceId,
    }));
    const unsubscribe = device.subscribeToOutput?.((bytes) => {
      if (this.openInputId !== input.id) return;
      this.listeners.message.forEach((listener) => listener(bytes));
    });
    const ports = unsubscribe ? [input, output] : [output];
    this.attachments.push({ device, ports, unsubscribe });
    this.emitPortEvents('portAdded', ports);
  }

  detachDevice(device: FakeMidiDevice): void {
    const attachment = this.attachments.find((candidate) => candidate.device === device);
    if (!attachment) return;
    attachment.unsubscribe?.();
    this.attachments = this.attachments.filter((candidate) => candidate !== attachment);
    this.emitPortEvents('portRemoved', attachment.ports);
  }

  /** While access is denied, `listPorts` rejects and every port counts as removed. */
  setAccessDenied(isDenied: boolean): void {
    if (isDenied === this.isAccessDenied) return;
    this.isAccessDenied = isDenied;
    this.emitPortEvents(isDenied ? 'portRemoved' : 'portAdded', this.getPorts());
  }

  /** Affects `showBluetoothPicker` only. */
  setBluetoothDenied(isDenied: boolean): void {
    this.isBluetoothDenied = isDenied;
  }

  async listPorts(): Promise<MidiPortInfo[]> {
    if (this.isAccessDenied) throw new MidiAccessDeniedError('MIDI permission is denied');
    return this.getPorts();
  }

  async open(inputId: string | null, outputId: string): Promise<void> {
    if (inputId !== null) this.getDevice(inputId);
    this.getDevice(outputId);
    this.openInputId = inputId;
    this.openOutputId = outputId;
  }

  async close(): Promise<void> {
    this.openInputId = null;
    this.openOutputId = null;
  }

  async send(bytes: Uint8Array): Promise<void> {
    if (this.openOutputId === null) throw new Error('No MIDI output is open');
    this.getDevice(this.openOutputId).receiveMessage(bytes);
  }

  addListener<Name extends keyof MidiPortEvents>(
    eventName: Name,
    listener: MidiPortEvents[Name],
  ): Unsubscribe {
    this.listeners[eventName].add(listener);
    return () => this.listeners[eventName].delete(listener);
  }

  async showBluetoothPicker(): Promise<void> {
    if (this.isAccessDenied || this.isBluetoothDenied) {
      throw new MidiAccessDeniedError('Bluetooth permission is denied');
    }
  }

  private getPorts(): MidiPortInfo[] {
    return this.attachments.flatMap(({ ports }) => ports);
  }

  private getDevice(portId: string): FakeMidiDevice {
    const attachment = this.attachments.find(({ ports }) => ports.some(({ id }) => id === portId));
    if (!attachment) throw new Error(`MIDI port ${portId} is not attached`);
    return attachment.device;
  }

  private emitPortEvents(
    eventName: 'portAdded' | 'portRemoved',
    ports: readonly MidiPortInfo[],
  ): void {
    ports.forEach((port) => this.listeners[eventName].forEach((listener) => listener(port)));
  }
}
