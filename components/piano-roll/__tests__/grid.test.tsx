import { fireEvent, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { ROLL_COLORS } from '@/constants/colors';
import {
  fireTouch,
  getCursorStepNumber,
  getDrawnTexts,
  getSelectedOctave,
  getStepTexts,
  queryElement,
  renderEditor,
  rollPoints,
  touchRoll,
} from '@/test/support/editorDriver';
import { parsePattern } from '@/test/support/parsePattern';
import { press, renderApp } from '@/test/support/renderApp';

const { cell, flag, header, key } = rollPoints;

function getNoteRect(stepNumber) {
  const drawing = queryElement(`step-drawing-${stepNumber}`);
  return drawing.findAll((node) => node.type === 'RNSVGRect')[0].props;
}

describe('drawing', () => {
  test.each([
    ['a plain note is solid', 1, ROLL_COLORS.note],
    ['an accent is amber', 2, ROLL_COLORS.accent],
    ['a note of another octave is outlined', 3, ROLL_COLORS.panel],
  ])('%s', async (_, stepNumber, color) => {
    await renderEditor(parsePattern('36 38a 55'));
    expect(getNoteRect(stepNumber).fill.payload).toBe(processColor(color));
  });

  test('ties lengthen the note', async () => {
    await renderEditor(parsePattern('36 38 - -'));
    expect(getNoteRect(2).width / getNoteRect(1).width).toBeGreaterThan(3);
  });

  test('an imported note out of range is kept and marked', async () => {
    await renderEditor(parsePattern('36 67'));
    expect(getDrawnTexts('step-drawing-2')).toContain('!');
    expect(getStepTexts(2)[1]).toBe("G 4, outside the TD-3's range");
  });

  test('a silent pattern says how to add a note', async () => {
    await renderEditor(parsePattern('. .'));
    expect(screen.getByText('This pattern is silent')).toBeOnTheScreen();
  });
});

describe('cells', () => {
  test('touch down previews the cell without editing', async () => {
    await renderApp();
    fireTouch('down', cell(5, 3));
    expect(screen.getByText('D#2 · step 5')).toBeOnTheScreen();
    expect(getStepTexts()[4]).toBe('C 2');
  });

  test('a drag corrects the cell and commits one undo entry', async () => {
    await renderApp();
    await touchRoll(cell(4, 2), cell(5, 2), cell(5, 3));
    expect(getStepTexts().slice(3, 5)).toEqual(['C 2', 'D sharp 2']);
    await press('Undo');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('a tap on a solid note makes a rest', async () => {
    await renderApp();
    await touchRoll(cell(2, 0));
    expect(getStepTexts(3)).toEqual(['C 2', 'rest', 'C 2']);
  });

  test('a note that is dragged away and back is kept', async () => {
    await renderApp();
    await touchRoll(cell(2, 0), cell(2, 3), cell(2, 0));
    expect(getStepTexts(2)).toEqual(['C 2', 'C 2']);
  });

  test('a tap on an outlined note moves it into the selected octave', async () => {
    await renderEditor(parsePattern('36 36 55'));
    await touchRoll(cell(3, 7));
    expect(getStepTexts(3)[2]).toBe('G 2');
  });

  test.each([
    ['top', 14, 'D 3', 1],
    ['bottom', -1, 'B 1', -1],
  ])('a drag past the %s carries the note into the next octave', async (_, row, text, octave) => {
    await renderApp();
    await touchRoll(cell(1, 0), cell(1, row));
    expect(getStepTexts(1)).toEqual([text]);
    expect(getSelectedOctave()).toBe(octave);
  });

  test('a drag stops at the lowest note', async () => {
    await renderApp();
    await touchRoll(cell(1, 0), cell(1, -20));
    expect(getStepTexts(1)).toEqual(['C 1']);
  });

  test('a release beside the grid cancels', async () => {
    await renderApp();
    await touchRoll(cell(1, 4), key(4));
    expect(getStepTexts(1)).toEqual(['C 2']);
  });

  test('a tap on the header moves the cursor', async () => {
    await renderApp();
    await touchRoll(header(11));
    expect(getCursorStepNumber()).toBe(11);
  });
});

describe('Accent and Slide rows', () => {
  test('a drag sets several steps, skips rests and is one undo entry', async () => {
    await renderEditor(parsePattern('36 38a . 41 43'));
    await touchRoll(flag('accent', 1), flag('accent', 4));
    expect(getStepTexts(5)).toEqual(['C 2, accent', 'D 2, accent', 'rest', 'F 2, accent', 'G 2']);
    await press('Undo');
    expect(getStepTexts(5)).toEqual(['C 2', 'D 2, accent', 'rest', 'F 2', 'G 2']);
  });

  test('a drag from a set cell clears', async () => {
    await renderEditor(parsePattern('36s 38s 40s'));
    await touchRoll(flag('slide', 3), flag('slide', 2));
    expect(getStepTexts(3)).toEqual(['C 2, slide', 'D 2', 'E 2']);
  });
});

describe('accessibility actions', () => {
  const runAction = (testId, actionName) =>
    fireEvent(screen.getByTestId(testId), 'accessibilityAction', { nativeEvent: { actionName } });

  test.each([
    ['increment', 'D sharp 2'],
    ['decrement', 'C sharp 2'],
    ['accent', 'D 2, accent'],
    ['slide', 'D 2, slide'],
    ['tie', 'tie'],
    ['rest', 'rest'],
  ])('%s on a step gives "%s"', async (actionName, expectedText) => {
    await renderEditor(parsePattern('36 38'));
    runAction('step-2', actionName);
    expect(getStepTexts(2)[1]).toBe(expectedText);
  });

  test('an octave row and a key enter a note', async () => {
    await renderApp();
    runAction('octave-row-1', 'activate');
    runAction('piano-key-6', 'activate');
    expect(getStepTexts(1)).toEqual(['F sharp 3']);
  });
});
