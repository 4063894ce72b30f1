import type { Unsubscribe } from './Unsubscribe';

export interface KeyPress {
  /** A W3C `KeyboardEvent.code` name: "KeyQ", "Digit2", "ArrowUp", "Space", "Backspace". */
  readonly code: string;
  readonly isShiftPressed: boolean;
  /** Command on Apple keyboards, Control elsewhere. */
  readonly isCommandPressed: boolean;
}

export interface KeyboardInput {
  /**
   * `physical`: a code names the key's position on a QWERTY keyboard (iOS).
   * `layout`: a letter's code names the letter that the active layout gives the key (Android).
   */
  readonly codeSource: 'physical' | 'layout';
  /** Listens until unsubscribed. Subscribe again after a text field had focus. */
  subscribe(listener: (keyPress: KeyPress) => void): Unsubscribe;
}
