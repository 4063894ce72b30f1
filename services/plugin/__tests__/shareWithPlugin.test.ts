import { FakeAppActivity } from '@/dev/fakes/FakeAppActivity';
import { FakeSettingsStorage } from '@/dev/fakes/FakeSettingsStorage';
import { FakeSharedDirectory } from '@/dev/fakes/FakeSharedDirectory';
import { createTestBankRepository } from '@/test/support/createTestBankRepository';
import { createTestBank, createTestPattern, createTimestamp } from '@/test/support/sampleBanks';

import { MIRROR_DELAY_MS } from '../BankMirror';
import { SavedBanks } from '../SavedBanks';
import { SharedFiles } from '../SharedFiles';
import { shareWithPlugin } from '../shareWithPlugin';

async function createFixture(bankCount = 0) {
  const database = createTestBankRepository();
  await database.open();
  const banks = Array.from({ length: bankCount }, (_, index) =>
    createTestBank({ name: `Bank ${index}`, updatedAt: createTimestamp(index) }),
  );
  for (const bank of banks) await database.saveBank(bank);

  jest.useFakeTimers();
  const directory = new FakeSharedDirectory();
  const appActivity = new FakeAppActivity();
  const launchApp = () =>
    shareWithPlugin(
      { bankRepository: database, settingsStorage: new FakeSettingsStorage() },
      directory,
      appActivity,
    );
  const files = new SharedFiles(directory);
  const plugin = new SavedBanks(files);
  return { ...launchApp(), launchApp, banks, database, directory, appActivity, files, plugin };
}

async function createMirroredFixture(bankCount: number) {
  const fixture = await createFixture(bankCount);
  await fixture.bankRepository.open();
  await waitForMirror();
  return fixture;
}

