import { FakeMidiPort } from '@/dev/fakes/FakeMidiPort';
import { FakeSettingsStorage } from '@/dev/fakes/FakeSettingsStorage';
import { FakeTd3 } from '@/dev/fakes/FakeTd3';
import type { Bank, BankContent } from '@/domain/bank';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { encodePatternBlock } from '@/formats/patternBlock';
import type { BankRepository } from '@/services/BankRepository';
import type { BankSendPlan } from '@/services/device/sendBank';
import { startAutosave } from '@/stores/autosave';
import { createBankListStore } from '@/stores/bankListStore';
import { createDeviceStore } from '@/stores/deviceStore';
import { createEditorStore } from '@/stores/editorStore';
import { loadWorkingBank } from '@/stores/loadWorkingBank';
import { createSettingsStore } from '@/stores/settingsStore';
import { createToastStore } from '@/stores/toastStore';

import { createTestBankRepository, type TestBankRepository } from './createTestBankRepository';

export interface DeviceHarnessOptions {
  td3?: FakeTd3;
  isAttached?: boolean;
  bankRepository?: TestBankRepository;
  settings?: Partial<Settings>;
}

export type DeviceHarness = Awaited<ReturnType<typeof createDeviceHarness>>;

/** The real device, editor and bank stores on a fake TD-3 and an in-memory SQLite. */
export async function createDeviceHarness({
  td3 = new FakeTd3(),
  isAttached = true,
  bankRepository = createTestBankRepository(),
  settings,
}: DeviceHarnessOptions = {}) {
  await bankRepository.open();
  const midiPort = new FakeMidiPort();
  if (isAttached) midiPort.attachDevice(td3);

  const toastStore = createToastStore();
  const settingsStore = createSettingsStore({
    settings: { ...DEFAULT_SETTINGS, ...settings },
    settingsStorage: new FakeSettingsStorage(),
    toastStore,
  });
  const editorStore = createEditorStore({
    ...(await loadWorkingBank(bankRepository)),
    toastStore,
    settingsStore,
    monitor: { holdNote() {}, releaseNote() {}, playNote() {} },
  });
  const autosave = startAutosave({ editorStore, bankRepository, toastStore });
  const bankListStore = createBankListStore({ bankRepository, editorStore, toastStore, autosave });
  const stores = { editorStore, bankListStore, settingsStore, toastStore };
  const deviceStore = createDeviceStore({ midiPort, bankRepository, ...stores });

  if (isAttached) {
    await new Promise<void>((resolve) => {
      const unsubscribe = deviceStore.subscribe(({ status }) => {
        if (status !== 'connected') return;
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    td3,
    midiPort,
    bankRepository,
    deviceStore,
    ...stores,
    getDevice: deviceStore.getState,
    getEditor: editorStore.getState,
    getToast: () => toastStore.getState().toast,

    /** Runs Send bank and accepts its confirmation, optionally after `changePlan`. */
    async sendBank(bank: Bank, changePlan = (plan: BankSendPlan) => plan) {
      let plan: BankSendPlan | undefined;
      await deviceStore.getState().prepareBankSend(bank, (preparedPlan) => (plan = preparedPlan));
      if (plan) await deviceStore.getState().sendBank(changePlan(plan));
    },

    dispose() {
      deviceStore.getState().dispose();
      bankListStore.getState().dispose();
      autosave.dispose();
    },
  };
}

export function createLoadedTd3(content: BankContent, td3 = new FakeTd3()) {
  content.patterns.forEach((pattern, index) =>
    td3.setPatternBlock(index, encodePatternBlock(pattern)),
  );
  return td3;
}

/** Blocks are compared as hex strings, which is fast and gives a readable difference. */
export function formatBlock(block: Uint8Array) {
  return Buffer.from(block).toString('hex');
}

export function getDeviceBlocks(td3: FakeTd3) {
  return Array.from({ length: 64 }, (_, index) => formatBlock(td3.getPatternBlock(index)));
}

export function getBankBlocks(content: BankContent) {
  return content.patterns.map((pattern) => formatBlock(encodePatternBlock(pattern)));
}

/** Returns the committed banks with source `device`, most recent first. */
export async function loadBackups(bankRepository: BankRepository) {
  const summaries = await bankRepository.listBanks(0, 1000);
  const backups = summaries.filter(({ source }) => source === 'device');
  return (await Promise.all(backups.map(({ id }) => bankRepository.getBank(id)))) as Bank[];
}

/** Returns a live list of the SysEx command bytes that `td3` receives from now on. */
export function recordCommands(td3: FakeTd3) {
  const commands: number[] = [];
  td3.subscribeToInput((message) => commands.push(message[7]));
  return commands;
}

/** Calls `action` just before `td3` handles its `writeNumber`-th write from now, counted from 1. */
export function runAtWrite(td3: FakeTd3, writeNumber: number, action: () => void) {
  let writeCount = 0;
  td3.subscribeToInput((message) => {
    if (message[7] === 0x78 && ++writeCount === writeNumber) action();
  });
}
