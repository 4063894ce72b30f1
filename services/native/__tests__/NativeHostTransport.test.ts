import { nativeModules } from '@/test/native/support/nativeModuleMocks';

import { NativeHostTransport } from '../NativeHostTransport';

jest.mock('expo', () => jest.requireActual('@/test/native/support/nativeModuleMocks').expoMock);

const { CitricAudio } = nativeModules;

test('reports no step while the engine has none', () => {
  CitricAudio.getStatus.mockReturnValue({ tempo: 133, isPlaying: false, stepIndex: -1 });

  expect(new NativeHostTransport().getSnapshot()).toEqual({
    tempo: 133,
    isPlaying: false,
    stepIndex: null,
  });
});

test("T13: events that were queued during a pause all report the engine's current step", () => {
  const stepIndexes: (number | null)[] = [];
  new NativeHostTransport().subscribe(({ stepIndex }) => stepIndexes.push(stepIndex));

  CitricAudio.getStatus.mockReturnValue({ tempo: 120, isPlaying: true, stepIndex: 0 });
  CitricAudio.emit('onEngineStatusChanged');
  CitricAudio.getStatus.mockReturnValue({ tempo: 120, isPlaying: true, stepIndex: 11 });
  CitricAudio.emit('onEngineStatusChanged');
  CitricAudio.emit('onEngineStatusChanged');

  expect(stepIndexes).toEqual([0, 11, 11]);
});

test('stops reporting after unsubscribing', () => {
  const listener = jest.fn();
  new NativeHostTransport().subscribe(listener)();

  CitricAudio.emit('onEngineStatusChanged');

  expect(listener).not.toHaveBeenCalled();
});
