import { SAMPLE_RATE } from './EngineScript';

export function sliceMs(samples: Float32Array, startMs: number, endMs: number): Float32Array {
  return samples.subarray((startMs * SAMPLE_RATE) / 1000, (endMs * SAMPLE_RATE) / 1000);
}

/** Returns NaN if a sample is NaN. */
export function measurePeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function measureMean(samples: Float32Array): number {
  return samples.reduce((sum, sample) => sum + sample, 0) / samples.length;
}

export function measureRms(samples: Float32Array): number {
  return Math.sqrt(measureMean(samples.map((sample) => sample * sample)));
}

export function differentiate(samples: Float32Array): Float32Array {
  return samples.subarray(1).map((sample, index) => sample - samples[index]);
}

/** Returns the RMS frequency of the spectrum in Hz, which does not depend on the level. */
export function measureBrightness(samples: Float32Array): number {
  return ((measureRms(differentiate(samples)) / measureRms(samples)) * SAMPLE_RATE) / (2 * Math.PI);
}

function applyLowPass(samples: Float32Array, cutoffHz: number, sampleRate: number): Float32Array {
  const coefficient = 1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRate);
  let state = 0;
  return samples.map((sample) => (state += (sample - state) * coefficient));
}

export interface PitchPoint {
  timeMs: number;
  /** A fractional MIDI note number. */
  pitch: number;
}

/**
 * Returns the pitch of each cycle, from the zero crossings that remain after a low-pass filter.
 * A harmonic that passes through the voice's resonance can add a crossing.
 */
export function trackPitch(samples: Float32Array, sampleRate = SAMPLE_RATE): PitchPoint[] {
  const cutoffHz = 60;
  const filtered = applyLowPass(applyLowPass(samples, cutoffHz, sampleRate), cutoffHz, sampleRate);
  const crossingTimes: number[] = [];
  filtered.forEach((sample, index) => {
    const previous = filtered[index - 1];
    if (previous > 0 && sample <= 0) {
      crossingTimes.push((index - 1 + previous / (previous - sample)) / sampleRate);
    }
  });
  return crossingTimes.slice(1).map((endTime, index) => ({
    timeMs: ((crossingTimes[index] + endTime) / 2) * 1000,
    pitch: 69 + 12 * Math.log2(1 / (endTime - crossingTimes[index]) / 440),
  }));
}
