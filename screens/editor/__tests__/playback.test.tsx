import { act, screen } from '@testing-library/react-native';

import { FakeTd3 } from '@/dev/fakes/FakeTd3';
import {
  getFieldValue,
  getSelectedOctave,
  queryElement,
  renderEditor,
  rollPoints,
  tapField,
  touchRoll,
} from '@/test/support/editorDriver';
import { parsePattern } from '@/test/support/parsePattern';
import { advanceTime, press } from '@/test/support/renderApp';

const STEP_DURATION_MS = 125;
const LINE = parsePattern('36 55a 40 41');
const getPlayheadId = () => queryElement(/^playhead-step-/)?.props.testID;

test('Play starts the playhead on step 1, and Stop removes it', async () => {
  await renderEditor(LINE);
  await press('Play');
  await advanceTime(10);
  expect(getPlayheadId()).toBe('playhead-step-1');
  await press('Stop');
  expect(getPlayheadId()).toBeUndefined();
});

test('the sounding key and its octave row light without changing the selection', async () => {
  await renderEditor(LINE);
  await press('Play');
  await advanceTime(1.5 * STEP_DURATION_MS);
  expect(queryElement('key-drawing-7-sounding')).not.toBeNull();
  expect(queryElement('sounding-octave-1')).not.toBeNull();
  expect(getSelectedOctave()).toBe(0);
});

test('an edit during playback is heard in the next step', async () => {
  const { audioVoice } = await renderEditor(LINE);
  await press('Play');
  await advanceTime(STEP_DURATION_MS - 5);
  await touchRoll(rollPoints.cell(2, 3));
  await advanceTime(10);
  expect(audioVoice.soundedRows.map((row) => row.noteNumber)).toEqual([36, 39]);
});

test('a tempo change reaches the engine while playing', async () => {
  const { hostTransport } = await renderEditor(LINE);
  await press('Play');
  await tapField('BPM');
  expect(hostTransport.getSnapshot().tempo).toBe(125);
});

test('opening a pattern loads its tempo while stopped', async () => {
  await renderEditor({ ...LINE, tempo: 140 });
  await press('Slot 2', 'radio');
  expect(getFieldValue('BPM')).toBe('120');
});

test('opening a pattern while playing changes the notes and keeps the tempo', async () => {
  const { audioVoice } = await renderEditor({ ...LINE, tempo: 140 });
  await press('Play');
  await press('Slot 2', 'radio');
  expect(audioVoice.stepTable.rows).toHaveLength(16);
  expect(getFieldValue('BPM')).toBe('140');
});

test('after Stop the tempo is that of the open pattern, which exports use', async () => {
  await renderEditor({ ...LINE, tempo: 140 });
  await press('Play');
  await press('Slot 2', 'radio');
  await press('Stop');
  expect(getFieldValue('BPM')).toBe('120');
});

test('T13: the playhead follows the step that the engine reports', async () => {
  const { hostTransport } = await renderEditor(LINE);
  await press('Play');
  act(() => hostTransport.seek(100.5));
  await advanceTime(10);
  expect(getPlayheadId()).toBe('playhead-step-3');
});

test('an interruption by the system shows Play again', async () => {
  const { hostTransport } = await renderEditor(LINE);
  await press('Play');
  act(() => hostTransport.stop());
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('an audio output that cannot start is reported', async () => {
  const { audioVoice } = await renderEditor(LINE);
  jest.spyOn(audioVoice, 'startPlayback').mockRejectedValue(new Error('session is busy'));
  await press('Play');
  expect(screen.getByText('Playback could not start')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

describe('output', () => {
  const getOutput = ({ isMuted, midiChannel, stepTable }) => ({
    isMuted,
    midiChannel,
    velocities: stepTable.rows.slice(0, 2).map((row) => row.velocity),
  });

  async function renderConnected() {
    const services = await renderEditor(LINE);
    const td3 = new FakeTd3({ inputChannel: 2, accentThreshold: 95 });
    act(() => services.midiPort.attachDevice(td3));
    await advanceTime(100);
    return { ...services, td3 };
  }

  test('T9: a TD-3 gets its own channel and plain notes below its threshold', async () => {
    const { audioVoice } = await renderConnected();
    expect(getOutput(audioVoice)).toEqual({ isMuted: true, midiChannel: 2, velocities: [64, 127] });
  });

  test('after an unplug the voice sounds, with velocities 100 and 127', async () => {
    const { audioVoice, midiPort, td3 } = await renderConnected();
    act(() => midiPort.detachDevice(td3));
    await advanceTime(100);
    expect(getOutput(audioVoice)).toMatchObject({ isMuted: false, velocities: [100, 127] });
  });
});
