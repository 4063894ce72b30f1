import { FakeAudioVoice } from '@/dev/fakes/FakeAudioVoice';
import { FakeFileExchange } from '@/dev/fakes/FakeFileExchange';
import { FakeHostTransport } from '@/dev/fakes/FakeHostTransport';
import { FakeKeyboardInput } from '@/dev/fakes/FakeKeyboardInput';
import { FakeMidiPort } from '@/dev/fakes/FakeMidiPort';
import { FakeSettingsStorage } from '@/dev/fakes/FakeSettingsStorage';

import { createTestBankRepository } from './createTestBankRepository';

function createDefaultServices(hostTransport: FakeHostTransport) {
  return {
    midiPort: new FakeMidiPort(),
    audioVoice: new FakeAudioVoice(hostTransport),
    hostTransport,
    keyboardInput: new FakeKeyboardInput(),
    bankRepository: createTestBankRepository(),
    fileExchange: new FakeFileExchange(),
    settingsStorage: new FakeSettingsStorage(),
  };
}

export type TestServices = ReturnType<typeof createDefaultServices>;

/** Returns the services of a fresh install, with no device attached. */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  const hostTransport = overrides.hostTransport ?? new FakeHostTransport('internal');
  return { ...createDefaultServices(hostTransport), ...overrides };
}
