import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { FakeTd3 } from '@/dev/fakes/FakeTd3';
import { decodePatternBlock } from '@/formats/patternBlock';
import {
  dragField,
  getFieldValue,
  getStepTexts,
  holdField,
  playKeys,
  renderEditor,
  tapField,
  typeKey,
} from '@/test/support/editorDriver';
import { parsePattern } from '@/test/support/parsePattern';
import { advanceTime, layOutRoots, openTab, press, renderApp } from '@/test/support/renderApp';

test('the selectors open another pattern', async () => {
  await renderEditor(parsePattern('40 43'));
  await press('Group III', 'radio');
  await press('Section B', 'radio');
  await press('Slot 7', 'radio');
  expect(screen.getByText('III-B-7')).toBeOnTheScreen();
  expect(getStepTexts(1)).toEqual(['C 2']);
});

test('Clear leaves C notes and the step count', async () => {
  await renderEditor(parsePattern('40a - . 55s'));
  await press('Clear');
  expect(getStepTexts(4)).toEqual(Array(4).fill('C 2'));
  expect(getFieldValue('Steps')).toBe('4');
});

test('Redo repeats an undone edit', async () => {
  await renderApp();
  await playKeys(4);
  await press('Undo');
  await press('Redo');
  expect(getStepTexts(1)).toEqual(['E 2']);
});

test('a tap on Steps wraps to the lowest count', async () => {
  await renderApp();
  await tapField('Steps');
  expect(getFieldValue('Steps')).toBe('2');
});

test('a drag changes BPM in steps of 1', async () => {
  await renderApp();
  await dragField('BPM', -12);
  expect(getFieldValue('BPM')).toBe('117');
});

test('a non-numeric BPM is rejected and the tempo stays', async () => {
  await renderApp();
  await holdField('BPM');
  fireEvent.changeText(screen.getByLabelText('BPM, 60 to 180'), 'fast');
  await press('Set tempo');
  expect(screen.getByText('Enter a number. The tempo is still 120 BPM.')).toBeOnTheScreen();
  expect(getFieldValue('BPM')).toBe('120');
});

test('taps 400 ms apart set 150 BPM', async () => {
  await renderApp();
  for (let tapIndex = 0; tapIndex < 4; tapIndex++) {
    await press('Tap tempo');
    await advanceTime(400);
  }
  expect(getFieldValue('BPM')).toBe('150');
});

test('the menu transposes by touch', async () => {
  await renderEditor(parsePattern('36 47'));
  await press('Menu');
  await press('Transpose up');
  expect(getStepTexts(2)).toEqual(['C sharp 2', 'C 3']);
});

test('the menu turns on triplet, which lowers the count to 12', async () => {
  await renderApp();
  await press('Menu');
  await press('Triplet', 'switch');
  expect(getFieldValue('Steps')).toBe('12');
});

test('a small view offers the controls that do not fit in the menu', async () => {
  await renderApp(undefined, { width: 400, height: 260 });
  expect(screen.queryByRole('button', { name: 'Random' })).toBeNull();
  await press('Menu');
  await press('Random');
  expect(screen.getByRole('button', { name: 'Generate' })).toBeOnTheScreen();
});

test('an open menu follows a resize', async () => {
  await renderApp();
  await press('Menu');
  await layOutRoots({ width: 400, height: 260 });
  expect(screen.getByRole('button', { name: 'Clear' })).toBeOnTheScreen();
});

test('one tap on Send puts the entered line into the device', async () => {
  const { midiPort } = await renderApp();
  const td3 = new FakeTd3();
  act(() => midiPort.attachDevice(td3));
  await playKeys(4, 7, 12);

  await press('Send pattern');
  await advanceTime(100);

  const { notes } = decodePatternBlock(td3.getPatternBlock(0), 0);
  expect(notes.slice(0, 4).map((step) => step.pitch)).toEqual([4, 7, 12, 0]);
});

test('the Send button shows that live send is on', async () => {
  const { midiPort } = await renderApp();
  act(() => midiPort.attachDevice(new FakeTd3()));
  await openTab('Device');
  await press('Live send', 'switch');
  await openTab('Editor');
  expect(screen.getByTestId('send-pattern-button')).toHaveTextContent(/Live$/);
});

test('a transfer locks the roll, the keyboard and the edit controls', async () => {
  const services = await renderApp();
  act(() => services.midiPort.attachDevice(new FakeTd3({ readDelayMs: 100 })));
  await advanceTime(1000);
  await press('Send pattern');

  await playKeys(4);
  await typeKey(services, 'KeyT');

  expect(getStepTexts(1)).toEqual(['C 2']);
  expect(screen.getByRole('button', { name: 'Clear' })).toBeDisabled();
  expect(screen.getByTestId('transfer-progress')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the Back button closes a sheet', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp();
    await press('Menu');
    const [, handleBack] = addListener.mock.calls.at(-1);
    act(() => void handleBack());
    expect(screen.queryByText('Transpose')).toBeNull();
  });
}
