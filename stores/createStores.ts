import type { Services } from '@/services/Services';
import { loadSettings } from '@/services/storage/loadSettings';

import { type Autosave, startAutosave } from './autosave';
import { type BankListStore, createBankListStore } from './bankListStore';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { createEditorStore, type EditorStore } from './editorStore';
import { loadWorkingBank } from './loadWorkingBank';
import { createMonitor, type Monitor } from './monitor';
import { connectPlayback, getUnaccentedVelocity } from './playback';
import { releaseHangingNotes } from './releaseHangingNotes';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createToastStore, type ToastStore } from './toastStore';
import { createTransportStore, type TransportStore } from './transportStore';

export interface Stores {
  readonly toastStore: ToastStore;
  readonly settingsStore: SettingsStore;
  readonly editorStore: EditorStore;
  readonly transportStore: TransportStore;
  readonly bankListStore: BankListStore;
  readonly deviceStore: DeviceStore;
  readonly monitor: Monitor;
  readonly autosave: Autosave;
  dispose(): void;
}

/** Creates and connects the stores of one root. Rejects if the banks cannot be opened. */
export async function createStores(services: Services): Promise<Stores> {
  const { audioVoice, hostTransport, midiPort, bankRepository, settingsStorage } = services;
  const [settings, workingBank] = await Promise.all([
    loadSettings(settingsStorage),
    bankRepository.open().then(() => loadWorkingBank(bankRepository)),
  ]);

  const toastStore = createToastStore();
  const settingsStore = createSettingsStore({ settings, settingsStorage, toastStore });
  const monitor = createMonitor({
    audioVoice,
    settingsStore,
    getUnaccentedVelocity: () => getUnaccentedVelocity(services, { deviceStore, settingsStore }),
  });
  const editorStore = createEditorStore({ ...workingBank, toastStore, settingsStore, monitor });
  const autosave = startAutosave({ editorStore, bankRepository, toastStore });
  const bankListStore = createBankListStore({ bankRepository, editorStore, toastStore, autosave });
  const deviceStore: DeviceStore = createDeviceStore({
    midiPort,
    bankRepository,
    editorStore,
    bankListStore,
    settingsStore,
    toastStore,
  });
  const transportStore = createTransportStore({
    audioVoice,
    hostTransport,
    editorStore,
    toastStore,
  });
  const disconnectPlayback = connectPlayback(services, { editorStore, deviceStore, settingsStore });
  const stopReleasingNotes = releaseHangingNotes({
    midiPort,
    deviceStore,
    transportStore,
    settingsStore,
  });

  return {
    toastStore,
    settingsStore,
    editorStore,
    transportStore,
    bankListStore,
    deviceStore,
    monitor,
    autosave,
    dispose() {
      disconnectPlayback();
      stopReleasingNotes();
      monitor.releaseNote();
      transportStore.getState().dispose();
      deviceStore.getState().dispose();
      bankListStore.getState().dispose();
      autosave.dispose();
    },
  };
}
