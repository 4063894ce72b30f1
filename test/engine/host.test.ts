import * as fc from 'fast-check';

import { parsePattern } from '@/test/support/parsePattern';

import { EngineScript, SAMPLE_RATE, STEP_FRAMES } from './support/EngineScript';
import { getNoteSpans, pairEngineNotes } from './support/notes';
import { type HostOptions, simulateHost } from './support/simulateHost';

/** Each step has its own note, and each slides, so that a lost note-off would show. */
const PATTERN = parsePattern(Array.from({ length: 16 }, (_, index) => `${36 + index}s`).join(' '));
const JITTER_FRAMES = fc.sample(fc.integer({ min: -1, max: 1 }), { seed: 303, numRuns: 997 });
const getJitterFrames = (bufferIndex: number) => JITTER_FRAMES[bufferIndex % JITTER_FRAMES.length];

function createScript() {
  return new EngineScript().call('setMuted', true).setPattern(PATTERN);
}

function stopAndGetSpans(script: EngineScript) {
  const { events } = script.renderHost(64, { isPlaying: false, beatPosition: 0 }).run();
  return getNoteSpans(pairEngineNotes(events));
}

type Scenario = Omit<HostOptions, 'bufferSize' | 'bufferCount'> & { toleranceFrames?: number };

const SCENARIOS: Record<string, Scenario> = {
  'a fractional tempo': { getTempo: () => 133.33 },
  '20 BPM': { getTempo: () => 20 },
  '500 BPM': { getTempo: () => 500 },
  'a count-in': { startBeat: -7 },
  'a start between steps': { startBeat: 2.1 },
  'position jitter': { getJitterFrames, toleranceFrames: 2 },
  'tempo ramps': {
    getTempo: (frame) => 60 + 24 * Math.abs(((frame / SAMPLE_RATE) % 10) - 5),
    toleranceFrames: 80,
  },
  'tempo jumps inside a buffer': {
    getTempo: (frame) => (frame % 100_003 < 50_000 ? 90 : 170),
    toleranceFrames: 4096,
  },
  'B20: a loop of one bar': { cycle: { start: 0, end: 4 } },
  'B20: a loop with jitter': { cycle: { start: 0, end: 4 }, getJitterFrames, toleranceFrames: 2 },
  'B20: a loop at 133 BPM': { cycle: { start: 1, end: 3.5 }, getTempo: () => 133 },
  'a loop off the step grid': { cycle: { start: 0.125, end: 1.375 } },
  'a count-in before a loop': { startBeat: -4, cycle: { start: 0, end: 2 } },
};

// At 120 BPM a bar ends on a buffer boundary with 64 and 480 frames, and inside a buffer otherwise.
describe.each([64, 441, 480, 4096])('buffers of %i frames', (bufferSize) => {
  test.each(Object.keys(SCENARIOS))('%s: every step plays once, on time, and ends', (name) => {
    const { toleranceFrames = 1, ...scenario } = SCENARIOS[name];
    const bufferCount = Math.floor((30.06 * SAMPLE_RATE) / bufferSize);
    const script = createScript();
    const expectedSteps = simulateHost(script, { bufferSize, bufferCount, ...scenario });

    const notes = pairEngineNotes(script.run().events);

    expect(notes.map(({ noteNumber }) => noteNumber)).toEqual(
      expectedSteps.map(({ absoluteStepIndex }) => 36 + ((absoluteStepIndex + 64) % 16)),
    );
    const errors = notes.map(({ start }, index) => Math.abs(start - expectedSteps[index].frame));
    expect(Math.max(...errors)).toBeLessThanOrEqual(toleranceFrames);
  });
});

test('B20: a host that reports the loop end after the engine has wrapped doubles no step', () => {
  const cycle = { start: 0, end: 1 };
  const script = createScript().renderHost(24_001, { beatPosition: 0, cycle });
  script.renderHost(1000, { beatPosition: 0.99999, cycle });

  expect(stopAndGetSpans(script).map(([noteNumber]) => noteNumber)).toEqual([36, 37, 38, 39, 36]);
});

test('playback that starts after the loop does not wrap', () => {
  const cycle = { start: 0, end: 1 };
  const script = createScript().renderHost(STEP_FRAMES, { beatPosition: 1, cycle });
  script.renderHost(STEP_FRAMES, { beatPosition: 1.25, cycle });

  expect(stopAndGetSpans(script).map(([noteNumber]) => noteNumber)).toEqual([40, 41]);
});

