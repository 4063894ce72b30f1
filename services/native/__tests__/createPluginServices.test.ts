import { EventEmitter } from 'node:events';

import { createPluginServices } from '../createPluginServices';

const mockEmitter = new EventEmitter();
const mockModule = {
  getState: jest.fn(),
  getTransport: jest.fn(),
  setStepTable: jest.fn(),
  readFile: async () => null,
  addListener(eventName: string, listener: () => void) {
    mockEmitter.on(eventName, listener);
    return { remove: () => mockEmitter.off(eventName, listener) };
  },
};

// The proxy defers each lookup, because the bindings load before `mockModule` exists.
jest.mock('expo', () => {
  const requireModule = () => new Proxy({}, { get: (_, name) => Reflect.get(mockModule, name) });
  return { requireNativeModule: requireModule, requireOptionalNativeModule: requireModule };
});

function setRevision(revision: number) {
  mockModule.getState.mockReturnValue({ revision, document: '', hasRefusedState: false });
}

beforeEach(() => {
  mockEmitter.removeAllListeners();
  setRevision(3);
});

test('a write carries the revision that the editor started from', () => {
  const { audioVoice } = createPluginServices('first');
  setRevision(4);

  audioVoice.setStepTable({
    rows: [{ noteNumber: 0x24, velocity: 0x64, gateTicks: 0x0c, accent: false }],
    stepsPerBeat: 4,
  });

  expect(mockModule.setStepTable).toHaveBeenCalledWith('first', 3, [0x0c6424], 4);
});

test('a restore event reports the restore', () => {
  const listener = jest.fn();
  createPluginServices('first').project.subscribeToRestore(listener);
  expect(listener).not.toHaveBeenCalled();

  setRevision(4);
  mockEmitter.emit('onStateRestored', { instanceId: 'first' });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a restore between creation and subscription is not missed', () => {
  const { project } = createPluginServices('first');
  const listener = jest.fn();
  setRevision(4);

  project.subscribeToRestore(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('B6: transport and key events reach only their own instance', () => {
  const listeners = ['first', 'second'].map((instanceId) => {
    const { hostTransport, keyboardInput } = createPluginServices(instanceId);
    const listener = jest.fn();
    hostTransport.subscribe(listener);
    keyboardInput.subscribe(listener);
    return listener;
  });
  const keyPress = { code: 'KeyE', isShiftPressed: false, isCommandPressed: false };
  mockModule.getTransport.mockReturnValue({ tempo: 133.5, isPlaying: false, stepIndex: -1 });

  mockEmitter.emit('onHostTransportChanged', { instanceId: 'second' });
  mockEmitter.emit('onKeyPressed', { instanceId: 'second', ...keyPress });

  expect(listeners.map(({ mock }) => mock.calls.flat())).toEqual([
    [],
    [{ tempo: 133.5, isPlaying: false, stepIndex: null }, keyPress],
  ]);
});
