import { DEFAULT_TEMPO } from '@/domain/pattern';
import { CitricAppGroup } from '@/modules/citric-plugin/CitricAppGroup';
import { CitricPlugin } from '@/modules/citric-plugin/CitricPlugin';
import type { FileExchange } from '@/services/FileExchange';
import type { HostTransport, TransportSnapshot } from '@/services/HostTransport';
import type { KeyboardInput } from '@/services/KeyboardInput';
import { composePluginServices, type PluginServices } from '@/services/plugin/PluginServices';

import { NativeMidiPort } from './NativeMidiPort';
import { NativePluginInstance } from './NativePluginInstance';

/** The services of one AUv3 instance. Create them again after the host restores a state. */
export function createPluginServices(instanceId: string): PluginServices {
  if (CitricAppGroup === null) throw new Error('The CitricAppGroup module is not linked');
  return composePluginServices({
    instance: new NativePluginInstance(instanceId),
    sharedDirectory: CitricAppGroup,
    // Notes go to the host only. A second route to the TD-3 would play each of them twice.
    midiPort: new NativeMidiPort({ carriesSequencedNotes: false }),
    hostTransport: createHostTransport(instanceId),
    keyboardInput: createKeyboardInput(instanceId),
    fileExchange: createFileExchange(instanceId),
  });
}

function createHostTransport(instanceId: string): HostTransport {
  function getSnapshot(): TransportSnapshot {
    const transport = CitricPlugin.getTransport(instanceId);
    if (!transport) return { tempo: DEFAULT_TEMPO, isPlaying: false, stepIndex: null };
    return { ...transport, stepIndex: transport.stepIndex < 0 ? null : transport.stepIndex };
  }

  return {
    clockSource: 'host',
    getSnapshot,
    subscribe(listener) {
      const subscription = CitricPlugin.addListener('onHostTransportChanged', (event) => {
        if (event.instanceId === instanceId) listener(getSnapshot());
      });
      return () => subscription.remove();
    },
  };
}

function createKeyboardInput(instanceId: string): KeyboardInput {
  return {
    codeSource: 'physical',
    subscribe(listener) {
      const subscription = CitricPlugin.addListener(
        'onKeyPressed',
        ({ instanceId: eventInstanceId, ...keyPress }) => {
          if (eventInstanceId === instanceId) listener(keyPress);
        },
      );
      return () => subscription.remove();
    },
  };
}

function createFileExchange(instanceId: string): FileExchange {
  return {
    pickFiles: () => Promise.reject(new Error('The plugin has no file picker')),
    shareFile: ({ name, bytes }) => CitricPlugin.shareFile(instanceId, name, bytes),
  };
}
