import type { BackgroundName } from '@/constants/backgrounds';

export const KEY_LAYOUTS = ['qwerty', 'azerty'] as const;
export type KeyLayout = (typeof KEY_LAYOUTS)[number];

export const THEME_MODES = ['dark', 'light', 'system'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const MIDI_CHANNEL_RANGE = { min: 1, max: 16 } as const;
export const MONITOR_MS_RANGE = { min: 50, max: 1000 } as const;
export const UNACCENTED_VELOCITY_RANGE = { min: 1, max: 126 } as const;

export interface Settings {
  readonly midiChannel: number;
  /** False until the user sets a channel; until then a connected device's channel is adopted. */
  readonly isMidiChannelUserSet: boolean;
  /** For .mid files, the plugin and outputs other than a connected TD-3. */
  readonly unaccentedVelocity: number;
  readonly monitorMs: number;
  readonly keyLayout: KeyLayout;
  /** The value that live send takes when a device connects. */
  readonly liveSend: boolean;
  readonly background: BackgroundName;
  readonly themeMode: ThemeMode;
  readonly isMonitorEnabled: boolean;
  readonly isAdvanceEnabled: boolean;
  readonly isKeyHintDismissed: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  midiChannel: 1,
  isMidiChannelUserSet: false,
  unaccentedVelocity: 100,
  monitorMs: 250,
  keyLayout: 'qwerty',
  liveSend: false,
  background: 'Blue',
  themeMode: 'dark',
  isMonitorEnabled: true,
  isAdvanceEnabled: true,
  isKeyHintDismissed: false,
};
