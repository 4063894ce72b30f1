import type { KeyboardInput } from '@/services/KeyboardInput';
import type { MidiPort } from '@/services/MidiPort';
import { composePluginServices, type PluginServices } from '@/services/plugin/PluginServices';
import { shareWithPlugin } from '@/services/plugin/shareWithPlugin';
import type { Services } from '@/services/Services';

import { FakeAppActivity } from '../fakes/FakeAppActivity';
import { FakeAudioUnit } from '../fakes/FakeAudioUnit';
import type { FakeHostTransport } from '../fakes/FakeHostTransport';
import { FakeSharedDirectory } from '../fakes/FakeSharedDirectory';

/** A host with two instances, on a phone that also has the app. */
export class FakeHost {
  readonly audioUnits = [new FakeAudioUnit(), new FakeAudioUnit()];
  readonly sharedDirectory = new FakeSharedDirectory();
  /** The instance that receives key presses. */
  private focusedIndex = 0;

  private readonly appActivity = new FakeAppActivity();
  private readonly appServices: Services;

  constructor(appServices: Services) {
    this.appServices = shareWithPlugin(appServices, this.sharedDirectory, this.appActivity);
  }

  /** The app publishes its banks as it leaves the foreground. */
  async switchFromApp(): Promise<void> {
    await this.appServices.bankRepository.open();
    this.appActivity.setActive(false);
  }

  /** The app imports the plugin's banks as it returns to the foreground. */
  switchToApp(): void {
    this.controlTransport((transport) => transport.stop());
    this.appActivity.setActive(true);
  }

  /** Each fake engine has its own clock. The host gives all of them the same commands. */
  controlTransport(command: (transport: FakeHostTransport) => void): void {
    this.audioUnits.forEach(({ transport }) => command(transport));
  }

  focusInstance(index: number): void {
    this.focusedIndex = index;
  }

  saveProject(): string[] {
    return this.audioUnits.map((audioUnit) => audioUnit.getFullState());
  }

  loadProject(states: readonly string[]): void {
    this.audioUnits.forEach((audioUnit, index) => audioUnit.setFullState(states[index]));
  }

  createServices(index: number): PluginServices {
    const audioUnit = this.audioUnits[index];
    return composePluginServices({
      instance: audioUnit.connectEditor(),
      sharedDirectory: this.sharedDirectory,
      hostTransport: audioUnit.transport,
      midiPort: shareMidiPort(this.appServices.midiPort),
      keyboardInput: this.createKeyboardInput(index),
      fileExchange: this.appServices.fileExchange,
    });
  }

  private createKeyboardInput(index: number): KeyboardInput {
    return {
      codeSource: 'physical',
      subscribe: (listener) =>
        this.appServices.keyboardInput.subscribe((keyPress) => {
          if (this.focusedIndex === index) listener(keyPress);
        }),
    };
  }
}

/** The fake has one connection for all instances, so none of them may close it. */
function shareMidiPort(midiPort: MidiPort): MidiPort {
  return {
    listPorts: () => midiPort.listPorts(),
    open: (inputId, outputId) => midiPort.open(inputId, outputId),
    close: async () => {},
    send: (bytes) => midiPort.send(bytes),
    addListener: (eventName, listener) => midiPort.addListener(eventName, listener),
  };
}
