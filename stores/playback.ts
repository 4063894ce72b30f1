import { compilePattern, getDeviceVelocity } from '@/domain/compilePattern';
import type { Pattern } from '@/domain/pattern';
import type { DeviceIdentity } from '@/services/device/identifyDevice';
import type { Services } from '@/services/Services';
import type { Unsubscribe } from '@/services/Unsubscribe';

import type { DeviceStore } from './deviceStore';
import { type EditorStore, selectPattern } from './editorStore';
import type { SettingsStore } from './settingsStore';

interface OutputStores {
  readonly deviceStore: DeviceStore;
  readonly settingsStore: SettingsStore;
}

interface EngineInputs {
  readonly pattern: Pattern;
  readonly unaccentedVelocity: number;
  readonly midiChannel: number;
  readonly isMuted: boolean;
}

/** Returns the TD-3 that plays the notes. In the plugin there is none: notes go to the host. */
function getPlayingDevice(services: Services, deviceStore: DeviceStore): DeviceIdentity | null {
  return services.hostTransport.clockSource === 'host' ? null : deviceStore.getState().identity;
}

export function getUnaccentedVelocity(
  services: Services,
  { deviceStore, settingsStore }: OutputStores,
): number {
  const device = getPlayingDevice(services, deviceStore);
  return device
    ? getDeviceVelocity(device.accentThreshold)
    : settingsStore.getState().settings.unaccentedVelocity;
}

/** Keeps the engine's step table, channel and mute state equal to the stores. */
export function connectPlayback(
  services: Services,
  stores: OutputStores & { readonly editorStore: EditorStore },
): Unsubscribe {
  const { audioVoice } = services;
  const { editorStore, deviceStore, settingsStore } = stores;

  let previous: Partial<EngineInputs> = {};

  function updateEngine(): void {
    const pattern = selectPattern(editorStore.getState());
    const unaccentedVelocity = getUnaccentedVelocity(services, stores);
    const { midiChannel } = settingsStore.getState().settings;
    const isMuted = getPlayingDevice(services, deviceStore) !== null;

    if (pattern !== previous.pattern || unaccentedVelocity !== previous.unaccentedVelocity) {
      audioVoice.setStepTable(compilePattern(pattern, { unaccentedVelocity }));
    }
    if (midiChannel !== previous.midiChannel) audioVoice.setMidiChannel(midiChannel);
    if (isMuted !== previous.isMuted) audioVoice.setMuted(isMuted);
    previous = { pattern, unaccentedVelocity, midiChannel, isMuted };
  }

  updateEngine();
  const subscriptions = [editorStore, deviceStore, settingsStore].map((store) =>
    store.subscribe(updateEngine),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
