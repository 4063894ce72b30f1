import { fireEvent, screen } from '@testing-library/react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { FakeTd3 } from '@/dev/fakes/FakeTd3';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { loadSettings } from '@/services/storage/loadSettings';

import { createTestServices } from '../support/createTestServices';
import { advanceTime, openTab, press, renderApp } from '../support/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '7.8.9' } }));

async function renderSettings(services = createTestServices()) {
  await renderApp(services);
  await openTab('Settings');
  return services;
}

async function attachDevice({ midiPort }: ReturnType<typeof createTestServices>) {
  midiPort.attachDevice(new FakeTd3({ inputChannel: 5 }));
  await advanceTime(1000);
}

test('every control stores its setting', async () => {
  const { settingsStorage } = await renderSettings();
  await press('Raise MIDI channel');
  await press('Live send by default', 'switch');
  fireEvent(screen.getByLabelText('Unaccented velocity'), 'valueChange', 80);
  fireEvent(screen.getByLabelText('Monitor note length'), 'valueChange', 600);
  await press('AZERTY', 'radio');
  await press('Tangerine', 'radio');
  await press('System', 'radio');

  expect(await loadSettings(settingsStorage)).toEqual({
    ...DEFAULT_SETTINGS,
    midiChannel: 2,
    isMidiChannelUserSet: true,
    liveSend: true,
    unaccentedVelocity: 80,
    monitorMs: 600,
    keyLayout: 'azerty',
    background: 'Tangerine',
    themeMode: 'system',
  });
});

test('stored settings are shown, and an unreadable one takes its default alone', async () => {
  const services = createTestServices();
  services.settingsStorage.items.set('settings.background', '"Grape"');
  services.settingsStorage.items.set('settings.monitorMs', '{"damaged');
  await renderSettings(services);

  expect(screen.getByRole('radio', { name: 'Grape' })).toBeChecked();
  expect(screen.getByLabelText('Monitor note length')).toHaveAccessibilityValue({ text: '250 ms' });
});

test.each([
  ['1', 'Lower MIDI channel'],
  ['16', 'Raise MIDI channel'],
])('on channel %s, "%s" is disabled', async (channel, name) => {
  const services = createTestServices();
  services.settingsStorage.items.set('settings.midiChannel', channel);
  await renderSettings(services);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a channel that the user set is kept when a device connects', async () => {
  const services = await renderSettings();
  await press('Raise MIDI channel');
  await attachDevice(services);

  expect(screen.getByLabelText('MIDI channel 2')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Follow the device' })).not.toBeChecked();
});

test('"Follow the device" adopts the channel of the connected device', async () => {
  const services = await renderSettings();
  await press('Raise MIDI channel');
  await attachDevice(services);
  await press('Follow the device', 'switch');

  expect(screen.getByLabelText('MIDI channel 5')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Follow the device' })).toBeChecked();
});

test('the Light theme applies at once', async () => {
  await renderSettings();
  expect(screen.getByText('Privacy')).toHaveStyle({ color: DARK_COLORS.text });
  await press('Light', 'radio');

  expect(screen.getByText('Privacy')).toHaveStyle({ color: LIGHT_COLORS.text });
});

test('a setting that cannot be stored shows a toast and stays in effect', async () => {
  const { settingsStorage } = await renderSettings();
  settingsStorage.isFailing = true;
  await press('AZERTY', 'radio');

  expect(screen.getByText('Could not save your settings')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'AZERTY' })).toBeChecked();
});

test('About shows the version, the privacy statement and the disclaimer', async () => {
  await renderSettings();

  expect(screen.getByText('7.8.9')).toBeOnTheScreen();
  expect(screen.getByText(/Citric collects no data/)).toBeOnTheScreen();
  expect(screen.getByText(/not affiliated with Behringer/)).toBeOnTheScreen();
});

test('a row of the licence list expands to its text', async () => {
  await renderSettings();
  await press('Open-source licences');
  expect(screen.queryByText(/Cole Bemis/)).toBeNull();
  await press('Feather icons');

  expect(screen.getByText(/Cole Bemis/)).toBeOnTheScreen();
});
