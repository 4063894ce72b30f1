import { FakeAudioUnit } from '@/dev/fakes/FakeAudioUnit';
import { FakeSharedDirectory } from '@/dev/fakes/FakeSharedDirectory';
import { encodePatternBlock } from '@/formats/patternBlock';
import { loadSettings } from '@/services/storage/loadSettings';
import { createTestServices } from '@/test/support/createTestServices';
import { createTestBank, createTestPattern, createTimestamp } from '@/test/support/sampleBanks';

import { composePluginServices } from '../PluginServices';
import { SharedFiles } from '../SharedFiles';

function createFixture() {
  const audioUnit = new FakeAudioUnit();
  const sharedDirectory = new FakeSharedDirectory();
  const openEditor = () =>
    composePluginServices({
      ...createTestServices(),
      instance: audioUnit.connectEditor(),
      sharedDirectory,
    });
  return { audioUnit, sharedDirectory, files: new SharedFiles(sharedDirectory), openEditor };
}

describe('banks', () => {
  test("an edit is in the host's state when savePattern returns", async () => {
    const { openEditor } = createFixture();
    const { bankRepository, project } = openEditor();
    const pattern = createTestPattern(9, 7);

    void bankRepository.savePattern(project.getDocument().bank.id, pattern, createTimestamp(1));

    expect(openEditor().project.getDocument().bank.patterns[9]).toEqual(pattern);
  });

  test("the plugin cannot change or delete one of the app's banks", async () => {
    const { files, openEditor } = createFixture();
    const bank = createTestBank();
    await files.writeBank('snapshots', bank);
    const { bankRepository } = openEditor();

    const results = await Promise.allSettled([
      bankRepository.savePattern(bank.id, createTestPattern(0, 7), createTimestamp(1)),
      bankRepository.renameBank(bank.id, 'Other'),
      bankRepository.deleteBank(bank.id),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
    expect(await bankRepository.getBank(bank.id)).toEqual(bank);
  });

  test.each([
    ['device', true],
    ['user', false],
  ] as const)('a block in a %s bank counts as backed up: %s', async (source, expected) => {
    const { bankRepository } = createFixture().openEditor();
    const bank = createTestBank({ source });
    await bankRepository.saveBank(bank);

    const block = encodePatternBlock(bank.patterns[3]);

    expect(await bankRepository.isBlockBackedUp(3, block)).toBe(expected);
  });

  test('a block that no backup holds is not backed up', async () => {
    const { bankRepository } = createFixture().openEditor();
    await bankRepository.saveBank(createTestBank({ source: 'device' }));

    const block = encodePatternBlock(createTestPattern(3, 7));

    expect(await bankRepository.isBlockBackedUp(3, block)).toBe(false);
  });
});

describe('settings', () => {
  test("the editor's settings follow the app, but playback stays as the project began", async () => {
    const { files, openEditor } = createFixture();
    await files.writeSettings({ 'settings.midiChannel': '3' });
    await loadSettings(openEditor().settingsStorage);
    await files.writeSettings({
      'settings.midiChannel': '9',
      'settings.unaccentedVelocity': '50',
      'settings.keyLayout': '"azerty"',
    });

    expect(await loadSettings(openEditor().settingsStorage)).toMatchObject({
      midiChannel: 3,
      unaccentedVelocity: 100,
      keyLayout: 'azerty',
    });
  });

  test('live send stays off when it is the default in the app', async () => {
    const { files, openEditor } = createFixture();
    await files.writeSettings({ 'settings.liveSend': 'true' });

    expect((await loadSettings(openEditor().settingsStorage)).liveSend).toBe(false);
  });
});

test('nothing is written over a document that cannot be read', async () => {
  const { audioUnit, openEditor } = createFixture();
  audioUnit.connectEditor().setDocument('{"version":2}');
  const state = audioUnit.getFullState();
  const { audioVoice, project, settingsStorage } = openEditor();

  await loadSettings(settingsStorage);
  audioVoice.setStepTable({ rows: [], stepsPerBeat: 3 });
  audioVoice.setMidiChannel(9);

  expect(project.isDamaged).toBe(true);
  expect(audioUnit.getFullState()).toBe(state);
});
