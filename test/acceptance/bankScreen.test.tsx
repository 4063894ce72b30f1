import { act, fireEvent, screen } from '@testing-library/react-native';

import * as BankToolbarModule from '@/components/bank/BankToolbar';
import { encodeMidiFile } from '@/formats/midiFile';

import { advanceTime, openTab, press } from '../support/renderApp';
import { LIVE_BANK, renderBankScreen } from '../support/renderBankScreen';
import { createTestBank, createTimestamp } from '../support/sampleBanks';

const BACKUP = createTestBank({
  name: 'Backup',
  source: 'device',
  patterns: LIVE_BANK.patterns,
  updatedAt: createTimestamp(0),
});
const AUTOSAVE_DURATION_MS = 2000;

async function chooseBankAction(name) {
  await press('Bank actions');
  await press(name);
}

async function viewBackup() {
  await chooseBankAction('Switch bank');
  await press('Backup');
}

async function duplicateFirstPatternToLastSlot() {
  await press(/^Pattern I-A-1,/);
  await press('Duplicate pattern');
  await press(/^Pattern IV-B-8,/);
  await press('Replace IV-B-8');
}

test('only an empty bank says how to fill it', async () => {
  await renderBankScreen();
  expect(screen.queryByText('This bank is empty')).toBeNull();

  await chooseBankAction('New bank');

  expect(screen.getByText('This bank is empty')).toBeOnTheScreen();
});

test('the overview shows all 64 patterns and marks the open one', async () => {
  await renderBankScreen();

  expect(screen.getAllByLabelText(/^Pattern [IV]+-[AB]-\d,/)).toHaveLength(64);
  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(/^Pattern I-A-1,/);
});

test('opening a pattern of another bank makes that bank the working one', async () => {
  const { bankRepository } = await renderBankScreen([LIVE_BANK, BACKUP]);
  await viewBackup();

  await press(/^Pattern II-B-3,/);
  await press('Open in editor');
  await advanceTime(AUTOSAVE_DURATION_MS);

  expect(screen.getByRole('tab', { name: 'Editor' })).toBeSelected();
  expect(await bankRepository.getSelection()).toEqual({ bankId: BACKUP.id, patternIndex: 26 });
});

test('an edit does not render the hidden Bank screen, which shows it on return', async () => {
  const { keyboardInput } = await renderBankScreen([createTestBank()]);
  await openTab('Editor');
  const toolbarSpy = jest.spyOn(BankToolbarModule, 'BankToolbar');

  act(() => keyboardInput.pressKey('Delete'));
  await advanceTime(AUTOSAVE_DURATION_MS);
  expect(toolbarSpy).not.toHaveBeenCalled();

  await openTab('Bank');
  expect(toolbarSpy).toHaveBeenCalled();
  expect(screen.getByLabelText('Pattern I-A-1, 15 notes, 16 steps')).toBeOnTheScreen();
  toolbarSpy.mockRestore();
});

test('a MIDI export uses the channel and the unaccented velocity of the settings', async () => {
  const settings = { midiChannel: 5, unaccentedVelocity: 70 };
  const { fileExchange } = await renderBankScreen([LIVE_BANK], { settings });

  await press(/^Pattern I-A-2,/);
  await press('Export pattern as .mid');

  expect(fileExchange.sharedFiles[0].bytes).toEqual(
    encodeMidiFile(LIVE_BANK.patterns[1], settings),
  );
});

describe('Duplicate pattern', () => {
  test('copies the pattern to the chosen slot', async () => {
    const { readSavedBanks } = await renderBankScreen();

    await duplicateFirstPatternToLastSlot();
    await advanceTime(AUTOSAVE_DURATION_MS);

    const [{ patterns }] = await readSavedBanks();
    expect(patterns[63]).toMatchObject({ group: 4, slot: 8, notes: LIVE_BANK.patterns[0].notes });
  });

  test('can be undone from its toast', async () => {
    const { readSavedBanks } = await renderBankScreen();
    await duplicateFirstPatternToLastSlot();

    await press('Undo');
    await advanceTime(AUTOSAVE_DURATION_MS);

    const [{ patterns }] = await readSavedBanks();
    expect(patterns[63]).toMatchObject(LIVE_BANK.patterns[63]);
  });

  test('in a backup continues in a copy', async () => {
    const { bankRepository } = await renderBankScreen([LIVE_BANK, BACKUP]);
    await viewBackup();

    await duplicateFirstPatternToLastSlot();
    await advanceTime(AUTOSAVE_DURATION_MS);

    expect(screen.getByRole('heading', { name: 'Backup copy' })).toBeOnTheScreen();
    expect(await bankRepository.getBank(BACKUP.id)).toMatchObject({ patterns: BACKUP.patterns });
  });
});

test('New bank shows an empty bank and keeps the previous one', async () => {
  const { readSavedBanks } = await renderBankScreen();

  await chooseBankAction('New bank');

  expect(screen.getAllByLabelText(/^Pattern .*, Cleared, 16 steps$/)).toHaveLength(64);
  expect(await readSavedBanks()).toHaveLength(2);
});

test.each(['  ', 'x'.repeat(41)])('Rename refuses the name "%s"', async (name) => {
  await renderBankScreen();
  await chooseBankAction('Rename bank');

  fireEvent.changeText(screen.getByLabelText('Bank name'), name);

  expect(screen.getByRole('button', { name: 'Rename' })).toBeDisabled();
});

describe('Delete bank', () => {
  test('deletes the shown bank, not the working one', async () => {
    const { readSavedBanks } = await renderBankScreen([LIVE_BANK, BACKUP]);
    await viewBackup();

    await chooseBankAction('Delete bank');
    await press('Delete');

    expect(await readSavedBanks()).toMatchObject([{ id: LIVE_BANK.id }]);
    expect(screen.getByRole('heading', { name: 'Live' })).toBeOnTheScreen();
  });

  test('deletes nothing after Cancel', async () => {
    const { readSavedBanks } = await renderBankScreen();

    await chooseBankAction('Delete bank');
    await press('Cancel');

    expect(await readSavedBanks()).toMatchObject([{ id: LIVE_BANK.id }]);
  });
});
