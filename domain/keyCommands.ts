import type { StepFlag } from './edits';
import type { KeyLayout } from './settings';

export interface KeyPress {
  /** A W3C `KeyboardEvent.code` name: "KeyQ", "Digit2", "ArrowUp", "Space", "Backspace". */
  readonly code: string;
  readonly isShiftPressed: boolean;
  /** Command on Apple keyboards, Control elsewhere. */
  readonly isCommandPressed: boolean;
}

/**
 * `physical`: a code names the key's position on a QWERTY keyboard (iOS).
 * `layout`: a letter's code names the letter that the active layout gives the key (Android).
 */
export type KeyCodeSource = 'physical' | 'layout';

export type KeyCommand =
  | { readonly type: 'note'; readonly semitones: number }
  | { readonly type: 'flag'; readonly flag: StepFlag; readonly shouldAdvance: boolean }
  | { readonly type: 'cursor' | 'shiftNote' | 'transpose' | 'octave'; readonly direction: 1 | -1 }
  | { readonly type: 'delete' | 'tie' | 'togglePlayback' | 'undo' | 'redo' };

/** Physical keys by semitones above the selected octave's C. */
export const NOTE_KEY_CODES = [
  ...['KeyQ', 'Digit2', 'KeyW', 'Digit3', 'KeyE', 'KeyR', 'Digit5', 'KeyT', 'Digit6', 'KeyY'],
  ...['Digit7', 'KeyU', 'KeyI', 'Digit9', 'KeyO', 'Digit0', 'KeyP'],
];

/** The letter keys that AZERTY swaps. The mapping is its own inverse. */
const AZERTY_SWAPS: Record<string, string> = {
  KeyQ: 'KeyA',
  KeyA: 'KeyQ',
  KeyW: 'KeyZ',
  KeyZ: 'KeyW',
};

function swapForLayout(code: string, layout: KeyLayout): string {
  return layout === 'azerty' ? (AZERTY_SWAPS[code] ?? code) : code;
}

/** Returns the letter or digit printed on the physical key `code` in `layout`. */
export function getKeyCap(code: string, layout: KeyLayout): string {
  return swapForLayout(code, layout).replace(/^(Key|Digit)/, '');
}

export function getKeyCommand(
  { code, isShiftPressed, isCommandPressed }: KeyPress,
  layout: KeyLayout,
  codeSource: KeyCodeSource,
): KeyCommand | null {
  const physicalCode = codeSource === 'layout' ? swapForLayout(code, layout) : code;

  if (isCommandPressed) {
    // Undo is also on the key marked Z, where every other app has it.
    const isUndoKey = physicalCode === 'KeyZ' || getKeyCap(physicalCode, layout) === 'Z';
    return isUndoKey ? { type: isShiftPressed ? 'redo' : 'undo' } : null;
  }

  const semitones = NOTE_KEY_CODES.indexOf(physicalCode);
  if (semitones >= 0) return { type: 'note', semitones };

  const verticalType = isShiftPressed ? 'transpose' : 'shiftNote';
  const commands: Record<string, KeyCommand> = {
    KeyA: { type: 'flag', flag: 'accent', shouldAdvance: !isShiftPressed },
    KeyS: { type: 'flag', flag: 'slide', shouldAdvance: !isShiftPressed },
    KeyD: { type: 'tie' },
    KeyZ: { type: 'octave', direction: -1 },
    KeyX: { type: 'octave', direction: 1 },
    ArrowLeft: { type: 'cursor', direction: -1 },
    ArrowRight: { type: 'cursor', direction: 1 },
    ArrowUp: { type: verticalType, direction: 1 },
    ArrowDown: { type: verticalType, direction: -1 },
    Delete: { type: 'delete' },
    Backspace: { type: 'delete' },
    Space: { type: 'togglePlayback' },
  };
  return commands[physicalCode] ?? null;
}
