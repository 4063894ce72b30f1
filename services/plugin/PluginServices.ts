import type { AudioVoice } from '@/services/AudioVoice';
import type { Services } from '@/services/Services';

import { createPluginSettingsStorage } from './createPluginSettingsStorage';
import { PluginBankRepository } from './PluginBankRepository';
import type { PluginInstance } from './PluginInstance';
import { PluginProject } from './PluginProject';
import { SavedBanks } from './SavedBanks';
import type { SharedDirectory } from './SharedDirectory';
import { SharedFiles } from './SharedFiles';

/** Valid until the host restores a state: see `PluginProject.subscribeToRestore`. */
export interface PluginServices extends Services {
  readonly project: PluginProject;
}

interface PluginPlatform extends Pick<
  Services,
  'midiPort' | 'hostTransport' | 'keyboardInput' | 'fileExchange'
> {
  readonly instance: PluginInstance;
  readonly sharedDirectory: SharedDirectory;
}

export function composePluginServices({
  instance,
  sharedDirectory,
  ...platformServices
}: PluginPlatform): PluginServices {
  const project = new PluginProject(instance);
  const files = new SharedFiles(sharedDirectory);
  return {
    ...platformServices,
    project,
    audioVoice: createAudioVoice(instance, project),
    bankRepository: new PluginBankRepository(project, new SavedBanks(files)),
    settingsStorage: createPluginSettingsStorage(project, files),
  };
}

function createAudioVoice(instance: PluginInstance, project: PluginProject): AudioVoice {
  return {
    noteOn: (noteNumber, velocity, options) => instance.noteOn(noteNumber, velocity, options),
    noteOff: () => instance.noteOff(),
    setStepTable: (table) => project.setStepTable(table),
    setMidiChannel: (channel) => project.setMidiChannel(channel),
    // The host owns the tempo, the transport and the mixer.
    setTempo: () => {},
    setMuted: () => {},
    startPlayback: async () => {},
    stopPlayback: () => {},
  };
}
