import type { MidiPort } from '@/services/MidiPort';
import type { Unsubscribe } from '@/services/Unsubscribe';

import type { DeviceStore } from './deviceStore';
import type { SettingsStore } from './settingsStore';
import type { TransportStore } from './transportStore';

const CONTROL_CHANGE_STATUS = 0xb0;
const ALL_NOTES_OFF_CONTROLLER = 123;

interface Dependencies {
  readonly midiPort: MidiPort;
  readonly deviceStore: DeviceStore;
  readonly transportStore: TransportStore;
  readonly settingsStore: SettingsStore;
}

/**
 * No note-off can reach a TD-3 that is unplugged during playback, so it gets All Notes Off when it
 * connects again. Any other connection gets none, since the device may be playing by itself.
 */
export function releaseHangingNotes({
  midiPort,
  deviceStore,
  transportStore,
  settingsStore,
}: Dependencies): Unsubscribe {
  let hangingNoteChannel: number | null = null;

  return deviceStore.subscribe(({ identity }, previous) => {
    const { isPlaying, clockSource } = transportStore.getState();
    if (previous.identity && !identity && isPlaying && clockSource === 'internal') {
      hangingNoteChannel = settingsStore.getState().settings.midiChannel;
    } else if (identity && hangingNoteChannel !== null) {
      const status = CONTROL_CHANGE_STATUS + hangingNoteChannel - 1;
      hangingNoteChannel = null;
      // A port that fails here is reported by the connection's own status.
      midiPort.send(Uint8Array.of(status, ALL_NOTES_OFF_CONTROLLER, 0)).catch(() => undefined);
    }
  });
}
