import { FakeKeyboardInput } from '@/dev/fakes/FakeKeyboardInput';
import { FakeSettingsStorage } from '@/dev/fakes/FakeSettingsStorage';
import { createTestServices } from '@/test/support/createTestServices';
import {
  getCursorStepNumber,
  getSelectedOctave,
  getStepTexts,
  holdField,
  renderEditor,
  typeKey,
} from '@/test/support/editorDriver';
import { parsePattern } from '@/test/support/parsePattern';
import { openTab, press, renderApp } from '@/test/support/renderApp';

async function typeKeys(services, ...codes) {
  for (const code of codes) await typeKey(services, code);
}

test('typed notes, D and Delete write a line', async () => {
  const services = await renderApp();
  await typeKeys(services, 'KeyW', 'KeyD', 'Digit3', 'KeyT', 'Delete');
  expect(getStepTexts(5)).toEqual(['D 2', 'tie', 'D sharp 2', 'rest', 'C 2']);
});

test('a typed note sounds for the monitor length', async () => {
  const services = await renderApp();
  await typeKey(services, 'KeyE');
  expect(services.audioVoice.monitorCalls).toMatchObject([
    { noteNumber: 40, minimumDurationMs: 250 },
    { type: 'noteOff' },
  ]);
});

test('a note above the visible octave switches the octave rows', async () => {
  const services = await renderApp();
  await typeKey(services, 'KeyO');
  expect(getStepTexts(1)).toEqual(['D 3']);
  expect(getSelectedOctave()).toBe(1);
});

test('Shift+A and S set both flags on one note', async () => {
  const services = await renderApp();
  await typeKey(services, 'KeyA', { isShiftPressed: true });
  await typeKey(services, 'KeyS');
  expect(getStepTexts(2)).toEqual(['C 2, accent, slide', 'C 2']);
});

test('Down shifts the note and follows it into the next octave', async () => {
  const services = await renderApp();
  await typeKey(services, 'ArrowDown');
  expect(getStepTexts(1)).toEqual(['B 1']);
  expect(getSelectedOctave()).toBe(-1);
});

test('Left wraps at the step count', async () => {
  const services = await renderEditor(parsePattern('36 38 40 41'));
  await typeKey(services, 'ArrowLeft');
  expect(getCursorStepNumber()).toBe(4);
});

test('Z selects the octave below, and Cmd+Z undoes', async () => {
  const services = await renderApp();
  await typeKeys(services, 'KeyZ', 'KeyE');
  expect(getStepTexts(1)).toEqual(['E 1']);
  await typeKey(services, 'KeyZ', { isCommandPressed: true });
  expect(getStepTexts(1)).toEqual(['C 2']);
});

test('Space starts playback', async () => {
  const services = await renderApp();
  await typeKey(services, 'Space');
  expect(services.hostTransport.getSnapshot().isPlaying).toBe(true);
});

test.each([
  ['physical', ['KeyW', 'KeyA']],
  ['layout', ['KeyZ', 'KeyQ']],
])('AZERTY uses the same physical keys with %s codes', async (codeSource, codes) => {
  const settingsStorage = new FakeSettingsStorage();
  await settingsStorage.setItem('settings.keyLayout', '"azerty"');
  const keyboardInput = new FakeKeyboardInput(codeSource);
  const services = await renderApp(createTestServices({ settingsStorage, keyboardInput }));
  await typeKeys(services, ...codes);
  expect(getStepTexts(1)).toEqual(['D 2, accent']);
});

test('shortcuts are off while a text field is open, and on again afterwards', async () => {
  const services = await renderApp();
  await holdField('BPM');
  await typeKey(services, 'Digit2');
  await press('Close');
  await typeKey(services, 'KeyE');
  expect(getStepTexts(2)).toEqual(['E 2', 'C 2']);
});

test('in the Random sheet Space plays, and note keys do nothing', async () => {
  const services = await renderApp();
  await press('Random');
  await typeKeys(services, 'Space', 'KeyE');
  expect(services.hostTransport.getSnapshot().isPlaying).toBe(true);
  expect(getStepTexts(1)).toEqual(['C 2']);
});

test('shortcuts are off on another tab', async () => {
  const services = await renderApp();
  await openTab('Settings');
  await typeKey(services, 'KeyE');
  expect(getStepTexts(1)).toEqual(['C 2']);
});
