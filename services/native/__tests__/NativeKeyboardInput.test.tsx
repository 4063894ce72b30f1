import { KeyCodeMapping } from 'expo-key-event/build/constants/KeyCodeMapping';
import { Platform } from 'react-native';

import type { KeyPress } from '@/services/KeyboardInput';
import { nativeModules } from '@/test/native/support/nativeModuleMocks';

import { NativeKeyboardInput } from '../NativeKeyboardInput';

jest.mock('expo', () => jest.requireActual('@/test/native/support/nativeModuleMocks').expoMock);

const { ExpoKeyEvent } = nativeModules;

/** The library's table for the platform under test is the reference for the app's own. */
const NATIVE_KEYS = Object.fromEntries(
  Object.entries(KeyCodeMapping).map(([nativeKey, code]) => [code, nativeKey]),
);
const EDITOR_CODE_PATTERN = /^(Key.|Digit.|Arrow.+|Space|Backspace|Delete)$/;

function emitKeyPresses(...events: object[]) {
  const keyPresses: KeyPress[] = [];
  new NativeKeyboardInput().subscribe((keyPress) => keyPresses.push(keyPress));
  events.forEach((event) => ExpoKeyEvent.emit('onKeyPress', event));
  return keyPresses;
}

test('reports every editor key by its code name, and no other key', () => {
  const keyPresses = emitKeyPresses(...Object.values(NATIVE_KEYS).map((key) => ({ key })));

  expect(keyPresses).toHaveLength(43);
  expect(keyPresses.map(({ code }) => code)).toEqual(
    Object.keys(NATIVE_KEYS).filter((code) => EDITOR_CODE_PATTERN.test(code)),
  );
});

test.each(['metaKey', 'ctrlKey'])('reports Z with %s as a command', (modifier) => {
  expect(emitKeyPresses({ key: NATIVE_KEYS.KeyZ, [modifier]: true })).toEqual([
    { code: 'KeyZ', isShiftPressed: false, isCommandPressed: true },
  ]);
});

test('reports Shift with an arrow', () => {
  expect(emitKeyPresses({ key: NATIVE_KEYS.ArrowUp, shiftKey: true })).toEqual([
    { code: 'ArrowUp', isShiftPressed: true, isCommandPressed: false },
  ]);
});

test('ignores a key pressed with Alt', () => {
  expect(emitKeyPresses({ key: NATIVE_KEYS.KeyE, altKey: true })).toEqual([]);
});

test('drops the auto-repeat of a note key, which only Android sends', () => {
  const keyPresses = emitKeyPresses(
    { key: NATIVE_KEYS.KeyE, repeat: true },
    { key: NATIVE_KEYS.ArrowRight, repeat: true },
  );

  expect(keyPresses.map(({ code }) => code)).toEqual(
    Platform.select({ android: ['ArrowRight'], ios: ['KeyE', 'ArrowRight'] }),
  );
});

test('replaces the native view on every subscription, to regain the focus', () => {
  const calls: string[] = [];
  ExpoKeyEvent.startListening.mockImplementation(() => calls.push('start'));
  ExpoKeyEvent.stopListening.mockImplementation(() => calls.push('stop'));
  const input = new NativeKeyboardInput();

  input.subscribe(jest.fn());
  input.subscribe(jest.fn());

  expect(calls).toEqual(['stop', 'start', 'stop', 'start']);
});

test('releases the focus when the last listener unsubscribes', () => {
  const input = new NativeKeyboardInput();
  const [unsubscribeFirst, unsubscribeLast] = [
    input.subscribe(jest.fn()),
    input.subscribe(jest.fn()),
  ];
  ExpoKeyEvent.stopListening.mockClear();

  unsubscribeFirst();
  expect(ExpoKeyEvent.stopListening).not.toHaveBeenCalled();
  unsubscribeLast();
  expect(ExpoKeyEvent.stopListening).toHaveBeenCalledTimes(1);
});
