import * as fc from 'fast-check';

import { getDeviceVelocity } from '@/domain/compilePattern';
import { patternArbitrary } from '@/test/support/arbitraries';
import { parsePattern } from '@/test/support/parsePattern';

import { EngineScript, startPattern, STEP_FRAMES } from './support/EngineScript';
import { getNoteSpans, pairEngineNotes, pairNotes } from './support/notes';

function stopAndPairNotes(script: EngineScript) {
  return pairEngineNotes(script.call('stopPlayback').render(64).run().events);
}

function playSpans(notation: string, stepCount: number) {
  const script = startPattern(parsePattern(notation)).render(stepCount * STEP_FRAMES);
  return getNoteSpans(stopAndPairNotes(script));
}

describe('gates', () => {
  test('a plain note lasts half a step, and a tied note ends halfway through its last tie', () => {
    expect(playSpans('36 38 - - .', 5)).toEqual([
      [36, 0, 3000],
      [38, 6000, 21_000],
    ]);
  });

  test('T11: three slides overlap their next notes and all end', () => {
    expect(playSpans('36s 38s 40s 41 .', 5)).toEqual([
      [36, 0, 6750],
      [38, 6000, 12_750],
      [40, 12_000, 18_750],
      [41, 18_000, 21_000],
    ]);
  });

  test('a slide before a rest ends with its step', () => {
    expect(playSpans('36s .', 2)).toEqual([[36, 0, 6000]]);
  });

  test('the last step slides into step 1', () => {
    expect(playSpans('36 48s', 3).slice(1)).toEqual([
      [48, 6000, 12_750],
      [36, 12_000, 15_000],
    ]);
  });

  test('B21: a slide from the last step to the same pitch does not cut off step 1', () => {
    expect(playSpans('36 . 36s', 5)).toEqual([
      [36, 0, 3000],
      [36, 12_000, 21_000],
    ]);
  });

  test('a held note ends when an edit has made the next step a rest', () => {
    const script = startPattern(parsePattern('36s 38')).render(1000);
    script.setPattern(parsePattern('36 .')).render(10_000);

    expect(getNoteSpans(stopAndPairNotes(script))).toEqual([[36, 0, 6000]]);
  });

  test('B14: a stop at any offset of a slide ends its notes at once', () => {
    const script = new EngineScript().call('setMuted', true).setPattern(parsePattern('36s 48s'));
    const passEndFrames: number[] = [];
    let frame = 0;
    for (let offset = 1; offset <= STEP_FRAMES + 1000; offset++) {
      script.call('startPlayback').render(offset, 4096).call('stopPlayback').render(1);
      passEndFrames.push(frame + offset);
      frame += offset + 1;
    }

    const noteEndFrames = new Set(pairEngineNotes(script.run().events).map(({ end }) => end));
    expect(passEndFrames.filter((endFrame) => !noteEndFrames.has(endFrame))).toEqual([]);
  });

  test('releaseNotes ends both notes of a slide after rendering has stopped', () => {
    const script = startPattern(parsePattern('36s 48')).render(6100);
    const { events, statuses } = script
      .call('stopPlayback')
      .call('releaseNotes')
      .call('readStatus')
      .run();

    expect(pairEngineNotes(events).map(({ end }) => end)).toEqual([6100, 6100]);
    expect(statuses[0].isIdle).toBe(true);
  });

  test('a buffer with more notes than the event list holds leaves none hanging', () => {
    const script = startPattern(parsePattern('36s 48s')).render(
      200 * STEP_FRAMES,
      200 * STEP_FRAMES,
    );

    expect(stopAndPairNotes(script).length).toBeGreaterThan(100);
  });
});

describe('channel and velocity', () => {
  test('T9: channel 2 gives status bytes 91 and 81', () => {
    const { events } = startPattern(parsePattern('36'))
      .call('setMidiChannel', 2)
      .render(4000)
      .run();

    expect(events.map(({ bytes }) => bytes)).toEqual([
      [0x91, 36, 100],
      [0x81, 36, 0],
    ]);
  });

  test('a channel change ends the note on its old channel', () => {
    const script = startPattern(parsePattern('36s 48')).render(1000);
    script.call('setMidiChannel', 16).render(6000);

    expect(stopAndPairNotes(script)).toMatchObject([
      { channel: 1, end: 1000 },
      { channel: 16, start: 6000 },
    ]);
  });

  test.each([
    { output: 'a TD-3 with threshold 95', velocity: getDeviceVelocity(95), expected: [64, 127] },
    { output: 'another output', velocity: 100, expected: [100, 127] },
  ])('$output receives velocities $expected', ({ velocity, expected }) => {
    const script = new EngineScript().setPattern(parsePattern('36 36a'), velocity);
    script.call('startPlayback').render(2 * STEP_FRAMES);

    expect(stopAndPairNotes(script).map((note) => note.velocity)).toEqual(expected);
  });
});

