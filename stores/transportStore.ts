import { createStore, type StoreApi } from 'zustand/vanilla';

import { appendTap, clampTempo, getTapTempo } from '@/domain/tempo';
import type { AudioVoice } from '@/services/AudioVoice';
import type { ClockSource, HostTransport, TransportSnapshot } from '@/services/HostTransport';

import { type EditorStore, selectPattern } from './editorStore';
import type { ToastStore } from './toastStore';

export interface TransportState {
  readonly clockSource: ClockSource;
  readonly bpm: number;
  readonly isPlaying: boolean;
  /** The sounding step, or null while stopped. */
  readonly stepIndex: number | null;
  /** The three actions do nothing while a host is the clock source. */
  togglePlayback(): void;
  setBpm(bpm: number): void;
  tapTempo(timeMs: number): void;
  dispose(): void;
}

export type TransportStore = StoreApi<TransportState>;

interface TransportDependencies {
  readonly audioVoice: AudioVoice;
  readonly hostTransport: HostTransport;
  readonly editorStore: EditorStore;
  readonly toastStore: ToastStore;
}

export function createTransportStore({
  audioVoice,
  hostTransport,
  editorStore,
  toastStore,
}: TransportDependencies): TransportStore {
  const { clockSource } = hostTransport;
  const isHostControlled = clockSource === 'host';
  let tapTimesMs: number[] = [];

  const store = createStore<TransportState>((set, get) => ({
    clockSource,
    bpm: selectPattern(editorStore.getState()).tempo,
    isPlaying: false,
    stepIndex: null,
    togglePlayback: () => {
      if (isHostControlled) return;
      if (get().isPlaying) {
        set({ isPlaying: false, stepIndex: null });
        audioVoice.stopPlayback();
      } else {
        set({ isPlaying: true });
        audioVoice.startPlayback().catch(reportStartFailure);
      }
    },
    setBpm: (bpm) => {
      if (isHostControlled || editorStore.getState().isLocked) return;
      const tempo = clampTempo(bpm);
      editorStore.getState().setTempo(tempo);
      applyTempo(tempo);
    },
    tapTempo: (timeMs) => {
      tapTimesMs = appendTap(tapTimesMs, timeMs);
      const tempo = getTapTempo(tapTimesMs);
      if (tempo !== null) get().setBpm(tempo);
    },
    dispose: () => {
      unsubscribeFromTransport();
      unsubscribeFromEditor();
      if (!isHostControlled) audioVoice.stopPlayback();
    },
  }));

  function applyTempo(bpm: number): void {
    if (bpm === store.getState().bpm) return;
    store.setState({ bpm });
    audioVoice.setTempo(bpm);
  }

  /** While stopped, the tempo is the open pattern's. While playing, opening a pattern keeps it. */
  function loadPatternTempo(): void {
    if (isHostControlled || store.getState().isPlaying) return;
    applyTempo(selectPattern(editorStore.getState()).tempo);
  }

  function applySnapshot({ tempo, isPlaying, stepIndex }: TransportSnapshot): void {
    store.setState({
      isPlaying,
      stepIndex: isPlaying ? stepIndex : null,
      ...(isHostControlled && { bpm: tempo }),
    });
  }

  function reportStartFailure(): void {
    store.setState({ isPlaying: false, stepIndex: null });
    toastStore.getState().showToast({
      tone: 'error',
      message: 'Playback could not start',
      detail: 'A call or another app may be using the audio output.',
    });
  }

  const unsubscribeFromTransport = hostTransport.subscribe(applySnapshot);
  const unsubscribeFromEditor = editorStore.subscribe(loadPatternTempo);
  store.subscribe(loadPatternTempo);

  if (!isHostControlled) audioVoice.setTempo(store.getState().bpm);
  applySnapshot(hostTransport.getSnapshot());
  return store;
}
