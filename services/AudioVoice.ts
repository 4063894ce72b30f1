import type { StepTable } from '@/domain/stepTable';

export interface MonitorNoteOptions {
  /** The engine defers `noteOff` until the note has sounded this long. */
  readonly minimumDurationMs: number;
  readonly accent: boolean;
}

/**
 * The sequencer and its monophonic voice. Every note, sequenced or monitored, also goes to the
 * open MIDI output without passing through JavaScript.
 */
export interface AudioVoice {
  /** Starts a Monitor note. A call before the previous note's `noteOff` slides to the new pitch. */
  noteOn(noteNumber: number, velocity: number, options: MonitorNoteOptions): void;
  noteOff(): void;
  /** Takes effect from the next step. */
  setStepTable(table: StepTable): void;
  /** Ignored in the plugin, where the host sets the tempo. */
  setTempo(bpm: number): void;
  /** `channel` is 1..16. */
  setMidiChannel(channel: number): void;
  /** Silences the voice only: MIDI output continues. */
  setMuted(isMuted: boolean): void;
  /** Starts at step 1. Rejects if the audio output cannot start. Ignored in the plugin. */
  startPlayback(): Promise<void>;
  stopPlayback(): void;
}
