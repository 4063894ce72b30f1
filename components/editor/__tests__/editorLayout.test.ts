import * as fc from 'fast-check';

import { CONTROL_GAP, EDITOR_PADDING, getEditorLayout, MIN_CONTROL_WIDTHS } from '../editorLayout';

const portraitSize = fc.record({
  width: fc.integer({ min: 320, max: 1440 }),
  height: fc.integer({ min: 480, max: 1400 }),
});
const pluginSize = fc.record({
  width: fc.integer({ min: 400, max: 1440 }),
  height: fc.integer({ min: 260, max: 480 }),
});

function checkEverySize(check) {
  const property = fc.property(fc.oneof(portraitSize, pluginSize), (size) =>
    check(getEditorLayout(size), size),
  );
  fc.assert(property, { seed: 303, numRuns: 2000 });
}

test('every row fits its width', () =>
  checkEverySize(({ toolbarRows, actions, areActionsBeside }, { width }) => {
    for (const row of areActionsBeside ? toolbarRows : [...toolbarRows, actions]) {
      const rowWidth = row.reduce((sum, name) => sum + MIN_CONTROL_WIDTHS[name] + CONTROL_GAP, 0);
      expect(rowWidth - CONTROL_GAP).toBeLessThanOrEqual(width - 2 * EDITOR_PADDING);
    }
  }));

test('B5: every control is on the screen or in the menu, once', () =>
  checkEverySize(({ toolbarRows, actions, menuControls }) => {
    const controls = [...toolbarRows.flat(), ...actions, ...menuControls];
    expect(new Set(controls).size).toBe(controls.length);
    expect(controls).toEqual(
      expect.arrayContaining([
        ...['play', 'tap', 'bpm', 'steps', 'monitor', 'random', 'clear', 'menu'],
        ...['undo', 'redo', 'rest', 'tie', 'advance', 'send'],
      ]),
    );
  }));

test('a phone in portrait shows every control', () => {
  expect(getEditorLayout({ width: 390, height: 710 }).menuControls).toEqual([]);
});

test('a short view folds the pattern selectors into one button', () => {
  const controls = getEditorLayout({ width: 320, height: 496 }).toolbarRows.flat();
  expect(controls).toContain('patternButton');
  expect(controls).not.toContain('slot');
});
