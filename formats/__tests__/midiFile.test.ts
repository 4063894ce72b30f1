import * as fc from 'fast-check';
import { parseMidi } from 'midi-file';

import { getNoteSpans, readMidiFileNotes } from '@/test/engine/support/notes';
import { patternArbitrary } from '@/test/support/arbitraries';
import { parsePattern } from '@/test/support/parsePattern';

import { encodeMidiFile } from '../midiFile';

test('writes format 0 at 96 PPQ with the pattern’s tempo', () => {
  const { header, tracks } = parseMidi(encodeMidiFile(parsePattern('36', { tempo: 133 })));

  expect(header).toEqual({ format: 0, numTracks: 1, ticksPerBeat: 96 });
  expect(tracks[0][0]).toMatchObject({ type: 'setTempo', microsecondsPerBeat: 451_128 });
});

test('the track is exactly as long as the pattern', () => {
  fc.assert(
    fc.property(patternArbitrary, (pattern) => {
      const [track] = parseMidi(encodeMidiFile(pattern)).tracks;
      const tickCount = track.reduce((sum, event) => sum + event.deltaTime, 0);

      expect(track.at(-1)!.type).toBe('endOfTrack');
      expect(tickCount).toBe(pattern.steps * (pattern.triplet ? 32 : 24));
    }),
    { seed: 303 },
  );
});

test('slides overlap, join the same pitch and stop at the end of the track', () => {
  const fileBytes = encodeMidiFile(parsePattern('36s 48s 48 . 43s'));

  expect(getNoteSpans(readMidiFileNotes(fileBytes))).toEqual([
    [36, 0, 27],
    [48, 24, 60],
    [43, 96, 120],
  ]);
});

test('uses the given channel and unaccented velocity', () => {
  const fileBytes = encodeMidiFile(parsePattern('36 36a'), {
    midiChannel: 16,
    unaccentedVelocity: 70,
  });

  expect(readMidiFileNotes(fileBytes)).toMatchObject([
    { channel: 16, velocity: 70 },
    { channel: 16, velocity: 127 },
  ]);
});

test('an imported note above MIDI 127 gives a valid file', () => {
  expect(readMidiFileNotes(encodeMidiFile(parsePattern('130')))).toMatchObject([
    { noteNumber: 118 },
  ]);
});
