import type { BankSendPlan } from '@/services/device/sendBank';
import { createStores, type Stores } from '@/stores/createStores';
import { createSampleBankContent } from '@/test/support/arbitraries';
import { createLoadedTd3 } from '@/test/support/createDeviceHarness';
import { createTestServices } from '@/test/support/createTestServices';

import { ObservedTd3 } from './ObservedTd3';
import type { Random } from './Random';
import { StorageModel } from './StorageModel';

/** Exceeds a request's timeout, the resynchronization after it, and a transfer queued behind. */
const SETTLING_TIME_MS = 15_000;

/** The app's real stores and repository on a phone with two TD-3 units. Needs fake timers. */
export class Simulation {
  services = createTestServices();
  stores!: Stores;
  readonly storageModel = new StorageModel(() => this.services.bankRepository);
  readonly units = [
    new ObservedTd3(this.storageModel, { readDelayMs: 4, writeDelayMs: 12 }),
    new ObservedTd3(this.storageModel, { firmware: '2.0.1', chunkLength: 32, sendsClock: true }),
  ];
  readonly attachedUnits = new Set([this.units[0]]);
  /** The Send bank confirmation that the user has not answered. */
  sendPlan: BankSendPlan | null = null;
  isKeyHeld = false;
  resumeStorage: (() => void) | null = null;
  private pendingTasks = new Set<Promise<unknown>>();

  constructor(readonly random: Random) {
    this.units.forEach((unit, index) => createLoadedTd3(createSampleBankContent(index), unit));
  }

  get editor() {
    return this.stores.editorStore.getState();
  }

  get device() {
    return this.stores.deviceStore.getState();
  }

  get bankList() {
    return this.stores.bankListStore.getState();
  }

  get pendingTaskCount() {
    return this.pendingTasks.size;
  }

  /** Lets `task` overlap the next actions. Its rejection is unhandled, which fails the test. */
  startTask(task: Promise<unknown>) {
    const { pendingTasks } = this;
    pendingTasks.add(task);
    void task.finally(() => pendingTasks.delete(task));
  }

  async launchApp() {
    this.attachedUnits.forEach((unit) => this.services.midiPort.attachDevice(unit));
    this.stores = await createStores(this.services);
    this.storageModel.recordEditorBank(this.editor.bank);
    this.stores.editorStore.subscribe(({ bank }, previous) => {
      if (bank !== previous.bank) this.storageModel.recordEditorBank(bank);
    });
  }

  /** Ends the process: nothing that it has not committed reaches the database or a unit. */
  killApp() {
    const { bankRepository, midiPort, settingsStorage } = this.services;
    this.storageModel.readWriteLog();
    this.services = createTestServices({ bankRepository: bankRepository.reopen() });
    settingsStorage.items.forEach((value, key) =>
      this.services.settingsStorage.items.set(key, value),
    );
    bankRepository.suspendCalls();
    bankRepository.database.close();
    this.stores.dispose();
    this.units.forEach((unit) => midiPort.detachDevice(unit));

    this.pendingTasks = new Set();
    this.sendPlan = null;
    this.isKeyHeld = false;
    this.resumeStorage = null;
  }

  repairStorage() {
    const { bankRepository, settingsStorage } = this.services;
    bankRepository.clearFailures();
    bankRepository.database.onStatement = () => {};
    settingsStorage.isFailing = false;
    this.resumeStorage?.();
    this.resumeStorage = null;
  }

  /** Ends every fault and every touch, and runs the timers until all work must have finished. */
  async waitUntilIdle() {
    this.repairStorage();
    this.units.forEach((unit) => unit.setReplyLimit(null));
    this.releaseKey();
    const transport = this.stores.transportStore.getState();
    if (transport.isPlaying) transport.togglePlayback();
    // Autosave must recover by itself, and its longest retry delay is 30 s.
    await jest.advanceTimersByTimeAsync(30_000 + SETTLING_TIME_MS);
  }

  releaseKey() {
    if (this.isKeyHeld) this.stores.monitor.releaseNote();
    this.isKeyHeld = false;
  }
}
