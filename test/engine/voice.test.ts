import * as fc from 'fast-check';

import { MAX_NOTE_NUMBER, MIN_NOTE_NUMBER } from '@/domain/pitch';
import { patternArbitrary } from '@/test/support/arbitraries';
import { parsePattern } from '@/test/support/parsePattern';

import {
  differentiate,
  measureBrightness,
  measureMean,
  measurePeak,
  measureRms,
  sliceMs,
  trackPitch,
} from './support/audioAnalysis';
import { EngineScript, SAMPLE_RATE, startPattern } from './support/EngineScript';

function renderLine(notation: string, bufferSize = 512) {
  const script = startPattern(parsePattern(notation)).call('recordAudio');
  return script.render(SAMPLE_RATE, bufferSize).run().samples;
}

test.each([44_100, 48_000])('every note is within 5 cents at %i Hz', (sampleRate) => {
  for (let noteNumber = MIN_NOTE_NUMBER; noteNumber <= MAX_NOTE_NUMBER; noteNumber++) {
    const script = new EngineScript().call('setSampleRate', sampleRate);
    script.call('noteOn', noteNumber, 100, 0, false).render(sampleRate).call('recordAudio');
    const { samples } = script.render(sampleRate / 4).run();

    expect(trackPitch(samples, sampleRate).at(-1)!.pitch).toBeCloseTo(noteNumber, 1);
  }
});

describe('accent', () => {
  const renderAttack = (step: string) => sliceMs(renderLine(`${step} - .`), 5, 65);

  test.each([24, 36, 48, 60])('makes note %i at least 2 dB louder', (noteNumber) => {
    const gain =
      measureRms(renderAttack(`${noteNumber}a`)) / measureRms(renderAttack(`${noteNumber}`));

    expect(20 * Math.log10(gain)).toBeGreaterThan(2);
  });

  test.each([24, 36, 48, 60])('makes note %i brighter', (noteNumber) => {
    const plainBrightness = measureBrightness(renderAttack(`${noteNumber}`));

    expect(measureBrightness(renderAttack(`${noteNumber}a`))).toBeGreaterThan(
      1.2 * plainBrightness,
    );
  });
});

test('the filter closes during a long note', () => {
  const samples = renderLine('36 - - - - - - -');

  expect(measureBrightness(sliceMs(samples, 600, 700))).toBeLessThan(
    measureBrightness(sliceMs(samples, 0, 100)) / 1.5,
  );
});

test('a slide glides through the pitches between its notes in about 60 ms', () => {
  const slideStartMs = 500;
  const points = trackPitch(renderLine('60s - - - 48 - - -')).filter(
    ({ timeMs }) => timeMs > slideStartMs,
  );
  const getArrivalMs = (pitch: number) =>
    points.find((point) => point.pitch <= pitch)!.timeMs - slideStartMs;

  expect(getArrivalMs(54)).toBeGreaterThan(8);
  expect(getArrivalMs(60 - 12 * 0.95)).toBeGreaterThan(45);
  expect(getArrivalMs(60 - 12 * 0.95)).toBeLessThan(75);
});

test('a note without a slide starts at its own pitch', () => {
  const points = trackPitch(renderLine('60 - - - 48 - - -'));

  // 15 ms into a slide the pitch would still be about 6 semitones above its target.
  const { pitch } = points.find(({ timeMs }) => timeMs > 515)!;
  expect(Math.abs(pitch - 48)).toBeLessThan(1);
});

test.each([44_100, 48_000, 96_000])(
  'random lines have no clipping, DC or NaN at %i Hz',
  (sampleRate) => {
    const script = new EngineScript().call('setSampleRate', sampleRate).call('recordAudio');
    for (const pattern of fc.sample(patternArbitrary, { seed: 303, numRuns: 10 })) {
      script.setPattern(pattern).call('startPlayback').render(sampleRate);
    }
    const { samples } = script.run();

    expect(measurePeak(samples)).toBeGreaterThan(0.25);
    expect(measurePeak(samples)).toBeLessThan(0.9);
    expect(Math.abs(measureMean(samples))).toBeLessThan(0.001);
  },
);

test.each([8000, 192_000])(
  'the extreme MIDI notes stay below full scale at %i Hz',
  (sampleRate) => {
    const script = startPattern(parsePattern('0as 127as 0a 127a')).call(
      'setSampleRate',
      sampleRate,
    );

    expect(measurePeak(script.call('recordAudio').render(sampleRate).run().samples)).toBeLessThan(
      1,
    );
  },
);

describe('clicks', () => {
  // A click is a step in the waveform, which shows as a spike in its second difference.
  const measureSpike = (samples: Float32Array) =>
    measurePeak(differentiate(differentiate(samples)));

  test.each<[string, (script: EngineScript) => void]>([
    ['a release', (script) => script.call('noteOff')],
    ['muting', (script) => script.call('setMuted', true)],
    ['a retrigger', (script) => script.call('noteOff').call('noteOn', 43, 100, 0, false)],
    ['a slide to an accent', (script) => script.call('noteOn', 43, 127, 0, true)],
  ])('%s causes none', (_, interrupt) => {
    for (let phaseFrames = 0; phaseFrames < 700; phaseFrames += 100) {
      const script = new EngineScript().call('noteOn', 36, 100, 0, false).render(SAMPLE_RATE);
      interrupt(script.render(phaseFrames).call('recordAudio').render(2));

      expect(measureSpike(script.render(16).run().samples)).toBeLessThan(0.01);
    }
  });

  test('a note fades in', () => {
    expect(measurePeak(renderLine('36a').subarray(0, 8))).toBeLessThan(0.01);
  });
});

test('the audio does not depend on the buffer size', () => {
  const [small, large] = [64, 4096].map((bufferSize) =>
    renderLine('36a 48s 43 - . 39', bufferSize),
  );

  expect(measurePeak(small.map((sample, index) => sample - large[index]))).toBe(0);
});

test('a released note decays to exact silence', () => {
  expect(measurePeak(sliceMs(renderLine('36a . . . . . . .'), 250, 1000))).toBe(0);
});
