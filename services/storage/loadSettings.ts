import * as v from 'valibot';

import { BACKGROUND_NAMES } from '@/constants/backgrounds';
import {
  DEFAULT_SETTINGS,
  KEY_LAYOUTS,
  MIDI_CHANNEL_RANGE,
  MONITOR_MS_RANGE,
  THEME_MODES,
  UNACCENTED_VELOCITY_RANGE,
  type Settings,
} from '@/domain/settings';
import type { SettingsStorage } from '@/services/SettingsStorage';

export type SettingName = keyof Settings;

function createRangeSchema(range: { min: number; max: number }): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(range.min), v.maxValue(range.max));
}

const SETTING_SCHEMAS: { [Name in SettingName]: v.GenericSchema<Settings[Name]> } = {
  midiChannel: createRangeSchema(MIDI_CHANNEL_RANGE),
  isMidiChannelUserSet: v.boolean(),
  unaccentedVelocity: createRangeSchema(UNACCENTED_VELOCITY_RANGE),
  monitorMs: createRangeSchema(MONITOR_MS_RANGE),
  keyLayout: v.picklist(KEY_LAYOUTS),
  liveSend: v.boolean(),
  background: v.picklist(BACKGROUND_NAMES),
  themeMode: v.picklist(THEME_MODES),
  isMonitorEnabled: v.boolean(),
  isAdvanceEnabled: v.boolean(),
  isKeyHintDismissed: v.boolean(),
};

export const SETTING_NAMES = Object.keys(SETTING_SCHEMAS) as SettingName[];

/** Each setting has its own key, so a damaged value or a failed read affects no other setting. */
export function getSettingKey(name: SettingName): string {
  return `settings.${name}`;
}

/** Never rejects: a value that is missing, unreadable or invalid takes its default. */
export async function loadSettings(settingsStorage: SettingsStorage): Promise<Settings> {
  const entries = await Promise.all(
    SETTING_NAMES.map(async (name) => [name, await loadSetting(settingsStorage, name)]),
  );
  return Object.fromEntries(entries);
}

async function loadSetting(
  settingsStorage: SettingsStorage,
  name: SettingName,
): Promise<Settings[SettingName]> {
  const json = await settingsStorage.getItem(getSettingKey(name)).catch(() => null);
  const schema: v.GenericSchema<unknown, Settings[SettingName]> = SETTING_SCHEMAS[name];
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : DEFAULT_SETTINGS[name];
}
