import type { Settings } from '@/domain/settings';

import { useSettingsStore } from './useStores';

/** Returns one setting and its setter. A change of any other setting causes no render. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const value = useSettingsStore((state) => state.settings[name]);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return [value, (newValue) => updateSettings({ [name]: newValue })];
}
