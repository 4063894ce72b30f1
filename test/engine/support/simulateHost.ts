import { type EngineScript, SAMPLE_RATE } from './EngineScript';

export interface HostOptions {
  bufferSize: number;
  bufferCount: number;
  startBeat?: number;
  cycle?: { start: number; end: number };
  /** The true tempo, which is sampled for every frame. The host reports it once per buffer. */
  getTempo?: (frame: number) => number;
  /** The error of the reported position. */
  getJitterFrames?: (bufferIndex: number) => number;
}

export interface HostStep {
  /** Sixteenth notes from beat 0. */
  absoluteStepIndex: number;
  frame: number;
}

/** Plays and then stops a host. Returns the steps that its exact position passed through. */
export function simulateHost(script: EngineScript, options: HostOptions): HostStep[] {
  const { bufferSize, bufferCount, startBeat = 0, cycle } = options;
  const { getTempo = () => 120, getJitterFrames = () => 0 } = options;
  // Positions are in units of 1 BPM for 1 frame, so that a steady tempo has no rounding error.
  const unitsPerBeat = 60 * SAMPLE_RATE;
  const frameCount = bufferSize * bufferCount;
  const { ceil, floor } = Math; // Global lookups are slow in Jest's sandbox.
  const steps: HostStep[] = [];
  let position = startBeat * unitsPerBeat;
  let previousStepIndex = ceil(startBeat * 4) - 1;

  for (let frame = 0; frame < frameCount; frame++) {
    const tempo = getTempo(frame);
    if (frame % bufferSize === 0) {
      let beatPosition = (position + getJitterFrames(frame / bufferSize) * tempo) / unitsPerBeat;
      if (cycle && beatPosition >= cycle.end) beatPosition -= cycle.end - cycle.start;
      script.renderHost(bufferSize, { beatPosition, tempo, cycle });
    }
    if (cycle && position >= cycle.end * unitsPerBeat) {
      position -= (cycle.end - cycle.start) * unitsPerBeat;
      previousStepIndex = ceil(cycle.start * 4) - 1;
    }
    const absoluteStepIndex = floor((position * 4) / unitsPerBeat);
    if (absoluteStepIndex > previousStepIndex) {
      steps.push({ absoluteStepIndex, frame });
      previousStepIndex = absoluteStepIndex;
    }
    position += tempo;
  }
  script.renderHost(bufferSize, { isPlaying: false, beatPosition: position / unitsPerBeat });
  return steps;
}