describe('Monitor', () => {
  const startMonitor = () => new EngineScript().call('noteOn', 36, 100, 250, false);
  const getSpans = (script: EngineScript) => getNoteSpans(pairEngineNotes(script.run().events));

  test('a tap sounds for the minimum duration', () => {
    expect(getSpans(startMonitor().call('noteOff').render(20_000))).toEqual([[36, 0, 12_000]]);
  });

  test('a held key sounds until its release', () => {
    const script = startMonitor().render(30_000).call('noteOff').render(64);

    expect(getSpans(script)).toEqual([[36, 0, 30_000]]);
  });

  test.each([
    { gesture: 'a drag slides', isReleased: false, statuses: [0x90, 0x90, 0x80] },
    { gesture: 'a second tap retriggers', isReleased: true, statuses: [0x90, 0x80, 0x90] },
  ])('$gesture', ({ isReleased, statuses }) => {
    const script = startMonitor().render(1000);
    if (isReleased) script.call('noteOff');
    script.call('noteOn', 38, 100, 250, false).render(64);

    expect(script.run().events.map(({ bytes }) => bytes[0])).toEqual(statuses);
  });

  test('sounds over a rest and yields to the next sequenced note', () => {
    const script = startPattern(parsePattern('48 . 50 - - .')).render(1000);
    script.call('noteOn', 36, 100, 250, false).call('noteOff').render(30_000);

    expect(getSpans(script)).toEqual([
      [48, 0, 1000],
      [36, 1000, 12_000],
      [50, 12_000, 27_000],
    ]);
  });

  test('a note that waits for the audio to start is not idle and survives the setup', () => {
    const script = startMonitor().call('noteOff').call('readStatus');
    script.call('releaseNotes').call('setSampleRate', 44_100).render(20_000);

    expect(script.run().statuses[0].isIdle).toBe(false);
    expect(getSpans(script)).toEqual([[36, 0, 11_025]]);
  });

  test('clamps arguments that are out of range', () => {
    const script = new EngineScript().call('setMidiChannel', 99).call('noteOn', 139, 0, NaN, false);

    expect(script.render(64).run().events[0].bytes).toEqual([0x9f, 127, 1]);
  });
});

describe('random use', () => {
  type Action = (script: EngineScript) => void;
  const actionArbitrary: fc.Arbitrary<Action> = fc.oneof(
    patternArbitrary.map<Action>((pattern) => (script) => script.setPattern(pattern)),
    fc
      .integer({ min: 60, max: 180 })
      .map<Action>((bpm) => (script) => script.call('setTempo', bpm)),
    fc
      .integer({ min: 1, max: 16 })
      .map<Action>((channel) => (script) => script.call('setMidiChannel', channel)),
    fc
      .integer({ min: 24, max: 60 })
      .map<Action>((note) => (script) => script.call('noteOn', note, 100, 80, false)),
    ...(['noteOff', 'startPlayback', 'stopPlayback', 'changePort', 'releaseNotes'] as const).map(
      (name) => fc.constant<Action>((script) => script.call(name)),
    ),
  );
  const actions = fc.sample(fc.tuple(actionArbitrary, fc.nat(12_000)), {
    seed: 303,
    numRuns: 4000,
  });
  let output: ReturnType<EngineScript['run']>;

  beforeAll(() => {
    const script = new EngineScript();
    for (const [action, frameCount] of actions) {
      action(script);
      script.render(frameCount).call('drainQueue');
    }
    script.call('stopPlayback').call('noteOff').render(24_000).call('drainQueue');
    output = script.call('readStatus').run();
  });

  test('gives every note-on its note-off', () => {
    expect(pairEngineNotes(output.events).length).toBeGreaterThan(1000);
  });

  test('gives every note-on its note-off on the same port', () => {
    const portIndices = new Set(output.portMessages.map(({ portIndex }) => portIndex));
    const notes = [...portIndices].flatMap((index) =>
      pairNotes(
        output.portMessages.filter(({ portIndex }) => portIndex === index),
        ({ hostTime }) => hostTime,
      ),
    );

    expect(portIndices.size).toBeGreaterThan(100);
    expect(notes).toHaveLength(pairEngineNotes(output.events).length);
  });

  test('allocates nothing on the render thread', () => {
    expect(output.statuses[0].totalAllocationCount).toBeGreaterThan(0);
    expect(output.statuses[0].renderAllocationCount).toBe(0);
  });
});
