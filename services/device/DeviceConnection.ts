import { MidiAccessDeniedError, type MidiPort, type MidiPortInfo } from '../MidiPort';
import type { Unsubscribe } from '../Unsubscribe';
import { DeviceSession } from './DeviceSession';
import { identifyDevice } from './identifyDevice';
import { isTd3Name, type PortPair } from './ports';
import { PortSelector } from './PortSelector';
import { Td3Client } from './Td3Client';

export type ConnectionStatus = 'offline' | 'connecting' | 'connected' | 'error' | 'accessDenied';

export type ConnectionError = 'listFailed' | 'openFailed' | 'noAnswer';

export interface ConnectionState {
  readonly status: ConnectionStatus;
  /** Non-null exactly while `status` is `error`. */
  readonly error: ConnectionError | null;
  readonly ports: readonly MidiPortInfo[];
  readonly portPair: PortPair | null;
  /** Kept in status `error` after a timeout, since the device can still answer late. */
  readonly session: DeviceSession | null;
}

/** Keeps the best available ports open while devices come and go. */
export class DeviceConnection {
  state: ConnectionState = {
    status: 'offline',
    error: null,
    ports: [],
    portPair: null,
    session: null,
  };

  private readonly selector = new PortSelector();
  private readonly subscriptions: Unsubscribe[];
  private client: Td3Client | null = null;
  /** Identifies the newest scan. An older scan stops at its next `await`. */
  private scanId = 0;

  constructor(
    private readonly midiPort: MidiPort,
    private readonly onChange: (state: ConnectionState, previousState: ConnectionState) => void,
  ) {
    this.subscriptions = [
      midiPort.addListener('portAdded', () => void this.scanPorts()),
      midiPort.addListener('portRemoved', (port) => this.handlePortRemoval(port)),
    ];
  }

  /** Lists the ports and, unless a device is connected, connects. Never rejects. */
  async scanPorts(): Promise<void> {
    const scanId = ++this.scanId;
    const isCurrent = (): boolean => scanId === this.scanId;
    let ports: MidiPortInfo[];
    try {
      ports = await this.midiPort.listPorts();
    } catch (error) {
      if (isCurrent()) this.handleListError(error);
      return;
    }
    if (!isCurrent()) return;
    this.setState({ ports });
    if (this.state.status !== 'connected') await this.connect(isCurrent);
  }

  /** Opens the ports afresh and identifies the device again. */
  reconnect(): Promise<void> {
    this.endSession({ status: 'connecting' });
    return this.scanPorts();
  }

  selectInput(input: MidiPortInfo | null): Promise<void> {
    this.selector.selectInput(this.state.ports, input, this.state.portPair?.output ?? null);
    return this.reconnect();
  }

  selectOutput(output: MidiPortInfo | null): Promise<void> {
    this.selector.selectOutput(this.state.ports, output);
    return this.reconnect();
  }

  dispose(): void {
    this.scanId++;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.closePorts({ status: 'offline' });
  }

  private async connect(isCurrent: () => boolean): Promise<void> {
    const { ports } = this.state;
    const selectedPair = this.selector.getSelectedPair(ports);
    const candidatePairs = this.selector.getCandidatePairs(ports);

    for (const portPair of candidatePairs) {
      this.endSession({ status: 'connecting', portPair });
      const session = await this.openSession(portPair, isCurrent).catch(() => null);
      if (!isCurrent()) return;
      if (session) return this.setState({ status: 'connected', session });
    }

    // No TD-3 answered. The output stays open, since notes need no reply.
    const portPair = selectedPair ?? candidatePairs.at(0);
    if (!portPair) return this.closePorts({ status: 'offline' });
    const isOpen = await this.openPorts(portPair).then(
      () => true,
      () => false,
    );
    if (!isCurrent()) return;

    const expectsAnswer = portPair.input !== null && isTd3Name(portPair.output.name);
    if (!isOpen) this.endSession({ status: 'error', error: 'openFailed', portPair });
    else if (expectsAnswer) this.endSession({ status: 'error', error: 'noAnswer', portPair });
    else this.endSession({ status: 'offline', portPair });
  }

  private async openSession(
    portPair: PortPair,
    isCurrent: () => boolean,
  ): Promise<DeviceSession | null> {
    await this.openPorts(portPair);
    if (!isCurrent()) return null;
    const client = new Td3Client(this.midiPort);
    this.client = client;
    return new DeviceSession(client, await identifyDevice(client), (isResponsive) => {
      if (client !== this.client) return;
      this.setState(
        isResponsive
          ? { status: 'connected', error: null }
          : { status: 'error', error: 'noAnswer' },
      );
    });
  }

  private openPorts({ input, output }: PortPair): Promise<void> {
    return this.midiPort.open(input?.id ?? null, output.id);
  }

  private handlePortRemoval(port: MidiPortInfo): void {
    this.selector.handlePortRemoval(port);
    const { portPair } = this.state;
    if (port.id === portPair?.output.id || port.id === portPair?.input?.id) {
      this.closePorts({ status: 'offline' });
    }
    void this.scanPorts();
  }

  private handleListError(error: unknown): void {
    if (error instanceof MidiAccessDeniedError) {
      this.closePorts({ status: 'accessDenied', ports: [] });
    } else if (this.state.status !== 'connected') {
      this.closePorts({ status: 'error', error: 'listFailed', ports: [] });
    }
  }

  private closePorts(changes: Partial<ConnectionState>): void {
    const wasOpen = this.state.portPair !== null;
    this.endSession({ ...changes, portPair: null });
    // Closing a removed port can fail. Its handle is dropped either way.
    if (wasOpen) this.midiPort.close().catch(() => undefined);
  }

  private endSession(changes: Partial<ConnectionState>): void {
    this.client?.close();
    this.client = null;
    this.setState({ error: null, session: null, ...changes });
  }

  private setState(changes: Partial<ConnectionState>): void {
    const previousState = this.state;
    this.state = { ...previousState, ...changes };
    this.onChange(this.state, previousState);
  }
}
