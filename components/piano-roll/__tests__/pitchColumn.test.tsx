import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import {
  fireTouch,
  getCursorStepNumber,
  getDrawnTexts,
  getSelectedOctave,
  getStepTexts,
  playKeys,
  queryElement,
  renderEditor,
  rollPoints,
  touchRoll,
  typeKey,
} from '@/test/support/editorDriver';
import { parsePattern } from '@/test/support/parsePattern';
import { advanceTime, press, renderApp } from '@/test/support/renderApp';

import { OCTAVE_HOLD_MS } from '../touch/octaveTouch';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
}));

const { key, octave, header, cell } = rollPoints;
const getKeyTexts = (pitch) => getDrawnTexts(new RegExp(`^key-drawing-${pitch}-`));
const listCalls = ({ monitorCalls }) => monitorCalls.map((call) => call.noteNumber ?? call.type);

describe('keys', () => {
  test('every key is labelled, and the two Cs carry the octave number', async () => {
    await renderApp();
    const labels = Array.from({ length: 13 }, (_, pitch) => getKeyTexts(pitch));
    expect(labels.join(' ')).toBe('C2 C# D D# E F F# G G# A A# B C3');
  });

  test('touch down presses, highlights, ticks and sounds the key without editing', async () => {
    const { audioVoice } = await renderApp();
    selectionAsync.mockClear();

    fireTouch('down', key(7));

    expect(queryElement('key-drawing-7-pressed')).not.toBeNull();
    expect(queryElement('row-highlight-7')).not.toBeNull();
    expect(selectionAsync).toHaveBeenCalledTimes(1);
    expect(audioVoice.monitorCalls).toEqual([
      { type: 'noteOn', noteNumber: 43, velocity: 100, minimumDurationMs: 250, accent: false },
    ]);
    expect(getStepTexts(1)).toEqual(['C 2']);
  });

  test('a drag auditions legato and writes only the last key', async () => {
    const { audioVoice } = await renderApp();
    await touchRoll(key(2), key(3), key(4));
    expect(listCalls(audioVoice)).toEqual([38, 39, 40, 'noteOff']);
    expect(getStepTexts(2)).toEqual(['E 2', 'C 2']);
  });

  test('a release outside the column cancels', async () => {
    const { audioVoice } = await renderApp();
    await touchRoll(key(4), cell(6, 4));
    expect(getStepTexts()).toEqual(Array(16).fill('C 2'));
    expect(listCalls(audioVoice)).toEqual([40, 'noteOff']);
  });

  test('a touch that the system cancels writes nothing and ends its note', async () => {
    const { audioVoice } = await renderApp();
    fireTouch('down', key(4));
    fireTouch('cancel', key(4));
    expect(getStepTexts(1)).toEqual(['C 2']);
    expect(listCalls(audioVoice)).toEqual([40, 'noteOff']);
  });

  test('two overlapping fingers enter both notes, and the second keeps sounding', async () => {
    const { audioVoice } = await renderApp();
    fireTouch('down', key(4), 0);
    fireTouch('down', key(7), 1);
    fireTouch('up', key(4), 0);
    expect(listCalls(audioVoice)).toEqual([40, 43]);
    fireTouch('up', key(7), 1);
    expect(getStepTexts(2)).toEqual(['E 2', 'G 2']);
  });

  test('with Monitor off a key writes its note in silence', async () => {
    const { audioVoice } = await renderApp();
    await press('Monitor', 'switch');
    await playKeys(4);
    expect(getStepTexts(1)).toEqual(['E 2']);
    expect(audioVoice.monitorCalls).toEqual([]);
  });

  test('the key of the note under the cursor stays lit', async () => {
    await renderEditor(parsePattern('36 41'));
    await touchRoll(header(2));
    expect(queryElement(/^key-drawing-\d+-cursor$/).props.testID).toBe('key-drawing-5-cursor');
  });

  test('a chosen scale marks its root and degrees', async () => {
    await renderApp();
    expect(queryElement('scale-root-0')).toBeNull();
    await press('Random');
    await press('Minor pentatonic', 'radio');
    await press('Root D', 'radio');

    const marks = screen.getAllByTestId(/^scale-/, { includeHiddenElements: true });
    expect(marks.map((mark) => mark.props.testID)).toEqual([
      ...['scale-degree-0', 'scale-root-2', 'scale-degree-5', 'scale-degree-7'],
      ...['scale-degree-9', 'scale-degree-12'],
    ]);
  });

  test('keys show their shortcut once a hardware key is pressed', async () => {
    const services = await renderApp();
    await typeKey(services, 'ArrowRight');
    expect(getKeyTexts(2)).toEqual(['W', 'D']);
  });
});

