import { CitricAudio, NO_STEP_INDEX } from '@/modules/citric-audio/CitricAudio';
import type { HostTransport, TransportSnapshot } from '@/services/HostTransport';
import type { Unsubscribe } from '@/services/Unsubscribe';

/**
 * Reports the standalone engine's clock. A native event carries no status, so events that queued up
 * while JavaScript was busy or paused cannot replay past steps.
 */
export class NativeHostTransport implements HostTransport {
  readonly clockSource = 'internal';

  getSnapshot(): TransportSnapshot {
    const { tempo, isPlaying, stepIndex } = CitricAudio.getStatus();
    return { tempo, isPlaying, stepIndex: stepIndex === NO_STEP_INDEX ? null : stepIndex };
  }

  subscribe(listener: (snapshot: TransportSnapshot) => void): Unsubscribe {
    const subscription = CitricAudio.addListener('onEngineStatusChanged', () => {
      listener(this.getSnapshot());
    });
    return () => subscription.remove();
  }
}
