import { FakeSettingsStorage } from '@/dev/fakes/FakeSettingsStorage';
import type { Bank } from '@/domain/bank';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { startAutosave } from '@/stores/autosave';
import { createBankListStore } from '@/stores/bankListStore';
import { createEditorStore } from '@/stores/editorStore';
import { createSettingsStore } from '@/stores/settingsStore';
import { createToastStore, type Toast } from '@/stores/toastStore';

import { createTestBankRepository } from './createTestBankRepository';

/** The editor, autosave and the bank list on a repository that holds `banks`. The first is open. */
export async function createStorageFixture(banks: Bank[], repository = createTestBankRepository()) {
  for (const bank of banks) await repository.saveBank(bank);
  await repository.saveSelection({ bankId: banks[0].id, patternIndex: 0 });
  repository.writeLog.length = 0;

  const toastStore = createToastStore();
  const toasts: Toast[] = [];
  toastStore.subscribe(({ toast }) => toast && toasts.push(toast));
  const settingsStore = createSettingsStore({
    settings: DEFAULT_SETTINGS,
    settingsStorage: new FakeSettingsStorage(),
    toastStore,
  });
  const monitor = { holdNote() {}, releaseNote() {}, playNote() {} };
  const editorStore = createEditorStore({
    bank: banks[0],
    patternIndex: 0,
    toastStore,
    settingsStore,
    monitor,
  });
  const dependencies = { editorStore, bankRepository: repository, toastStore };
  const autosave = startAutosave(dependencies);
  const bankListStore = createBankListStore({ ...dependencies, autosave });
  await bankListStore.getState().refreshBanks();

  return {
    repository,
    autosave,
    toasts,
    bankListStore,
    getEditor: editorStore.getState,
    getBankList: bankListStore.getState,
    /** Sets the pitch of step 1 of the open pattern. */
    editPitch: (pitch: number) => editorStore.getState().setStepNote(0, { pitch, octave: 0 }),
  };
}
