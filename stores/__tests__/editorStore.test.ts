import { FakeSettingsStorage } from '@/dev/fakes/FakeSettingsStorage';
import { createBank, createClearedBankContent } from '@/domain/bank';
import { MAX_UNDO_COUNT } from '@/domain/history';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { parsePattern } from '@/test/support/parsePattern';

import { createEditorStore, selectPattern } from '../editorStore';
import { createSettingsStore } from '../settingsStore';
import { createToastStore } from '../toastStore';

const E2 = { pitch: 4, octave: 0 };

function createEditor({ pattern = parsePattern('36 38 40 41'), source = 'user' } = {}) {
  const content = createClearedBankContent();
  const bank = createBank('Set', source, {
    ...content,
    patterns: content.patterns.with(0, pattern),
  });
  const toastStore = createToastStore();
  const settingsStore = createSettingsStore({
    settings: DEFAULT_SETTINGS,
    settingsStorage: new FakeSettingsStorage(),
    toastStore,
  });
  const monitor = { holdNote() {}, releaseNote() {}, playNote() {} };
  const store = createEditorStore({ bank, patternIndex: 0, toastStore, settingsStore, monitor });
  return {
    bank,
    editor: store.getState(),
    getState: store.getState,
    getPattern: () => selectPattern(store.getState()),
    getToast: () => toastStore.getState().toast,
  };
}

describe('advance', () => {
  test('wraps at the step count', () => {
    const { editor, getState } = createEditor();
    for (let index = 0; index < 5; index++) editor.enterNote(E2);
    expect(getState().cursorIndex).toBe(0);
  });

  test('from past the count does not wrap onto the played steps', () => {
    const { editor, getState } = createEditor();
    editor.setCursor(8);
    editor.enterNote(E2);
    editor.enterNote(E2);
    expect(getState().cursorIndex).toBe(9);
  });

  test('is cancelled by a cursor move', () => {
    const { editor, getState } = createEditor();
    editor.enterNote(E2);
    editor.setCursor(2);
    editor.enterNote(E2);
    expect(getState().cursorIndex).toBe(2);
  });

  test('is cancelled by undo, so the next entry corrects the same step', () => {
    const { editor, getState } = createEditor();
    editor.enterNote(E2);
    editor.enterNote(E2);
    editor.undo();
    editor.enterNote(E2);
    expect(getState().cursorIndex).toBe(1);
  });

  test('does not happen for a refused entry', () => {
    const { editor, getState } = createEditor();
    editor.enterRest();
    editor.enterTie();
    expect(getState().cursorIndex).toBe(0);
  });

  test('onto a tie keeps it tied', () => {
    const { editor, getPattern } = createEditor({ pattern: parsePattern('36 -') });
    editor.enterNote(E2);
    editor.enterTie();
    expect(getPattern().notes[1].tie).toBe(true);
  });
});

describe('undo', () => {
  test('keeps 200 levels', () => {
    const { editor, getState } = createEditor();
    for (let index = 0; index < 250; index++) editor.toggleStepFlag('accent', 0);
    expect(getState().history.undoEntries).toHaveLength(MAX_UNDO_COUNT);
  });

  test('opens the pattern that it changes', () => {
    const { editor, getState } = createEditor();
    editor.clearPattern();
    editor.openPattern(40);
    editor.undo();
    expect(getState().patternIndex).toBe(0);
  });

  test('restores the received bytes', () => {
    const sourceBlock = new Uint8Array(112);
    const { editor, getPattern } = createEditor({ pattern: parsePattern('36', { sourceBlock }) });
    editor.enterNote(E2);
    editor.undo();
    expect(getPattern().sourceBlock).toBe(sourceBlock);
  });

  test('keeps a tempo that was set after the edit', () => {
    const { editor, getPattern } = createEditor();
    editor.enterNote(E2);
    editor.setTempo(140);
    editor.undo();
    expect(getPattern().tempo).toBe(140);
  });

  test('restores the target of Duplicate, its tempo included', () => {
    const { editor, bank, getState } = createEditor({ pattern: parsePattern('40', { tempo: 90 }) });
    editor.duplicatePattern(0, 9);
    editor.undo();
    expect(getState().bank.patterns[9]).toEqual(bank.patterns[9]);
  });

  test('has no entry for an edit that changes nothing', () => {
    const { editor, getState } = createEditor();
    editor.enterNote({ pitch: 0, octave: 0 });
    expect(getState().history.undoEntries).toEqual([]);
  });

  test('belongs to the working bank', () => {
    const { editor, getState } = createEditor();
    editor.enterNote(E2);
    editor.openBank(createBank('Other', 'user', createClearedBankContent()), 0);
    expect(getState().history.undoEntries).toEqual([]);
  });
});

describe('a backup', () => {
  test('continues in a copy at its first edit, and a toast says so', () => {
    const { editor, bank, getState, getToast } = createEditor({ source: 'device' });
    editor.enterNote(E2);
    expect(getState().bank).toMatchObject({ name: 'Set copy', source: 'user' });
    expect(getState().bank.id).not.toBe(bank.id);
    expect(getToast().message).toBe('Editing a copy');
  });

  test('takes a tempo change in place', () => {
    const { editor, bank, getState } = createEditor({ source: 'device' });
    editor.setTempo(140);
    expect(getState().bank).toMatchObject({ id: bank.id, updatedAt: bank.updatedAt });
  });
});

test('a locked editor ignores edits', () => {
  const { editor, bank, getState } = createEditor();
  editor.setLocked(true);
  editor.enterNote(E2);
  editor.clearPattern();
  editor.setTempo(90);
  expect(getState().bank).toBe(bank);
});
