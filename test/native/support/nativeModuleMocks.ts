import { EventEmitter } from 'node:events';

/** Returns an Expo native module with a mock function for each of `functionNames`. */
function createModuleMock<Name extends string>(functionNames: Name[]) {
  const emitter = new EventEmitter();
  const functions = Object.fromEntries(functionNames.map((name) => [name, jest.fn()]));
  return {
    ...(functions as Record<Name, jest.Mock>),
    addListener(eventName: string, listener: (event: unknown) => void) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    listenerCount: (eventName: string) => emitter.listenerCount(eventName),
    emit: (eventName: string, event?: unknown) => emitter.emit(eventName, event),
    reset() {
      emitter.removeAllListeners();
      Object.values(functions).forEach((mock) => mock.mockReset());
    },
  };
}

export const nativeModules = {
  CitricAudio: createModuleMock([
    'setStepTable',
    'setTempo',
    'setMidiChannel',
    'setMuted',
    'noteOn',
    'noteOff',
    'getStatus',
    'setForeground',
    'startPlayback',
    'stopPlayback',
  ]),
  CitricMidi: createModuleMock([
    'listPorts',
    'openConnection',
    'closeConnection',
    'sendMessage',
    'showBluetoothPicker',
  ]),
  ExpoKeyEvent: createModuleMock(['startListening', 'stopListening']),
};

beforeEach(() => Object.values(nativeModules).forEach((nativeModule) => nativeModule.reset()));

/** Replaces the package `expo` in a `jest.mock` factory. */
export const expoMock = {
  requireNativeModule: (name: keyof typeof nativeModules) => nativeModules[name],
  requireOptionalNativeModule: () => null,
};