describe('octave rows', () => {
  test('a tap selects the octave, relabels the keys and edits nothing', async () => {
    await renderApp();
    await touchRoll(octave(1));
    expect([...getKeyTexts(0), ...getKeyTexts(12)]).toEqual(['C3', 'C4']);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('a slow drag selects the row under the finger and edits nothing', async () => {
    await renderApp();
    fireTouch('down', octave(1));
    fireTouch('move', octave(-1));
    await advanceTime(2 * OCTAVE_HOLD_MS);
    fireTouch('up', octave(-1));
    expect(getSelectedOctave()).toBe(-1);
    expect(getStepTexts(1)).toEqual(['C 2']);
  });

  test('a key enters its note in the selected octave', async () => {
    await renderApp();
    await touchRoll(octave(-1));
    await playKeys(3);
    expect(getStepTexts(1)).toEqual(['D sharp 1']);
  });

  test('a hold moves the note just entered into that octave', async () => {
    await renderApp();
    await playKeys(4, 7);
    fireTouch('down', octave(1));
    await advanceTime(OCTAVE_HOLD_MS);
    fireTouch('up', octave(1));
    expect(getStepTexts(2)).toEqual(['E 2', 'G 3']);
  });

  test('each row counts its played notes', async () => {
    await renderEditor(parsePattern('24 36 - 43 . 60'));
    const labels = screen.getAllByTestId(/^octave-row-/).map((row) => row.props['aria-label']);
    expect(labels).toEqual([
      'Octave +2, C 4, 1 note',
      'Octave +1, C 3, 0 notes',
      'Octave 0, C 2, 2 notes',
      'Octave −1, C 1, 1 note',
    ]);
  });

  test('T5: G# in octave +2 is dimmed, silent and refused with a message', async () => {
    const { audioVoice } = await renderApp();
    await touchRoll(octave(2));
    await playKeys(8);
    expect(queryElement('key-drawing-8-disabled')).not.toBeNull();
    expect(audioVoice.monitorCalls).toEqual([]);
    expect(screen.getByText("Above the TD-3's range")).toBeOnTheScreen();
    expect(getStepTexts(1)).toEqual(['C 2']);
  });
});

describe('note entry', () => {
  test('the cursor stays on the entered note, and a caret marks the next step', async () => {
    await renderApp();
    await playKeys(4, 7);
    expect(getCursorStepNumber()).toBe(2);
    expect(queryElement('caret-3')).not.toBeNull();
  });

  test('keys, Tie and Rest advance in turn', async () => {
    await renderApp();
    await playKeys(4);
    await press('Tie');
    await press('Rest');
    await playKeys(12);
    expect(getStepTexts(5)).toEqual(['E 2', 'tie', 'rest', 'C 3', 'C 2']);
  });

  test('with Advance off every entry writes the same step', async () => {
    await renderApp();
    await press('Advance', 'switch');
    await playKeys(4, 7);
    expect(getStepTexts(2)).toEqual(['G 2', 'C 2']);
  });

  test('the first entry dismisses the first-launch hint', async () => {
    await renderApp();
    expect(screen.getByText('Play the keys to write a line')).toBeOnTheScreen();
    await playKeys(4);
    expect(screen.queryByText('Play the keys to write a line')).toBeNull();
  });
});
