import type { AudioVoice } from './AudioVoice';
import type { BankRepository } from './BankRepository';
import type { FileExchange } from './FileExchange';
import type { HostTransport } from './HostTransport';
import type { KeyboardInput } from './KeyboardInput';
import type { MidiPort } from './MidiPort';
import type { SettingsStorage } from './SettingsStorage';

/** All I/O of one root. The entry point chooses the implementations. */
export interface Services {
  readonly midiPort: MidiPort;
  readonly audioVoice: AudioVoice;
  readonly hostTransport: HostTransport;
  readonly keyboardInput: KeyboardInput;
  readonly bankRepository: BankRepository;
  readonly fileExchange: FileExchange;
  readonly settingsStorage: SettingsStorage;
}
