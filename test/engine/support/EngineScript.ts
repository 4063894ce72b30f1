import { spawnSync } from 'node:child_process';

import { compilePattern } from '@/domain/compilePattern';
import { packStepTable } from '@/domain/packStepTable';
import type { Pattern } from '@/domain/pattern';

import { compileProgram, getSanitizerFlags } from './compileProgram';

/** The engine's default sample rate, and the length of a step at its default 120 BPM. */
export const SAMPLE_RATE = 48_000;
export const STEP_FRAMES = 6000;

const AUDIO_FILE_DESCRIPTOR = 3;
const DRIVER_TIMEOUT_MS = 100_000;

export interface EngineEvent {
  engineIndex: number;
  /** Frames since the engine's first buffer. */
  frame: number;
  bytes: number[];
}

export interface PortMessage {
  portIndex: number;
  /** Nanoseconds. */
  hostTime: number;
  bytes: number[];
}

export interface EngineStatus {
  isPlaying: boolean;
  tempo: number;
  stepIndex: number;
  isIdle: boolean;
  renderAllocationCount: number;
  totalAllocationCount: number;
}

export interface HostPosition {
  isPlaying?: boolean;
  beatPosition: number;
  tempo?: number;
  cycle?: { start: number; end: number };
}

export interface EngineOutput {
  /** What `renderFrames` and `releaseNotes` returned. */
  events: EngineEvent[];
  /** What the output queue delivered. */
  portMessages: PortMessage[];
  /** One entry per `readStatus`. */
  statuses: EngineStatus[];
  /** The result of each `setStepTable`. */
  tableResults: boolean[];
  /** Everything rendered after `recordAudio`. */
  samples: Float32Array;
}

/** The arguments of each command. engineDriver.cpp runs them. */
interface Commands {
  selectEngine: [engineIndex: number];
  setStepTable: [stepsPerBeat: number, ...packedRows: number[]];
  setSampleRate: [sampleRate: number];
  setTempo: [bpm: number];
  setMidiChannel: [channel: number];
  setMuted: [isMuted: boolean];
  noteOn: [noteNumber: number, velocity: number, minimumDurationMs: number, accent: boolean];
  noteOff: [];
  startPlayback: [];
  stopPlayback: [];
  releaseNotes: [];
  setAnchorFrame: [frameAtHostTimeZero: number];
  drainQueue: [];
  changePort: [];
  recordAudio: [];
  readStatus: [];
}

let testDriverPath: string | undefined;

function getTestDriverPath(): string {
  const flags = getSanitizerFlags('address,undefined,float-cast-overflow');
  return (testDriverPath ??= compileProgram('engineDriver.cpp', flags));
}

/** Collects calls to the C++ engine and runs them in one process. */
export class EngineScript {
  private readonly lines: string[] = [];

  call<Name extends keyof Commands>(name: Name, ...values: Commands[Name]): this {
    return this.appendLine(name, values);
  }

  setPattern(pattern: Pattern, unaccentedVelocity = 100): this {
    const table = compilePattern(pattern, { unaccentedVelocity });
    return this.call('setStepTable', table.stepsPerBeat, ...packStepTable(table));
  }

  /** Renders in standalone mode. The last buffer can be shorter than `bufferSize`. */
  render(frameCount: number, bufferSize = 512): this {
    return this.appendLine('render', [frameCount, bufferSize]);
  }

  /** Renders one buffer in host mode. */
  renderHost(frameCount: number, position: HostPosition): this {
    const { isPlaying = true, beatPosition, tempo = 120, cycle } = position;
    const cycleValues = cycle ? [true, cycle.start, cycle.end] : [false, 0, 0];
    return this.appendLine('renderHost', [
      frameCount,
      isPlaying,
      beatPosition,
      tempo,
      ...cycleValues,
    ]);
  }

  run(driverPath = getTestDriverPath()): EngineOutput {
    const { error, status, stdout, stderr, output } = spawnSync(driverPath, {
      input: this.lines.join('\n'),
      stdio: ['pipe', 'pipe', 'pipe', 'pipe'],
      maxBuffer: Infinity,
      timeout: DRIVER_TIMEOUT_MS,
    });
    if (status !== 0)
      throw new Error(`engineDriver exited with status ${status}: ${error ?? stderr}`);

    const records = JSON.parse(`[${stdout.toString().trim().replaceAll('\n', ',')}]`);
    const selectRecords = (type: string) => records.filter((record) => record.type === type);
    return {
      events: selectRecords('midi'),
      portMessages: selectRecords('port'),
      statuses: selectRecords('status'),
      tableResults: selectRecords('table').map((record) => record.isAccepted),
      samples: new Float32Array(new Uint8Array(output[AUDIO_FILE_DESCRIPTOR]!).buffer),
    };
  }

  private appendLine(name: string, values: (number | boolean)[]): this {
    this.lines.push([name, ...values.map(Number)].join(' '));
    return this;
  }
}

/** Returns a script that has started `pattern` in standalone mode. */
export function startPattern(pattern: Pattern): EngineScript {
  return new EngineScript().setPattern(pattern).call('startPlayback');
}