test.each([
  { target: 'a later step', beatPosition: 2, expectedSpan: [44, 1000, 5000] },
  { target: 'an earlier step', beatPosition: 0, expectedSpan: [36, 1000, 5000] },
  { target: 'just after a step', beatPosition: 2.01, expectedSpan: [44, 1000, 5000] },
  { target: 'the middle of a step', beatPosition: 2.125, expectedSpan: [45, 4000, 5000] },
])('a seek to $target ends the note and follows', ({ beatPosition, expectedSpan }) => {
  const script = createScript().renderHost(1000, { beatPosition: 1 });
  script.renderHost(4000, { beatPosition });

  expect(stopAndGetSpans(script)).toEqual([[40, 0, 1000], expectedSpan]);
});

test('reports the host’s tempo and step, also while stopped', () => {
  const script = createScript().renderHost(64, { beatPosition: -0.25, tempo: 200.5 });
  script.call('readStatus').renderHost(64, { isPlaying: false, beatPosition: 0, tempo: 33.3 });

  expect(script.call('readStatus').run().statuses).toMatchObject([
    { isPlaying: true, tempo: 200.5, stepIndex: 15 },
    { isPlaying: false, tempo: 33.3, stepIndex: -1 },
  ]);
});

test('random seeks, loops and invalid positions leave no note hanging', () => {
  const beatArbitrary = fc.oneof(
    fc.double(),
    fc.integer({ min: -40, max: 40 }).map((eighth) => eighth / 8),
  );
  const positionArbitrary = fc.record({
    beatPosition: beatArbitrary,
    tempo: fc.oneof(fc.double(), fc.integer({ min: 1, max: 10_000 })),
    cycle: fc.option(fc.record({ start: beatArbitrary, end: beatArbitrary }), { nil: undefined }),
  });
  const script = createScript().call('setMuted', false);
  const buffers = fc.sample(fc.tuple(fc.nat(4096), positionArbitrary), {
    seed: 303,
    numRuns: 5000,
  });
  for (const [frameCount, position] of buffers) script.renderHost(frameCount, position);
  script.renderHost(64, { beatPosition: NaN }).renderHost(64, { beatPosition: 0, tempo: NaN });

  expect(stopAndGetSpans(script).length).toBeGreaterThan(1000);
});

test('B6: an engine plays the same beside another engine as alone', () => {
  const [alone, together] = [false, true].map((hasSecondEngine) => {
    const script = createScript();
    for (let bufferIndex = 0; bufferIndex < 200; bufferIndex++) {
      script.call('selectEngine', 0).renderHost(480, { beatPosition: bufferIndex / 50 });
      if (!hasSecondEngine) continue;
      script.call('selectEngine', 1).setPattern(parsePattern('60a 24', { triplet: true }));
      script
        .call('setMidiChannel', 5)
        .renderHost(480, { beatPosition: bufferIndex / 100, tempo: 60 });
    }
    return script.run().events;
  });

  expect(together.filter(({ engineIndex }) => engineIndex === 0)).toEqual(alone);
  expect(together.find(({ engineIndex }) => engineIndex === 1)!.bytes).toEqual([0x94, 60, 127]);
});

describe('a restored table', () => {
  // Note 48, velocity 127, gate 12, accent. Saved projects depend on this layout.
  const SAVED_ROW = 0x010c7f30;

  test('B3: plays from its packed rows alone', () => {
    const script = new EngineScript().call('setStepTable', 4, SAVED_ROW, 0);

    expect(stopAndGetSpans(script.renderHost(12_000, { beatPosition: 0 }))).toEqual([
      [48, 0, 3000],
    ]);
  });

  test.each([
    { fault: 'no rows', stepsPerBeat: 4, rows: [] },
    { fault: '17 rows', stepsPerBeat: 4, rows: Array(17).fill(SAVED_ROW) },
    { fault: '0 steps per beat', stepsPerBeat: 0, rows: [SAVED_ROW] },
    { fault: 'a note above 127', stepsPerBeat: 4, rows: [SAVED_ROW, SAVED_ROW | 0x80] },
    { fault: 'a note without a gate', stepsPerBeat: 4, rows: [0x7f30] },
    { fault: 'unused bits', stepsPerBeat: 4, rows: [0xffffffff] },
  ])('with $fault is refused and the current table stays', ({ stepsPerBeat, rows }) => {
    const script = createScript().call('setStepTable', stepsPerBeat, ...rows);
    script.renderHost(1000, { beatPosition: 0 });

    expect(script.run().tableResults).toEqual([true, false]);
    expect(stopAndGetSpans(script)).toEqual([[36, 0, 1000]]);
  });
});
