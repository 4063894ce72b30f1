import { type StepTable, type StepTableRow, TICKS_PER_STEP } from '@/domain/stepTable';
import type { AudioVoice, MonitorNoteOptions } from '@/services/AudioVoice';

import type { FakeHostTransport } from './FakeHostTransport';
import { WebAudioSynth } from './WebAudioSynth';

export const MAX_LOG_LENGTH = 256;

export type MonitorCall =
  | ({ type: 'noteOn'; noteNumber: number; velocity: number } & MonitorNoteOptions)
  | { type: 'noteOff' };

function appendToLog<Entry>(log: Entry[], entry: Entry): void {
  log.push(entry);
  if (log.length > MAX_LOG_LENGTH) log.shift();
}

/** Records what the app asks of the engine, and sounds it where Web Audio exists. */
export class FakeAudioVoice implements AudioVoice {
  stepTable: StepTable | null = null;
  midiChannel = 1;
  isMuted = false;
  /** The most recent Monitor calls, oldest first. */
  readonly monitorCalls: MonitorCall[] = [];
  /** The most recently played rows that hold a note, oldest first. */
  readonly soundedRows: StepTableRow[] = [];

  private synth: WebAudioSynth | null = null;
  private monitorDurationMs = 0;

  constructor(private readonly transport: FakeHostTransport) {
    transport.subscribeToSteps((row, tickDurationMs) => this.playRow(row, tickDurationMs));
    transport.subscribe(({ isPlaying }) => {
      if (!isPlaying) this.synth?.endNote();
    });
  }

  noteOn(noteNumber: number, velocity: number, options: MonitorNoteOptions): void {
    appendToLog(this.monitorCalls, { type: 'noteOn', noteNumber, velocity, ...options });
    this.monitorDurationMs = options.minimumDurationMs;
    this.startNote(noteNumber, options.accent);
  }

  noteOff(): void {
    appendToLog(this.monitorCalls, { type: 'noteOff' });
    this.synth?.endNote(this.monitorDurationMs);
  }

  setStepTable(table: StepTable): void {
    this.stepTable = table;
    this.transport.setStepTable(table);
  }

  setTempo(bpm: number): void {
    if (this.transport.clockSource === 'internal') this.transport.setTempo(bpm);
  }

  setMidiChannel(channel: number): void {
    this.midiChannel = channel;
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    if (isMuted) this.synth?.endNote();
  }

  async startPlayback(): Promise<void> {
    if (this.transport.clockSource !== 'internal') return;
    this.transport.seek(0);
    this.transport.start();
  }

  stopPlayback(): void {
    if (this.transport.clockSource === 'internal') this.transport.stop();
  }

  private playRow(row: StepTableRow, tickDurationMs: number): void {
    if (row.noteNumber === null) {
      this.synth?.endNote();
      return;
    }
    appendToLog(this.soundedRows, row);
    this.startNote(row.noteNumber, row.accent);
    if (row.gateTicks <= TICKS_PER_STEP) this.synth?.endNote(row.gateTicks * tickDurationMs);
  }

  private startNote(noteNumber: number, accent: boolean): void {
    if (this.isMuted || typeof AudioContext === 'undefined') return;
    // Browsers allow an AudioContext to start only after a user gesture.
    this.synth ??= new WebAudioSynth();
    this.synth.startNote(noteNumber, accent);
  }
}
