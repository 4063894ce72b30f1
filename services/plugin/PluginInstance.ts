import type { StepTable } from '@/domain/stepTable';
import type { AudioVoice } from '@/services/AudioVoice';
import type { Unsubscribe } from '@/services/Unsubscribe';

/**
 * One audio unit, from now until the host next restores its state. From then on the setters are
 * ignored, so an edit in progress cannot overwrite what the host restored.
 *
 * The setters are synchronous: the host's next save includes the value.
 */
export interface PluginInstance extends Pick<AudioVoice, 'noteOn' | 'noteOff'> {
  /** The last argument of `setDocument` that the state holds, or null for a new instance. */
  readonly initialDocument: string | null;
  /**
   * The host supplied a state that the audio unit cannot load. The unit is silent and returns that
   * state to the host unchanged until `discardRefusedState` is called.
   */
  readonly hasRefusedState: boolean;

  setDocument(document: string): void;
  setStepTable(table: StepTable): void;
  setMidiChannel(channel: number): void;
  /** Returns to the state that the instance had before the refusal. */
  discardRefusedState(): void;
  /** Calls `listener` when the host restores a state, and at once if it already has. */
  subscribeToRestore(listener: () => void): Unsubscribe;
}
