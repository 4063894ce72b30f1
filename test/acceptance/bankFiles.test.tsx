import { fireEvent, screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { decodeBankFile, encodeSqsFile } from '@/formats/bankFile';
import { encodeMidiFile } from '@/formats/midiFile';

import { advanceTime, press } from '../support/renderApp';
import { LIVE_BANK, renderBankScreen } from '../support/renderBankScreen';
import { createSeqFile, INVALID_FILES, omitSourceBlock, SAMPLE_SQS } from '../support/sampleFiles';

test('Acceptance check 10: Export .sqs, then Import, gives a new bank with equal patterns', async () => {
  const { fileExchange, readSavedBanks } = await renderBankScreen();

  await press('Export .sqs');
  fileExchange.queuePick(fileExchange.sharedFiles[0]);
  await press('Import');

  const [importedBank, ...otherBanks] = await readSavedBanks();
  expect(otherBanks.map(({ id }) => id)).toEqual([LIVE_BANK.id]);
  expect(importedBank).toMatchObject({ name: 'Live', source: 'import' });
  expect(importedBank.patterns.map(omitSourceBlock)).toEqual(LIVE_BANK.patterns);
});

test('Acceptance check 11: offline, Export .mid gives a zip of 64 files from the saved bank', async () => {
  const { fileExchange } = await renderBankScreen();
  expect(screen.getByText('Export source: Saved bank')).toBeOnTheScreen();

  await press('Export .mid');

  const [{ name, bytes }] = fileExchange.sharedFiles;
  const files = unzipSync(bytes);
  expect(name).toBe('Live MIDI.zip');
  expect(Object.keys(files).filter((fileName) => fileName.endsWith('.mid'))).toHaveLength(64);
  expect(Object.values(files)).toEqual(
    LIVE_BANK.patterns.map((pattern) => encodeMidiFile(pattern)),
  );
});

describe('Import', () => {
  test('shows the new bank and leaves the working bank open in the editor', async () => {
    const { fileExchange, bankRepository } = await renderBankScreen();
    fileExchange.queuePick(
      { name: 'Jam 2.seq', bytes: createSeqFile(1) },
      { name: 'Jam 1.seq', bytes: createSeqFile(0) },
    );

    await press('Import');

    expect(screen.getByRole('heading', { name: 'Jam 1 and 1 more' })).toBeOnTheScreen();
    expect(screen.getByText(/2 patterns\. The other slots are cleared/)).toBeOnTheScreen();
    expect(await bankRepository.getSelection()).toMatchObject({ bankId: LIVE_BANK.id });
  });

  test.each(INVALID_FILES)('of $description names the cause and creates nothing', async (file) => {
    const { fileExchange, readSavedBanks } = await renderBankScreen();
    fileExchange.queuePick({ name: 'bank.sqs', bytes: file.bytes });

    await press('Import');

    expect(screen.getByText('Not a valid bank file')).toBeOnTheScreen();
    expect(screen.getByText(file.cause)).toBeOnTheScreen();
    expect(await readSavedBanks()).toHaveLength(1);
  });

  test('offers to pick another file after a failure', async () => {
    const { fileExchange } = await renderBankScreen();
    fileExchange.queuePick({ name: 'Empty.sqs', bytes: new Uint8Array() });
    await press('Import');
    fileExchange.queuePick({ name: 'Jam.seq', bytes: createSeqFile(0) });

    await press('Pick file');

    expect(screen.getByRole('heading', { name: 'Jam' })).toBeOnTheScreen();
  });

  test('treats a cancelled picker as no error', async () => {
    const { fileExchange, readSavedBanks } = await renderBankScreen();
    fileExchange.queueCancel();

    await press('Import');

    expect(screen.queryByTestId('toast')).toBeNull();
    expect(await readSavedBanks()).toHaveLength(1);
  });

  test('presents one picker for a double tap', async () => {
    const { fileExchange } = await renderBankScreen();
    const pickFiles = jest.spyOn(fileExchange, 'pickFiles');

    fireEvent.press(screen.getByRole('button', { name: 'Import' }));
    await press('Import');

    expect(pickFiles).toHaveBeenCalledTimes(1);
  });

  test('reports a file that cannot be read', async () => {
    const { fileExchange } = await renderBankScreen();
    jest.spyOn(fileExchange, 'pickFiles').mockRejectedValue(new Error('I/O error'));

    await press('Import');

    expect(screen.getByText('Could not read the file')).toBeOnTheScreen();
  });

  test('reports a storage failure', async () => {
    const { fileExchange, bankRepository } = await renderBankScreen();
    bankRepository.injectFailure('saveBank');
    fileExchange.queuePick({ name: 'Other.sqs', bytes: SAMPLE_SQS });

    await press('Import');

    expect(screen.getByText('Could not save the bank')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Live' })).toBeOnTheScreen();
  });
});

describe('Export', () => {
  test('of a pattern as .seq holds that pattern', async () => {
    const { fileExchange } = await renderBankScreen();

    await press(/^Pattern II-B-3,/);
    await press('Export pattern as .seq');

    const [{ name, bytes }] = fileExchange.sharedFiles;
    expect(name).toBe('Live II-B-3.seq');
    expect(decodeBankFile(bytes).patterns[0].notes).toEqual(LIVE_BANK.patterns[26].notes);
  });

  test('reports a failure of the share sheet', async () => {
    const { fileExchange } = await renderBankScreen();
    fileExchange.shareError = new Error('No space left on device');

    await press('Export .sqs');

    expect(screen.getByText('Could not export the file')).toBeOnTheScreen();
  });

  test.each([
    [`Rob's "live" set; --`, `Rob's live set; --.sqs`],
    ['../AC/DC\\2', 'AC DC 2.sqs'],
    ['🍋 酸 Кислота حمض', '🍋 酸 Кислота حمض.sqs'],
  ])('of a bank renamed to %s, which is saved and listed', async (name, fileName) => {
    const { fileExchange, readSavedBanks } = await renderBankScreen();
    await press('Bank actions');
    await press('Rename bank');
    fireEvent.changeText(screen.getByLabelText('Bank name'), name);
    await press('Rename');
    await advanceTime(1000);

    await press('Export .sqs');
    await press('Bank actions');
    await press('Switch bank');

    expect(await readSavedBanks()).toMatchObject([{ name }]);
    expect(screen.getByRole('button', { name: `${name}, working bank` })).toBeOnTheScreen();
    expect(fileExchange.sharedFiles).toMatchObject([
      { name: fileName, bytes: encodeSqsFile(LIVE_BANK) },
    ]);
  });
});
