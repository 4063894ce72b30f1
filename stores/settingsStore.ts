import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/domain/settings';
import type { SettingsStorage } from '@/services/SettingsStorage';
import { getSettingKey, SETTING_NAMES } from '@/services/storage/loadSettings';
import { createSerialQueue } from '@/services/storage/serialQueue';

import type { ToastStore } from './toastStore';

export interface SettingsState {
  readonly settings: Settings;
  /** Applies `changes` at once and stores them in the background. */
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

interface SettingsStoreDependencies {
  /** The result of `loadSettings`. */
  readonly settings: Settings;
  readonly settingsStorage: SettingsStorage;
  readonly toastStore: ToastStore;
}

export function createSettingsStore({
  settings: initialSettings,
  settingsStorage,
  toastStore,
}: SettingsStoreDependencies): SettingsStore {
  const enqueue = createSerialQueue();
  let storedSettings = initialSettings;

  return createStore<SettingsState>((set, get) => {
    /** Writes every value that differs from storage, so an earlier failed write is repeated. */
    async function writeChangedSettings(): Promise<void> {
      for (const name of SETTING_NAMES) {
        const value = get().settings[name];
        if (value === storedSettings[name]) continue;
        await settingsStorage.setItem(getSettingKey(name), JSON.stringify(value));
        storedSettings = { ...storedSettings, [name]: value };
      }
    }

    function saveSettings(): void {
      enqueue(writeChangedSettings).catch(() => {
        toastStore.getState().showToast({
          tone: 'error',
          message: 'Could not save your settings',
          detail: 'They apply until you close Citric.',
          action: { label: 'Retry', onPress: saveSettings },
        });
      });
    }

    return {
      settings: initialSettings,
      updateSettings(changes) {
        const previous = get().settings;
        const settings = { ...previous, ...changes };
        if (SETTING_NAMES.every((name) => settings[name] === previous[name])) return;
        set({ settings });
        saveSettings();
      },
    };
  });
}
