import type { Unsubscribe } from './Unsubscribe';

export type ClockSource = 'internal' | 'host';

export interface TransportSnapshot {
  /** BPM. A host's tempo can be fractional and outside 60..180. */
  readonly tempo: number;
  readonly isPlaying: boolean;
  /** Index of the sounding row of the step table, or null while none sounds. */
  readonly stepIndex: number | null;
}

/** Reports the engine's clock for display. It takes no part in timing. */
export interface HostTransport {
  readonly clockSource: ClockSource;
  getSnapshot(): TransportSnapshot;
  /** Calls `listener` when any field changes, also when the system stops playback. */
  subscribe(listener: (snapshot: TransportSnapshot) => void): Unsubscribe;
}
