import { Platform } from 'react-native';

import { nativeModules } from '@/test/native/support/nativeModuleMocks';

import { createNativeServices } from '../createNativeServices';

jest.mock('expo', () => jest.requireActual('@/test/native/support/nativeModuleMocks').expoMock);
jest.mock('expo-sqlite', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test("the app's MIDI port carries the sequenced notes", async () => {
  await createNativeServices().midiPort.open(null, '2');

  expect(nativeModules.CitricMidi.openConnection.mock.calls).toEqual([
    [expect.any(String), null, '2', true],
  ]);
});

test('only iOS offers the Bluetooth picker', () => {
  const { midiPort } = createNativeServices();

  expect(midiPort.showBluetoothPicker !== undefined).toBe(Platform.OS === 'ios');
});
