import type { KeyCodeSource, KeyPress } from '@/domain/keyCommands';

import type { Unsubscribe } from './Unsubscribe';

export type { KeyPress };

export interface KeyboardInput {
  readonly codeSource: KeyCodeSource;
  /** Listens until unsubscribed. Subscribe again after a text field had focus. */
  subscribe(listener: (keyPress: KeyPress) => void): Unsubscribe;
}
