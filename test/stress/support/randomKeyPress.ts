import { type KeyPress, NOTE_KEY_CODES } from '@/domain/keyCommands';

import type { Random } from './Random';

const COMMAND_KEY_CODES = [
  ...['KeyA', 'KeyS', 'KeyD', 'KeyZ', 'KeyX', 'Delete', 'Backspace', 'Space'],
  ...['ArrowLeft', 'ArrowRight', 'ArrowUp', 'ArrowDown'],
];

export function pickKeyPress(random: Random): KeyPress {
  const isCommandPressed = random.pickInteger(0, 9) === 0;
  return {
    code: isCommandPressed ? 'KeyZ' : random.pickItem([...NOTE_KEY_CODES, ...COMMAND_KEY_CODES]),
    isShiftPressed: random.pickBoolean(),
    isCommandPressed,
  };
}
