import { ACCENT_VELOCITY } from '@/domain/compilePattern';
import type { AudioVoice } from '@/services/AudioVoice';

import type { SettingsStore } from './settingsStore';

/** Sounds entered notes while the Monitor setting is on. */
export interface Monitor {
  /** Sounds until `releaseNote`, and at least for the monitor length. A second call slides. */
  holdNote(noteNumber: number): void;
  releaseNote(): void;
  /** Sounds for the monitor length. Does nothing while a held note sounds. */
  playNote(noteNumber: number, accent: boolean): void;
}

interface MonitorDependencies {
  readonly audioVoice: AudioVoice;
  readonly settingsStore: SettingsStore;
  readonly getUnaccentedVelocity: () => number;
}

export function createMonitor({
  audioVoice,
  settingsStore,
  getUnaccentedVelocity,
}: MonitorDependencies): Monitor {
  let isSounding = false;

  function startNote(noteNumber: number, accent: boolean): void {
    const { isMonitorEnabled, monitorMs } = settingsStore.getState().settings;
    if (!isMonitorEnabled) return;
    const velocity = accent ? ACCENT_VELOCITY : getUnaccentedVelocity();
    audioVoice.noteOn(noteNumber, velocity, { minimumDurationMs: monitorMs, accent });
    isSounding = true;
  }

  function releaseNote(): void {
    if (isSounding) audioVoice.noteOff();
    isSounding = false;
  }

  return {
    holdNote: (noteNumber) => startNote(noteNumber, false),
    releaseNote,
    playNote: (noteNumber, accent) => {
      if (isSounding) return;
      startNote(noteNumber, accent);
      releaseNote();
    },
  };
}
