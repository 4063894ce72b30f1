import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BankRepository } from '@/services/BankRepository';
import { DeviceConnection, type ConnectionState } from '@/services/device/DeviceConnection';
import type { MidiPort } from '@/services/MidiPort';

import type { BankListStore } from './bankListStore';
import { createConnectionActions } from './device/connectionActions';
import type { DeviceContext } from './device/DeviceContext';
import type { DeviceData, DeviceState, DeviceStatus } from './device/deviceState';
import { LiveSend } from './device/LiveSend';
import { SendRecovery } from './device/SendRecovery';
import { createTransferActions } from './device/transferActions';
import { TransferRunner } from './device/TransferRunner';
import type { EditorStore } from './editorStore';
import type { SettingsStore } from './settingsStore';
import type { ToastStore } from './toastStore';

export type { DeviceState, DeviceStatus } from './device/deviceState';

export type DeviceStore = StoreApi<DeviceState>;

interface DeviceStoreDependencies {
  readonly midiPort: MidiPort;
  readonly bankRepository: BankRepository;
  readonly editorStore: EditorStore;
  readonly bankListStore: BankListStore;
  readonly settingsStore: SettingsStore;
  readonly toastStore: ToastStore;
}

const INITIAL_DATA: DeviceData = {
  status: 'offline',
  identity: null,
  connectionError: null,
  ports: [],
  portPair: null,
  isBluetoothDenied: false,
  isLiveSendEnabled: false,
  progress: null,
  failure: null,
  interruptedSend: null,
};

/** Starts scanning for a device at once. */
export function createDeviceStore({
  midiPort,
  bankRepository,
  editorStore,
  bankListStore,
  settingsStore,
  toastStore,
}: DeviceStoreDependencies): DeviceStore {
  const connection = new DeviceConnection(midiPort, handleConnectionChange);
  const context: DeviceContext = {
    connection,
    editorStore,
    storage: {
      bankRepository,
      saveBackup: (name, content) => bankListStore.getState().addBank(name, 'device', content),
    },
    getData: () => store.getState(),
    setData: (changes) =>
      store.setState((data) => ({
        ...changes,
        ...deriveConnectionData(connection.state, { ...data, ...changes }),
      })),
    showToast: (toast) => toastStore.getState().showToast(toast),
  };
  const liveSend = new LiveSend(context, () => recovery.handlePatternWrite());
  const runner: TransferRunner = new TransferRunner(context, {
    onBeforeTransfer: () => liveSend.flush(),
    onResumePress: () => void recovery.recover('resume'),
  });
  const recovery = new SendRecovery(context, runner);
  const unsubscribeFromBankList = bankListStore.subscribe((state, previous) => {
    if (state.deletionCount !== previous.deletionCount) handleBankDeletion();
  });

  const store = createStore<DeviceState>(() => ({
    ...INITIAL_DATA,
    ...createConnectionActions(context, midiPort, settingsStore),
    ...createTransferActions(context, runner, recovery),
    resumeSend: () => recovery.recover('resume'),
    restoreBackup: () => recovery.recover('restore'),
    dismissInterruptedSend: () => recovery.dismissOffer(),
    setLiveSendEnabled: (isEnabled) => liveSend.setEnabled(isEnabled),
    dispose() {
      unsubscribeFromBankList();
      liveSend.dispose();
      connection.dispose();
    },
  }));

  function handleConnectionChange({ session }: ConnectionState, previous: ConnectionState): void {
    context.setData({});
    if (session === previous.session) return;

    const { settings } = settingsStore.getState();
    liveSend.setSession(session, settings.liveSend);
    if (!settings.isMidiChannelUserSet) store.getState().adoptDeviceChannel();
    recovery.verifyOffer();
  }

  function handleBankDeletion(): void {
    // The deleted bank may have held the phone's only copy of a block that this session wrote.
    connection.state.session?.writtenBlocks.clear();
    void recovery.removeStaleOffer();
  }

  void recovery.refreshOffer();
  void connection.scanPorts();
  return store;
}

function deriveConnectionData(connection: ConnectionState, data: DeviceData): Partial<DeviceData> {
  return {
    status: deriveStatus(connection, data),
    identity: connection.status === 'connected' ? (connection.session?.identity ?? null) : null,
    connectionError: connection.error,
    ports: connection.ports,
    portPair: connection.portPair,
  };
}

function deriveStatus({ status }: ConnectionState, data: DeviceData): DeviceStatus {
  if (status === 'connected' && data.progress !== null) return 'busy';
  // A denied Bluetooth permission does not block USB.
  if (status === 'offline' && data.isBluetoothDenied) return 'accessDenied';
  return status;
}