const waitForMirror = () => jest.advanceTimersByTimeAsync(MIRROR_DELAY_MS);

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('snapshots', () => {
  test('the plugin lists the same banks as the app and reads them unchanged', async () => {
    const { banks, database, plugin } = await createMirroredFixture(60);

    expect(await plugin.listBanks(0, 100)).toEqual(await database.listBanks(0, 100));
    expect(await plugin.getBank(banks[7].id)).toEqual(banks[7]);
  });

  test('launch does not wait for the snapshots', async () => {
    const { bankRepository, directory } = await createFixture(3);

    await bankRepository.open();

    expect([...directory.files.keys()]).toEqual(['settings.json']);
  });

  test('a relaunch without changes reads no bank and rewrites none', async () => {
    const { launchApp, database, directory } = await createMirroredFixture(3);
    const { bankRepository } = launchApp();
    await jest.advanceTimersByTimeAsync(0);
    const getBank = jest.spyOn(database, 'getBank');
    const writeFile = jest.spyOn(directory, 'writeFile');

    await bankRepository.open();
    await waitForMirror();

    expect([getBank.mock.calls, writeFile.mock.calls]).toEqual([[], []]);
  });

  test('a burst of edits costs one page query, one snapshot and the index', async () => {
    const { bankRepository, banks, database, directory, plugin } = await createMirroredFixture(60);
    const listBanks = jest.spyOn(database, 'listBanks');
    const writeFile = jest.spyOn(directory, 'writeFile');
    const { id } = banks[0];

    for (let pitch = 1; pitch <= 10; pitch++) {
      await bankRepository.savePattern(id, createTestPattern(0, pitch), createTimestamp(99));
    }
    await waitForMirror();

    expect(listBanks).toHaveBeenCalledTimes(1);
    expect(writeFile.mock.calls.map(([path]) => path)).toEqual([
      `snapshots/${id}.json`,
      'index.json',
    ]);
    expect(await plugin.listBanks(0, 100)).toEqual(await database.listBanks(0, 100));
  });

  test('leaving the app publishes the last edit at once', async () => {
    const { bankRepository, banks, appActivity, plugin } = await createMirroredFixture(1);
    await bankRepository.savePattern(banks[0].id, createTestPattern(5, 7), createTimestamp(99));

    appActivity.setActive(false);
    await jest.advanceTimersByTimeAsync(0);

    expect((await plugin.getBank(banks[0].id))?.patterns[5].notes[0].pitch).toBe(7);
  });

  test('a rename reaches the plugin', async () => {
    const { bankRepository, banks, plugin } = await createMirroredFixture(30);

    await bankRepository.renameBank(banks[0].id, 'Live set');
    await waitForMirror();

    expect((await plugin.getBank(banks[0].id))?.name).toBe('Live set');
  });

  test('a deleted bank is unreadable at once and then unlisted', async () => {
    const { bankRepository, banks, plugin } = await createMirroredFixture(1);

    await bankRepository.deleteBank(banks[0].id);
    expect(await plugin.getBank(banks[0].id)).toBeNull();

    await waitForMirror();
    expect(await plugin.listBanks(0, 10)).toEqual([]);
  });

  test('a failed update is repeated when the user leaves the app', async () => {
    const { bankRepository, directory, appActivity, plugin } = await createMirroredFixture(0);
    const bank = createTestBank();
    directory.failingOperations.add('writeFile');
    await bankRepository.saveBank(bank);
    await waitForMirror();

    directory.failingOperations.clear();
    appActivity.setActive(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(await plugin.getBank(bank.id)).toEqual(bank);
  });

  test('a damaged index is rebuilt at the next launch', async () => {
    const { launchApp, directory, plugin } = await createMirroredFixture(2);
    directory.files.set('index.json', '[{');

    await launchApp().bankRepository.open();
    await waitForMirror();

    expect(await plugin.listBanks(0, 10)).toHaveLength(2);
  });
});

describe('inbox', () => {
  test('launch imports a bank and then deletes its file', async () => {
    const { bankRepository, files, plugin } = await createFixture();
    const backup = createTestBank({ source: 'device' });
    await plugin.addBank(backup);

    await bankRepository.open();

    expect(await bankRepository.getBank(backup.id)).toEqual(backup);
    expect(await files.listBankIds('inbox')).toEqual([]);
  });

  test('a return to the foreground imports a bank and reports it', async () => {
    const { bankRepository, appActivity, plugin } = await createMirroredFixture(0);
    const listener = jest.fn();
    bankRepository.subscribeToExternalChanges?.(listener);
    appActivity.setActive(false);
    await plugin.addBank(createTestBank());

    appActivity.setActive(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(await bankRepository.listBanks(0, 10)).toHaveLength(1);
  });

  test('a file stays if its bank cannot be committed', async () => {
    const { bankRepository, database, files, plugin } = await createFixture();
    const bank = createTestBank();
    await plugin.addBank(bank);
    database.injectFailure('saveBank');

    await bankRepository.open();

    expect(await files.listBankIds('inbox')).toEqual([bank.id]);
  });

  test('a file that outlived its import does not overwrite later edits', async () => {
    const { bankRepository, launchApp, directory, plugin } = await createFixture();
    const bank = createTestBank();
    await plugin.addBank(bank);
    directory.failingOperations.add('deleteFile');
    await bankRepository.open();
    await bankRepository.savePattern(bank.id, createTestPattern(0, 7), createTimestamp(1));

    await launchApp().bankRepository.open();

    expect((await bankRepository.getBank(bank.id))?.patterns[0].notes[0].pitch).toBe(7);
  });

  test('a damaged file stays and does not block the others', async () => {
    const { bankRepository, directory, files, plugin } = await createFixture();
    directory.files.set('inbox/damaged.json', '{"id":');
    await plugin.addBank(createTestBank());

    await bankRepository.open();

    expect(await bankRepository.listBanks(0, 10)).toHaveLength(1);
    expect(await files.listBankIds('inbox')).toEqual(['damaged']);
  });

  test('an unreadable App Group does not stop the launch', async () => {
    const { bankRepository, directory } = await createFixture();
    directory.failingOperations.add('listFiles');

    await expect(bankRepository.open()).resolves.toBeUndefined();
  });
});

test('a changed setting reaches the App Group', async () => {
  const { settingsStorage, files } = await createFixture();

  await settingsStorage.setItem('settings.keyLayout', '"azerty"');
  await jest.advanceTimersByTimeAsync(0);

  expect(await files.readSettings()).toMatchObject({ 'settings.keyLayout': '"azerty"' });
});
