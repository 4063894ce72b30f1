import { parsePattern } from '@/test/support/parsePattern';

import { EngineScript, SAMPLE_RATE, startPattern, STEP_FRAMES } from './support/EngineScript';
import { isNoteOn } from './support/notes';

const CHROMATIC_LINE = '36 37 38 39 40 41 42 43 44 45 46 47 48 49 50 51';

/** Returns `[noteNumber, frame]` for each note-on. */
function getOnsets(script: EngineScript) {
  const noteOns = script.run().events.filter(isNoteOn);
  return noteOns.map(({ bytes, frame }) => [bytes[1], frame]);
}

describe('10 minutes of playback', () => {
  const cases = [60, 133, 180].flatMap((tempo) =>
    [44_100, 48_000].flatMap((sampleRate) =>
      [64, 441, 1024, 4096].map((bufferSize) => ({ tempo, sampleRate, bufferSize })),
    ),
  );

  // The voice is muted for speed. The B2 test shows that muting changes no event.
  test.each(cases)(
    'B15, B16: every step is on time at $tempo BPM, $sampleRate Hz, $bufferSize frames',
    ({ tempo, sampleRate, bufferSize }) => {
      const onsets = getOnsets(
        startPattern(parsePattern(CHROMATIC_LINE))
          .call('setSampleRate', sampleRate)
          .call('setTempo', tempo)
          .call('setMuted', true)
          .render(600 * sampleRate, bufferSize),
      );

      const stepFrames = (60 * sampleRate) / tempo / 4;
      const incorrectOnsets = onsets.filter(
        ([noteNumber, frame], index) =>
          noteNumber !== 36 + (index % 16) || Math.abs(frame - index * stepFrames) >= 1,
      );
      expect(onsets).toHaveLength(10 * tempo * 4);
      expect(incorrectOnsets).toEqual([]);
    },
  );

  test('B16: the voice starts on the frame of the last note-on', () => {
    const skippedFrames = 600 * SAMPLE_RATE - 1000;
    const { events, samples } = startPattern(parsePattern('36 . . .'))
      .call('setTempo', 133)
      .render(skippedFrames)
      .call('recordAudio')
      .render(2000)
      .run();

    const audioOnsetFrame = skippedFrames + samples.findIndex((sample) => sample !== 0);
    expect(audioOnsetFrame).toBe(events.findLast(isNoteOn)!.frame);
  });
});

test('B2: a muted voice is silent and sends the same MIDI', () => {
  const [audible, muted] = [false, true].map((isMuted) =>
    startPattern(parsePattern('36as 48 - . 43'))
      .call('setMuted', isMuted)
      .call('recordAudio')
      .render(SAMPLE_RATE)
      .run(),
  );

  expect(audible.events).not.toEqual([]);
  expect(muted.events).toEqual(audible.events);
  expect(muted.samples.every((sample) => sample === 0)).toBe(true);
});

test('B13: step 1 plays on the first frame', () => {
  expect(getOnsets(startPattern(parsePattern('36 38')).render(1))).toEqual([[36, 0]]);
});

test('a stop and a start between two buffers restart at step 1', () => {
  const script = startPattern(parsePattern('36 38 40')).render(7000);
  script.call('stopPlayback').call('startPlayback').render(64);

  expect(getOnsets(script).at(-1)).toEqual([36, 7000]);
});

test.each([64, 441, 4096])(
  'B13: an edit before a step’s buffer of %i frames is heard in that step, on time',
  (bufferSize) => {
    const script = startPattern(parsePattern('60 60'));
    const expectedOnsets: number[][] = [];
    for (let frame = 0; expectedOnsets.length < 40; frame += bufferSize) {
      const stepFrame = expectedOnsets.length * STEP_FRAMES;
      if (stepFrame < frame + bufferSize) {
        const noteNumber = 24 + (expectedOnsets.length % 30);
        script.setPattern(parsePattern(`${noteNumber} ${noteNumber}`));
        expectedOnsets.push([noteNumber, stepFrame]);
      }
      script.render(bufferSize, bufferSize);
    }

    expect(getOnsets(script)).toEqual(expectedOnsets);
  },
);

test('a tempo change keeps the position within the step', () => {
  const script = startPattern(parsePattern('36')).render(3000).call('setTempo', 60).render(20_000);

  expect(getOnsets(script).map(([, frame]) => frame)).toEqual([0, 9000, 21_000]);
});

test('B12: playback continues on the beat after a sample rate change', () => {
  const script = startPattern(parsePattern('36 38 40')).render(3000);
  script.call('releaseNotes').call('setSampleRate', 96_000).render(20_000);

  expect(getOnsets(script)).toEqual([
    [36, 0],
    [38, 9000],
    [40, 21_000],
  ]);
});

test('a change to triplets continues on the triplet grid', () => {
  const script = startPattern(parsePattern('36')).render(7000);
  script.setPattern(parsePattern('36', { triplet: true })).render(18_000);

  expect(getOnsets(script).map(([, frame]) => frame)).toEqual([0, 6000, 8000, 16_000, 24_000]);
});

test.each([24_000, 24_001])('a change to triplets at frame %i plays beat 2 once', (frame) => {
  const script = startPattern(parsePattern('36')).render(frame);
  script.setPattern(parsePattern('36', { triplet: true })).render(1000);

  expect(getOnsets(script).map(([, onset]) => onset)).toEqual([0, 6000, 12_000, 18_000, 24_000]);
});

describe('status', () => {
  test('T13: reports the current step however rarely it is read', () => {
    const script = startPattern(parsePattern(CHROMATIC_LINE)).render(1005.5 * STEP_FRAMES);

    expect(script.call('readStatus').run().statuses).toMatchObject([
      { isPlaying: true, tempo: 120, stepIndex: 1005 % 16, isIdle: false },
    ]);
  });

  test('reflects a stop and a start before the next buffer', () => {
    const script = startPattern(parsePattern('36 38')).render(7000);
    script.call('stopPlayback').call('readStatus').call('startPlayback').call('readStatus');

    expect(script.run().statuses).toMatchObject([
      { isPlaying: false, stepIndex: -1 },
      { isPlaying: true, stepIndex: -1 },
    ]);
  });

  test('is idle only once the last note has decayed', () => {
    const script = startPattern(parsePattern('36')).render(1000).call('stopPlayback');
    script.render(64).call('readStatus').render(12_000).call('readStatus');

    expect(script.run().statuses.map(({ isIdle }) => isIdle)).toEqual([false, true]);
  });

  test.each([NaN, Infinity, 0, -120])('keeps the tempo when given %d BPM', (bpm) => {
    const script = new EngineScript().call('setTempo', 133).call('setTempo', bpm);

    expect(script.call('readStatus').run().statuses[0].tempo).toBe(133);
  });
});
