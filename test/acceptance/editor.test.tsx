import { fireEvent, screen } from '@testing-library/react-native';

import { DRAG_DISTANCE_PER_STEP } from '@/components/transport/StepsField';
import { createClearedPattern } from '@/domain/pattern';
import {
  dragField,
  getCursorStepNumber,
  getDrawnTexts,
  getFieldValue,
  getStepTexts,
  holdField,
  queryElement,
  renderEditor,
  tapField,
  typeKey,
} from '@/test/support/editorDriver';
import { parsePattern } from '@/test/support/parsePattern';
import { press, renderApp } from '@/test/support/renderApp';

test('Acceptance check 1: a fresh install shows Bank 1 with 16 plain C notes', async () => {
  const { bankRepository } = await renderApp();

  expect(screen.getByText('Bank 1')).toBeOnTheScreen();
  expect(screen.getByText('I-A-1')).toBeOnTheScreen();
  expect(getStepTexts()).toEqual(Array(16).fill('C 2'));
  expect(await bankRepository.listBanks(0, 10)).toMatchObject([{ name: 'Bank 1' }]);
});

test('Acceptance check 2: E then A gives an accented E and moves the cursor', async () => {
  const services = await renderApp();

  await typeKey(services, 'KeyE');
  await typeKey(services, 'KeyA');

  expect(getStepTexts(2)).toEqual(['E 2, accent', 'C 2']);
  expect(getCursorStepNumber()).toBe(2);
  expect(getDrawnTexts('step-drawing-1').join('')).toBe('E2');
});

test('Acceptance check 3: a transpose past the range changes nothing and shows a toast', async () => {
  const services = await renderEditor(parsePattern('36 60'));

  await typeKey(services, 'ArrowUp', { isShiftPressed: true });

  expect(getStepTexts(2)).toEqual(['C 2', 'C 4']);
  expect(screen.getByText("Above the TD-3's range")).toBeOnTheScreen();
});

test('Acceptance check 4: dragging Steps down to 10 snaps to 12 and dims the rest', async () => {
  await renderApp();

  await dragField('Steps', -6 * DRAG_DISTANCE_PER_STEP);

  expect(getFieldValue('Steps')).toBe('12');
  expect(queryElement('dimmed-from-step-13')).not.toBeNull();
  expect(getStepTexts().slice(11, 13)).toEqual(['C 2', 'C 2, not played']);
});

test('Acceptance check 5: tapping BPM stops at 180', async () => {
  await renderEditor({ ...createClearedPattern(0), tempo: 178 });

  await tapField('BPM');
  expect(getFieldValue('BPM')).toBe('180');

  await tapField('BPM');
  expect(getFieldValue('BPM')).toBe('180');
});

test('Acceptance check 6: a typed BPM of 300 becomes 180', async () => {
  await renderApp();

  await holdField('BPM');
  fireEvent.changeText(screen.getByLabelText('BPM, 60 to 180'), '300');
  await press('Set tempo');

  expect(getFieldValue('BPM')).toBe('180');
});

test('Acceptance check 7: Generate fills the scale with beat accents, and Undo restores', async () => {
  await renderApp();
  await press('Random');
  await press('Minor pentatonic', 'radio');
  await press('Root A', 'radio');
  fireEvent(screen.getByLabelText('Density'), 'valueChange', 100);
  expect(screen.getByRole('switch', { name: 'Accent on beats' })).toBeChecked();

  await press('Generate');

  getStepTexts().forEach((text, stepIndex) => {
    expect(text).toMatch(stepIndex % 4 === 0 ? /^[ACDEG] \d, accent/ : /^[ACDEG] \d/);
  });

  await press('Undo');
  expect(getStepTexts()).toEqual(Array(16).fill('C 2'));
});
