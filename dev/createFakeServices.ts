import type { Services } from '@/services/Services';
import { createSqliteBankRepository } from '@/services/storage/openBankDatabase';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPreviewFileExchange } from './fakes/createPreviewFileExchange';
import { FakeAudioVoice } from './fakes/FakeAudioVoice';
import { FakeHostTransport } from './fakes/FakeHostTransport';
import { FakeKeyboardInput } from './fakes/FakeKeyboardInput';
import { FakeMidiPort } from './fakes/FakeMidiPort';

export interface FakeServices extends Services {
  readonly midiPort: FakeMidiPort;
  readonly audioVoice: FakeAudioVoice;
  readonly hostTransport: FakeHostTransport;
  readonly keyboardInput: FakeKeyboardInput;
}

/** Fakes for what needs custom native code. Storage is the real SQLite and AsyncStorage. */
export function createFakeServices(): FakeServices {
  const hostTransport = new FakeHostTransport('internal');
  return {
    midiPort: new FakeMidiPort(),
    audioVoice: new FakeAudioVoice(hostTransport),
    hostTransport,
    keyboardInput: new FakeKeyboardInput(),
    bankRepository: createSqliteBankRepository(),
    fileExchange: createPreviewFileExchange(),
    settingsStorage: AsyncStorage,
  };
}
