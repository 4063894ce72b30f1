import { compilePattern } from '@/domain/compilePattern';
import type { ClockSource } from '@/services/HostTransport';
import { parsePattern } from '@/test/support/parsePattern';

import { FakeAudioVoice, MAX_LOG_LENGTH } from '../FakeAudioVoice';
import { FakeHostTransport } from '../FakeHostTransport';

const STEP_MS = 125;

function createFakes(clockSource: ClockSource) {
  const transport = new FakeHostTransport(clockSource);
  const voice = new FakeAudioVoice(transport);
  voice.setStepTable(compilePattern(parsePattern('36 . 40 41'), { unaccentedVelocity: 100 }));
  const getSoundedNotes = () => voice.soundedRows.map((row) => row.noteNumber);
  return { transport, voice, getSoundedNotes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('steps through the table at the tempo', async () => {
  const { transport, voice, getSoundedNotes } = createFakes('internal');
  voice.setTempo(60);
  await voice.startPlayback();
  jest.advanceTimersByTime(5 * 250);

  expect(getSoundedNotes()).toEqual([36, 40, 41, 36]);
  expect(transport.getSnapshot()).toEqual({ tempo: 60, isPlaying: true, stepIndex: 1 });
});

test('runs no timer while stopped', async () => {
  const { voice } = createFakes('internal');
  await voice.startPlayback();
  voice.stopPlayback();

  expect(jest.getTimerCount()).toBe(0);
});

test('leaves tempo and transport to a host', async () => {
  const { transport, voice } = createFakes('host');
  voice.setTempo(60);
  await voice.startPlayback();

  expect(transport.getSnapshot()).toEqual({ tempo: 120, isPlaying: false, stepIndex: null });
});

test('follows a host’s count-in and loop', () => {
  const { transport, getSoundedNotes } = createFakes('host');
  transport.seek(-0.25);
  transport.setLoop({ start: 0, end: 0.75 });
  transport.start();
  jest.advanceTimersByTime(6 * STEP_MS);

  expect(getSoundedNotes()).toEqual([41, 36, 40, 36, 40]);
});

test('bounds its logs', async () => {
  const { voice } = createFakes('internal');
  await voice.startPlayback();
  jest.advanceTimersByTime(2 * MAX_LOG_LENGTH * STEP_MS);

  expect(voice.soundedRows).toHaveLength(MAX_LOG_LENGTH);
});
