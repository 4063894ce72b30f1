import type { StepTable } from '@/domain/stepTable';
import { createDefaultState } from '@/services/plugin/createDefaultState';
import type { PluginInstance } from '@/services/plugin/PluginInstance';

import { FakeAudioVoice } from './FakeAudioVoice';
import { FakeHostTransport } from './FakeHostTransport';

const SILENT_TABLE: StepTable = { rows: [], stepsPerBeat: 4 };

interface StateContent {
  readonly table: StepTable;
  readonly midiChannel: number;
  readonly document: string | null;
}

/** The host's side of one plugin instance. It follows the rules of PluginState.hpp. */
export class FakeAudioUnit {
  readonly transport = new FakeHostTransport('host');
  readonly voice = new FakeAudioVoice(this.transport);

  private content: StateContent = { ...createDefaultState(), document: null };
  private refusedState: string | null = null;
  private revision = 0;
  private readonly restoreListeners = new Set<() => void>();

  constructor() {
    this.updateVoice();
  }

  getFullState(): string {
    return this.refusedState ?? JSON.stringify(this.content);
  }

  /** Refuses a `state` that is not JSON. */
  setFullState(state: string): void {
    this.revision++;
    try {
      this.content = JSON.parse(state);
      this.refusedState = null;
    } catch {
      this.refusedState = state;
    }
    this.updateVoice();
    this.restoreListeners.forEach((listener) => listener());
  }

  /** Returns an editor's side of the current state. */
  connectEditor(): PluginInstance {
    const { revision } = this;
    const updateContent = (changes: Partial<StateContent>): void => {
      if (revision !== this.revision || this.refusedState !== null) return;
      this.content = { ...this.content, ...changes };
      this.updateVoice();
    };

    return {
      initialDocument: this.content.document,
      hasRefusedState: this.refusedState !== null,
      setDocument: (document) => updateContent({ document }),
      setStepTable: (table) => updateContent({ table }),
      setMidiChannel: (midiChannel) => updateContent({ midiChannel }),
      discardRefusedState: () => {
        if (revision === this.revision) this.refusedState = null;
        this.updateVoice();
      },
      noteOn: (noteNumber, velocity, options) => this.voice.noteOn(noteNumber, velocity, options),
      noteOff: () => this.voice.noteOff(),
      subscribeToRestore: (listener) => {
        if (revision !== this.revision) listener();
        this.restoreListeners.add(listener);
        return () => this.restoreListeners.delete(listener);
      },
    };
  }

  private updateVoice(): void {
    this.voice.setStepTable(this.refusedState === null ? this.content.table : SILENT_TABLE);
    this.voice.setMidiChannel(this.content.midiChannel);
  }
}
