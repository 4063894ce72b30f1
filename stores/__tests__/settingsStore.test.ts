import { FakeSettingsStorage } from '@/dev/fakes/FakeSettingsStorage';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { loadSettings } from '@/services/storage/loadSettings';

import { createSettingsStore } from '../settingsStore';
import { createToastStore } from '../toastStore';

function createFixture() {
  const settingsStorage = new FakeSettingsStorage();
  const toastStore = createToastStore();
  const store = createSettingsStore({ settings: DEFAULT_SETTINGS, settingsStorage, toastStore });
  return { store, settingsStorage, toastStore, updateSettings: store.getState().updateSettings };
}

const waitForWrites = () => new Promise(setImmediate);

test('every setting survives a restart', async () => {
  const { settingsStorage, updateSettings } = createFixture();
  const expected: Settings = {
    midiChannel: 16,
    isMidiChannelUserSet: true,
    unaccentedVelocity: 1,
    monitorMs: 1000,
    keyLayout: 'azerty',
    liveSend: true,
    background: 'Grape',
    themeMode: 'system',
    isMonitorEnabled: false,
    isAdvanceEnabled: false,
    isKeyHintDismissed: true,
  };
  updateSettings(expected);
  await waitForWrites();

  expect(await loadSettings(settingsStorage)).toEqual(expected);
});

test('a burst of changes writes only the last value of the changed setting', async () => {
  const { settingsStorage, updateSettings } = createFixture();
  const setItem = jest.spyOn(settingsStorage, 'setItem');
  for (const monitorMs of [300, 400, 500]) updateSettings({ monitorMs });
  await waitForWrites();

  expect(setItem.mock.calls).toEqual([['settings.monitorMs', '500']]);
});

test('an unchanged value notifies no subscriber', () => {
  const { store, updateSettings } = createFixture();
  const listener = jest.fn();
  store.subscribe(listener);
  updateSettings({ midiChannel: DEFAULT_SETTINGS.midiChannel });

  expect(listener).not.toHaveBeenCalled();
});

test('a failed write keeps the value, and Retry on its toast stores it', async () => {
  const { store, settingsStorage, toastStore, updateSettings } = createFixture();
  settingsStorage.isFailing = true;
  updateSettings({ midiChannel: 7 });
  await waitForWrites();
  expect(store.getState().settings.midiChannel).toBe(7);

  settingsStorage.isFailing = false;
  toastStore.getState().toast?.action?.onPress();
  await waitForWrites();

  expect((await loadSettings(settingsStorage)).midiChannel).toBe(7);
});
