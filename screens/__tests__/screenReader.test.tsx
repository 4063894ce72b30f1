import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  getCursorStepNumber,
  getFieldValue,
  getStepTexts,
  holdField,
} from '@/test/support/editorDriver';
import { advanceTime, openTab, press, renderApp } from '@/test/support/renderApp';

test('a VoiceOver double tap on a step moves the cursor and edits nothing', async () => {
  await renderApp();
  const stepTexts = getStepTexts();
  fireEvent(screen.getByTestId('step-5'), 'accessibilityTap');
  expect(getCursorStepNumber()).toBe(5);
  expect(getStepTexts()).toEqual(stepTexts);
});

test('a VoiceOver double tap on BPM opens the input and keeps the tempo', async () => {
  await renderApp();
  fireEvent(screen.getByLabelText('BPM'), 'accessibilityTap');
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Set tempo' })).toBeTruthy();
  expect(getFieldValue('BPM')).toBe('120');
});

test.each(['BPM', 'Steps'])('the %s field has the role that iOS makes adjustable', async (name) => {
  await renderApp();
  expect(screen.getByLabelText(name).props.accessibilityRole).toBe('adjustable');
});

test('increments raise a slider up to its maximum', async () => {
  await renderApp();
  await press('Random');
  for (let count = 0; count < 21; count++) {
    fireEvent(screen.getByLabelText('Glide'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
  expect(screen.getByLabelText('Glide').props['aria-valuetext']).toBe('100%');
});

test('a rejected input is announced', async () => {
  await renderApp();
  await holdField('BPM');
  fireEvent.changeText(screen.getByLabelText(/^BPM, /), 'fast');
  await press('Set tempo');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter a number. The tempo is still 120 BPM.',
  );
});

test('a stepper announces its new value', async () => {
  await renderApp();
  await openTab('Settings');
  await press('Raise MIDI channel');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('MIDI channel 2');
});
