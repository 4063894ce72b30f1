import * as v from 'valibot';

import type { Bank } from '@/domain/bank';

import {
  BankRecordSchema,
  decodeBank,
  encodeBank,
  SummaryRecordSchema,
  type SummaryRecord,
} from './bankRecord';
import type { SharedDirectory } from './SharedDirectory';

const INDEX_PATH = 'index.json';
const SETTINGS_PATH = 'settings.json';
const FILE_EXTENSION = '.json';

/** The app writes `snapshots` for the plugin; the plugin writes `inbox` for the app. */
export type BankDirectory = 'snapshots' | 'inbox';

/** The app's settings, by `SettingsStorage` key. */
export const SettingItemsSchema = v.record(v.string(), v.string());
export type SettingItems = v.InferOutput<typeof SettingItemsSchema>;

/** The layout of the App Group. A read rejects if its file is damaged. */
export class SharedFiles {
  constructor(private readonly directory: SharedDirectory) {}

  /** Lists the snapshots, most recently updated first. */
  async readIndex(): Promise<SummaryRecord[]> {
    return (await this.readJson(INDEX_PATH, v.array(SummaryRecordSchema))) ?? [];
  }

  writeIndex(records: readonly SummaryRecord[]): Promise<void> {
    return this.directory.writeFile(INDEX_PATH, JSON.stringify(records));
  }

  async listBankIds(bankDirectory: BankDirectory): Promise<string[]> {
    const fileNames = await this.directory.listFiles(bankDirectory);
    return fileNames
      .filter((name) => name.endsWith(FILE_EXTENSION))
      .map((name) => name.slice(0, -FILE_EXTENSION.length));
  }

  async readBank(bankDirectory: BankDirectory, bankId: string): Promise<Bank | null> {
    const record = await this.readJson(getBankPath(bankDirectory, bankId), BankRecordSchema);
    return record && decodeBank(record);
  }

  writeBank(bankDirectory: BankDirectory, bank: Bank): Promise<void> {
    const text = JSON.stringify(encodeBank(bank));
    return this.directory.writeFile(getBankPath(bankDirectory, bank.id), text);
  }

  deleteBank(bankDirectory: BankDirectory, bankId: string): Promise<void> {
    return this.directory.deleteFile(getBankPath(bankDirectory, bankId));
  }

  async readSettings(): Promise<SettingItems> {
    return (await this.readJson(SETTINGS_PATH, SettingItemsSchema)) ?? {};
  }

  writeSettings(items: SettingItems): Promise<void> {
    return this.directory.writeFile(SETTINGS_PATH, JSON.stringify(items));
  }

  private async readJson<Value>(
    filePath: string,
    schema: v.GenericSchema<Value>,
  ): Promise<Value | null> {
    const text = await this.directory.readFile(filePath);
    return text === null ? null : v.parse(schema, JSON.parse(text));
  }
}

function getBankPath(bankDirectory: BankDirectory, bankId: string): string {
  return `${bankDirectory}/${bankId}${FILE_EXTENSION}`;
}
