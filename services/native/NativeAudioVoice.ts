import { AppState, type AppStateStatus } from 'react-native';

import { packStepTable } from '@/domain/packStepTable';
import type { StepTable } from '@/domain/stepTable';
import { CitricAudio } from '@/modules/citric-audio/CitricAudio';
import type { AudioVoice, MonitorNoteOptions } from '@/services/AudioVoice';

/** The standalone app's engine. Create one per JavaScript runtime. */
export class NativeAudioVoice implements AudioVoice {
  constructor() {
    reportAppState(AppState.currentState);
    AppState.addEventListener('change', reportAppState);
  }

  noteOn(noteNumber: number, velocity: number, options: MonitorNoteOptions): void {
    CitricAudio.noteOn(noteNumber, velocity, options.minimumDurationMs, options.accent);
  }

  noteOff(): void {
    CitricAudio.noteOff();
  }

  setStepTable(table: StepTable): void {
    CitricAudio.setStepTable(packStepTable(table), table.stepsPerBeat);
  }

  setTempo(bpm: number): void {
    CitricAudio.setTempo(bpm);
  }

  setMidiChannel(channel: number): void {
    CitricAudio.setMidiChannel(channel);
  }

  setMuted(isMuted: boolean): void {
    CitricAudio.setMuted(isMuted);
  }

  startPlayback(): Promise<void> {
    return CitricAudio.startPlayback();
  }

  stopPlayback(): void {
    void CitricAudio.stopPlayback();
  }
}

/** An `inactive` app is still visible, for example behind Control Center. */
function reportAppState(appState: AppStateStatus): void {
  CitricAudio.setForeground(appState !== 'background');
}
