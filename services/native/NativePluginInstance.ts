import { packStepTable } from '@/domain/packStepTable';
import type { StepTable } from '@/domain/stepTable';
import { CitricPlugin } from '@/modules/citric-plugin/CitricPlugin';
import type { MonitorNoteOptions } from '@/services/AudioVoice';
import type { PluginInstance } from '@/services/plugin/PluginInstance';
import type { Unsubscribe } from '@/services/Unsubscribe';

/** Binds to the state that the audio unit holds at construction. */
export class NativePluginInstance implements PluginInstance {
  readonly initialDocument: string | null;
  readonly hasRefusedState: boolean;
  private readonly revision: number;

  constructor(private readonly instanceId: string) {
    // The host can remove an instance while JavaScript is starting. Its view then unmounts.
    const state = CitricPlugin.getState(instanceId);
    this.revision = state?.revision ?? 0;
    this.initialDocument = state?.document || null;
    this.hasRefusedState = state?.hasRefusedState ?? false;
  }

  setDocument(document: string): void {
    CitricPlugin.setDocument(this.instanceId, this.revision, document);
  }

  setStepTable(table: StepTable): void {
    const rows = packStepTable(table);
    CitricPlugin.setStepTable(this.instanceId, this.revision, rows, table.stepsPerBeat);
  }

  setMidiChannel(channel: number): void {
    CitricPlugin.setMidiChannel(this.instanceId, this.revision, channel);
  }

  discardRefusedState(): void {
    CitricPlugin.discardRefusedState(this.instanceId, this.revision);
  }

  noteOn(noteNumber: number, velocity: number, options: MonitorNoteOptions): void {
    const { minimumDurationMs, accent } = options;
    CitricPlugin.noteOn(this.instanceId, noteNumber, velocity, minimumDurationMs, accent);
  }

  noteOff(): void {
    CitricPlugin.noteOff(this.instanceId);
  }

  subscribeToRestore(listener: () => void): Unsubscribe {
    const notifyIfRestored = (): void => {
      const state = CitricPlugin.getState(this.instanceId);
      if (state && state.revision !== this.revision) listener();
    };
    const subscription = CitricPlugin.addListener('onStateRestored', ({ instanceId }) => {
      if (instanceId === this.instanceId) notifyIfRestored();
    });
    notifyIfRestored();
    return () => subscription.remove();
  }
}
