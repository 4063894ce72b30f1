import { unzipSync } from 'fflate';

import { formatPatternAddress } from '@/domain/pattern';
import { encodeMidiFile } from '@/formats/midiFile';
import { SAMPLE_CONTENT } from '@/test/support/sampleFiles';

import { createExportedFile, nameDeviceContent } from '../createExportedFile';

const BANK = { ...SAMPLE_CONTENT, name: 'Live' };
const MIDI_OPTIONS = { midiChannel: 5, unaccentedVelocity: 70 };

test.each([
  [{ kind: 'bankSqs' }, 'Live.sqs', 'application/octet-stream'],
  [{ kind: 'bankMidi' }, 'Live MIDI.zip', 'application/zip'],
  [{ kind: 'patternSeq', patternIndex: 26 }, 'Live II-B-3.seq', 'application/octet-stream'],
  [{ kind: 'patternMidi', patternIndex: 26 }, 'Live II-B-3.mid', 'audio/midi'],
] as const)('%o is named %s', (request, name, mimeType) => {
  expect(createExportedFile(request, BANK, MIDI_OPTIONS)).toMatchObject({ name, mimeType });
});

test('the zip holds each pattern as a MIDI file named by its address', () => {
  const { bytes } = createExportedFile({ kind: 'bankMidi' }, BANK, MIDI_OPTIONS);
  expect(Object.entries(unzipSync(bytes))).toEqual(
    BANK.patterns.map((pattern, index) => [
      `${formatPatternAddress(index)}.mid`,
      encodeMidiFile(pattern, MIDI_OPTIONS),
    ]),
  );
});

test('the longest bank name keeps the address in the file name', () => {
  const bank = { ...BANK, name: '🍋'.repeat(40) };
  const { name } = createExportedFile({ kind: 'patternMidi', patternIndex: 47 }, bank, {});
  expect(name).toBe(`${bank.name} III-B-8.mid`);
});

test('device content is named after the time of the read', () => {
  const content = nameDeviceContent(SAMPLE_CONTENT, new Date(2027, 0, 10, 21, 40));
  expect(createExportedFile({ kind: 'bankSqs' }, content, {}).name).toBe(
    'TD-3 2027-01-10 21.40.sqs',
  );
});
