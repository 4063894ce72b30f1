/** Maps a platform's numeric key code to a W3C code name. It holds the editor's keys only. */
export type KeyCodeMap = ReadonlyMap<number, string>;

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function listKeyRange(firstCode: number, prefix: string, suffixes: string): [number, string][] {
  return [...suffixes].map((suffix, index) => [firstCode + index, prefix + suffix]);
}

/** `UIKeyboardHIDUsage` values: the USB HID keyboard page. */
export const IOS_KEY_CODES: KeyCodeMap = new Map([
  ...listKeyRange(4, 'Key', LETTERS),
  ...listKeyRange(30, 'Digit', '1234567890'),
  [42, 'Backspace'],
  [44, 'Space'],
  [76, 'Delete'],
  [79, 'ArrowRight'],
  [80, 'ArrowLeft'],
  [81, 'ArrowDown'],
  [82, 'ArrowUp'],
]);

/** `KeyEvent.KEYCODE_*` values. */
export const ANDROID_KEY_CODES: KeyCodeMap = new Map([
  ...listKeyRange(7, 'Digit', '0123456789'),
  [19, 'ArrowUp'],
  [20, 'ArrowDown'],
  [21, 'ArrowLeft'],
  [22, 'ArrowRight'],
  ...listKeyRange(29, 'Key', LETTERS),
  [62, 'Space'],
  [67, 'Backspace'],
  [112, 'Delete'],
]);
