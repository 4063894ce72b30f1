import { AppState, type AppStateStatus } from 'react-native';

import { nativeModules } from '@/test/native/support/nativeModuleMocks';

import { NativeAudioVoice } from '../NativeAudioVoice';

jest.mock('expo', () => jest.requireActual('@/test/native/support/nativeModuleMocks').expoMock);

const { CitricAudio } = nativeModules;

test('sends the step table as packed rows', () => {
  new NativeAudioVoice().setStepTable({
    rows: [
      { noteNumber: 0x24, velocity: 0x7f, gateTicks: 0x0c, accent: true },
      { noteNumber: null, velocity: 0, gateTicks: 0, accent: false },
    ],
    stepsPerBeat: 3,
  });

  expect(CitricAudio.setStepTable.mock.calls).toEqual([[[0x010c7f24, 0], 3]]);
});

test('passes the Monitor options in the order of the native parameters', () => {
  new NativeAudioVoice().noteOn(36, 100, { minimumDurationMs: 250, accent: true });

  expect(CitricAudio.noteOn.mock.calls).toEqual([[36, 100, 250, true]]);
});

test('rejects when the audio output cannot start', async () => {
  CitricAudio.startPlayback.mockRejectedValue(new Error('Audio focus denied'));

  await expect(new NativeAudioVoice().startPlayback()).rejects.toThrow('Audio focus denied');
});

test('starts the audio output before the first note', () => {
  new NativeAudioVoice();

  expect(CitricAudio.setForeground.mock.calls).toEqual([[true]]);
});

test.each<[AppStateStatus, boolean]>([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('T13, B17: app state %s sets foreground to %s and keeps playing', (appState, isForeground) => {
  new NativeAudioVoice();
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  CitricAudio.setForeground.mockClear();

  listener(appState);

  expect(CitricAudio.setForeground.mock.calls).toEqual([[isForeground]]);
  expect(CitricAudio.stopPlayback).not.toHaveBeenCalled();
});
