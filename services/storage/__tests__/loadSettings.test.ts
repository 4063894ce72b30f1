import * as fc from 'fast-check';

import { FakeSettingsStorage } from '@/dev/fakes/FakeSettingsStorage';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { loadSettings } from '../loadSettings';

function createStorage(items: Record<string, string>) {
  const storage = new FakeSettingsStorage();
  for (const [name, json] of Object.entries(items)) storage.items.set(`settings.${name}`, json);
  return storage;
}

test('empty storage yields the defaults', async () => {
  expect(await loadSettings(createStorage({}))).toEqual(DEFAULT_SETTINGS);
});

test.each([
  ['midiChannel', '17'],
  ['midiChannel', '1.5'],
  ['midiChannel', '"2"'],
  ['monitorMs', '49'],
  ['unaccentedVelocity', '127'],
  ['keyLayout', '"dvorak"'],
  ['background', '"constructor"'],
  ['liveSend', '{"tru'],
  ['isMonitorEnabled', 'null'],
])('%s stored as %s falls back to its default alone', async (name, json) => {
  const settings = await loadSettings(createStorage({ [name]: json, themeMode: '"light"' }));

  expect(settings).toEqual({ ...DEFAULT_SETTINGS, themeMode: 'light' });
});

test('any stored text yields a valid MIDI channel', async () => {
  const texts = fc.oneof(fc.string(), fc.json(), fc.integer({ min: -20, max: 20 }).map(String));
  const property = fc.asyncProperty(texts, async (json) => {
    const { midiChannel } = await loadSettings(createStorage({ midiChannel: json }));

    expect(Array.from({ length: 16 }, (_, index) => index + 1)).toContain(midiChannel);
  });
  await fc.assert(property, { seed: 303 });
});

test('storage that cannot be read yields the defaults', async () => {
  const storage = createStorage({ midiChannel: '5' });
  storage.isFailing = true;

  expect(await loadSettings(storage)).toEqual(DEFAULT_SETTINGS);
});
