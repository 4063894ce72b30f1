// Users' projects and App Group containers hold these version 1 formats. Never regenerate a fixture:
// a changed format needs a new version, and the old one must still load.
import { FakeSharedDirectory } from '@/dev/fakes/FakeSharedDirectory';
import { type Bank, createClearedBankContent } from '@/domain/bank';
import { CLEARED_STEP, CLEARED_STEPS, createClearedPattern } from '@/domain/pattern';
import { decodeSummary, encodeSummary } from '@/services/plugin/bankRecord';
import { decodeProjectDocument, encodeProjectDocument } from '@/services/plugin/projectDocument';
import { SharedFiles } from '@/services/plugin/SharedFiles';
import { loadSettings } from '@/services/storage/loadSettings';

import { readProjectFile } from '../native/support/projectFiles';

const EDITED_PATTERN = {
  ...createClearedPattern(9),
  steps: 5,
  triplet: true,
  tempo: 180,
  notes: [
    { ...CLEARED_STEP, pitch: 4, octave: -1, accent: true },
    { ...CLEARED_STEP, pitch: 7, octave: 1, slide: true },
    { ...CLEARED_STEP, pitch: 9 },
    { ...CLEARED_STEP, pitch: 9, tie: true },
    { ...CLEARED_STEP, rest: true },
    ...CLEARED_STEPS.slice(5),
  ],
};

const readFixture = (filePath: string) => readProjectFile(`test/plugin/fixtures/${filePath}`);

/** An unedited pattern from a device, with a reserved byte set. */
const DEVICE_PATTERN = {
  ...createClearedPattern(63),
  tempo: 60,
  sourceBlock: Uint8Array.from(
    Buffer.from(JSON.parse(readFixture('projectDocument.json')).bank.patterns[63].block, 'hex'),
  ),
};

const METADATA = {
  id: 'bank-1',
  name: 'Säure "303"',
  createdAt: '2027-01-02T03:04:05.678Z',
  updatedAt: '2027-01-03T04:05:06.789Z',
  source: 'user',
} as const;

const BANK: Bank = {
  ...METADATA,
  productName: 'TD-3-MO',
  firmwareVersion: '2.0.1',
  patterns: createClearedBankContent().patterns.with(9, EDITED_PATTERN).with(63, DEVICE_PATTERN),
};

const SUMMARY = { ...METADATA, previewPattern: EDITED_PATTERN };

const DOCUMENT = {
  bank: BANK,
  patternIndex: 9,
  settings: { 'settings.midiChannel': '5', 'settings.unaccentedVelocity': '64' },
};

describe("a host's project document", () => {
  const text = readFixture('projectDocument.json');

  test('loads from the fixture', () => {
    expect(decodeProjectDocument(text)).toEqual(DOCUMENT);
  });

  test('is written as the fixture', () => {
    expect(JSON.parse(encodeProjectDocument(DOCUMENT))).toEqual(JSON.parse(text));
  });
});

describe('the App Group', () => {
  const bankText = readFixture('appGroupBank.json');
  const indexText = readFixture('appGroupIndex.json');
  let directory: FakeSharedDirectory;
  let files: SharedFiles;

  const parseFile = (filePath: string) => JSON.parse(directory.files.get(filePath)!);

  beforeEach(() => {
    directory = new FakeSharedDirectory();
    files = new SharedFiles(directory);
  });

  describe.each(['snapshots', 'inbox'] as const)('a bank in %s/', (bankDirectory) => {
    const filePath = `${bankDirectory}/bank-1.json`;

    test('loads from the fixture', async () => {
      directory.files.set(filePath, bankText);

      expect(await files.readBank(bankDirectory, BANK.id)).toEqual(BANK);
    });

    test('is written as the fixture', async () => {
      await files.writeBank(bankDirectory, BANK);

      expect(parseFile(filePath)).toEqual(JSON.parse(bankText));
    });
  });

  test('index.json loads from the fixture', async () => {
    directory.files.set('index.json', indexText);

    expect((await files.readIndex()).map(decodeSummary)).toEqual([SUMMARY]);
  });

  test('index.json is written as the fixture', async () => {
    await files.writeIndex([encodeSummary(SUMMARY)]);

    expect(parseFile('index.json')).toEqual(JSON.parse(indexText));
  });

  test('settings.json loads from the fixture', async () => {
    directory.files.set('settings.json', readFixture('appGroupSettings.json'));
    const items = await files.readSettings();

    expect(
      await loadSettings({ getItem: async (key) => items[key] ?? null, setItem: jest.fn() }),
    ).toMatchObject({ midiChannel: 7, unaccentedVelocity: 70, themeMode: 'light' });
  });
});

test.each([
  ['modules/citric-audio/ios/plugin/CitricAudioUnit.mm', 'kStateKey = @"citricState"'],
  [
    'modules/citric-audio/ios/plugin/CitricAudioUnit.mm',
    'kFallbackStateKey = @"citricFallbackState"',
  ],
  ['modules/citric-plugin/ios/CitricAppGroupModule.swift', 'appendingPathComponent("Citric"'],
])('%s keeps the stored name in %s', (filePath, expectedText) => {
  expect(readProjectFile(filePath)).toContain(expectedText);
});
