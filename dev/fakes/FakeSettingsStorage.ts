import type { SettingsStorage } from '@/services/SettingsStorage';

/** In-memory AsyncStorage. Pass the same instance to a second root to simulate a restart. */
export class FakeSettingsStorage implements SettingsStorage {
  readonly items = new Map<string, string>();
  /** While true, every call rejects. */
  isFailing = false;

  async getItem(key: string): Promise<string | null> {
    if (this.isFailing) throw new Error(`Injected failure of getItem(${key})`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFailing) throw new Error(`Injected failure of setItem(${key})`);
    this.items.set(key, value);
  }
}
