import type { BankRepository } from '@/services/BankRepository';
import type { Services } from '@/services/Services';
import type { SettingsStorage } from '@/services/SettingsStorage';
import { getSettingKey, loadSettings, SETTING_NAMES } from '@/services/storage/loadSettings';
import { createSerialQueue } from '@/services/storage/serialQueue';

import type { AppActivity } from './AppActivity';
import { BankMirror } from './BankMirror';
import { importInbox } from './importInbox';
import type { SharedDirectory } from './SharedDirectory';
import { SharedFiles } from './SharedFiles';

type StorageServices = Pick<Services, 'bankRepository' | 'settingsStorage'>;

/** The app's side of the App Group: publishes banks and settings, and imports the plugin's banks. */
export function shareWithPlugin<AppServices extends StorageServices>(
  services: AppServices,
  directory: SharedDirectory,
  appActivity: AppActivity,
): AppServices {
  const files = new SharedFiles(directory);
  return {
    ...services,
    bankRepository: shareBanks(services.bankRepository, files, appActivity),
    settingsStorage: shareSettings(services.settingsStorage, files),
  };
}

function shareBanks(
  repository: BankRepository,
  files: SharedFiles,
  appActivity: AppActivity,
): BankRepository {
  const mirror = new BankMirror(repository, files, appActivity);
  const listeners = new Set<() => void>();
  const enqueue = createSerialQueue();
  let isOpen = false;

  async function receiveBanks(): Promise<void> {
    const importedCount = await enqueue(() => importInbox(files, repository)).catch((error) => {
      console.warn('Listing the App Group inbox failed', error);
      return 0;
    });
    if (importedCount === 0) return;
    mirror.scheduleUpdate('all');
    listeners.forEach((listener) => listener());
  }

  appActivity.subscribe(() => {
    if (isOpen && appActivity.isActive()) void receiveBanks();
  });

  return {
    async open() {
      await repository.open();
      isOpen = true;
      mirror.scheduleUpdate('all');
      await receiveBanks();
    },
    async saveBank(bank) {
      await repository.saveBank(bank);
      mirror.scheduleUpdate('all', bank.id);
    },
    async savePattern(bankId, pattern, updatedAt) {
      await repository.savePattern(bankId, pattern, updatedAt);
      mirror.scheduleUpdate('recent', bankId);
    },
    async renameBank(bankId, name) {
      await repository.renameBank(bankId, name);
      mirror.scheduleUpdate('all');
    },
    async deleteBank(bankId) {
      try {
        // First, so that the plugin never skips a safety backup because of a deleted bank.
        await files.deleteBank('snapshots', bankId);
        await repository.deleteBank(bankId);
      } finally {
        mirror.scheduleUpdate('all');
      }
    },
    subscribeToExternalChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    listBanks: (offset, limit) => repository.listBanks(offset, limit),
    getBank: (bankId) => repository.getBank(bankId),
    findBankWithContent: (content) => repository.findBankWithContent(content),
    isBlockBackedUp: (patternIndex, block) => repository.isBlockBackedUp(patternIndex, block),
    getSelection: () => repository.getSelection(),
    saveSelection: (selection) => repository.saveSelection(selection),
    getSendRecord: () => repository.getSendRecord(),
    saveSendRecord: (record) => repository.saveSendRecord(record),
  };
}

function shareSettings(storage: SettingsStorage, files: SharedFiles): SettingsStorage {
  const enqueue = createSerialQueue();

  function publishSettings(): void {
    enqueue(async () => {
      const settings = await loadSettings(storage);
      const entries = SETTING_NAMES.map((name) => [
        getSettingKey(name),
        JSON.stringify(settings[name]),
      ]);
      await files.writeSettings(Object.fromEntries(entries));
    }).catch((error) => console.warn('Writing the App Group settings failed', error));
  }

  publishSettings();
  return {
    getItem: (key) => storage.getItem(key),
    async setItem(key, value) {
      await storage.setItem(key, value);
      publishSettings();
    },
  };
}
