import type { SettingsStorage } from '@/services/SettingsStorage';
import { getSettingKey } from '@/services/storage/loadSettings';

import type { PluginProject } from './PluginProject';
import type { SettingItems, SharedFiles } from './SharedFiles';

/** Opening the editor must not change how a project plays, so these never follow the app later. */
const PLAYBACK_KEYS = [getSettingKey('midiChannel'), getSettingKey('unaccentedVelocity')];

const FIXED_ITEMS: SettingItems = {
  // A TD-3 that connects does not move the project to its channel.
  [getSettingKey('isMidiChannelUserSet')]: 'true',
  // The plugin has no live send switch, and several instances would write to the same slots.
  [getSettingKey('liveSend')]: 'false',
  // The first-launch hint would cover the grid of every new instance.
  [getSettingKey('isKeyHintDismissed')]: 'true',
};

/** Reads the project's settings over the app's. A change belongs to the project alone. */
export function createPluginSettingsStorage(
  project: PluginProject,
  files: SharedFiles,
): SettingsStorage {
  const appItems = files.readSettings().catch((): SettingItems => ({}));

  async function setItem(key: string, value: string): Promise<void> {
    project.updateDocument({ settings: { ...project.getDocument().settings, [key]: value } });
  }

  async function getItem(key: string): Promise<string | null> {
    const ownValue = FIXED_ITEMS[key] ?? project.getDocument().settings[key];
    if (ownValue !== undefined) return ownValue;

    // JSON null stands for the default value.
    const appValue = (await appItems)[key] ?? 'null';
    if (PLAYBACK_KEYS.includes(key)) await setItem(key, appValue);
    return appValue;
  }

  return { getItem, setItem };
}
