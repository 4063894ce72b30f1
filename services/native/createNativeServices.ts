import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { SystemFileExchange } from '@/services/files/SystemFileExchange';
import type { Services } from '@/services/Services';
import { createSqliteBankRepository } from '@/services/storage/openBankDatabase';

import { NativeAudioVoice } from './NativeAudioVoice';
import { NativeHostTransport } from './NativeHostTransport';
import { NativeKeyboardInput } from './NativeKeyboardInput';
import { NativeMidiPort } from './NativeMidiPort';
import { withPluginSharing } from './withPluginSharing';

/** The services of the standalone app. This starts the audio output: never call it in the plugin. */
export function createNativeServices(): Services {
  return withPluginSharing({
    midiPort: new NativeMidiPort({
      carriesSequencedNotes: true,
      hasBluetoothPicker: Platform.OS === 'ios',
    }),
    audioVoice: new NativeAudioVoice(),
    hostTransport: new NativeHostTransport(),
    keyboardInput: new NativeKeyboardInput(),
    bankRepository: createSqliteBankRepository(),
    fileExchange: new SystemFileExchange(),
    settingsStorage: AsyncStorage,
  });
}
