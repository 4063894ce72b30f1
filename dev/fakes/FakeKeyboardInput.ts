import type { KeyboardInput, KeyPress } from '@/services/KeyboardInput';
import type { Unsubscribe } from '@/services/Unsubscribe';

export class FakeKeyboardInput implements KeyboardInput {
  private readonly listeners = new Set<(keyPress: KeyPress) => void>();

  constructor(readonly codeSource: KeyboardInput['codeSource'] = 'physical') {}

  get isListening(): boolean {
    return this.listeners.size > 0;
  }

  subscribe(listener: (keyPress: KeyPress) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  pressKey(code: string, modifiers: Partial<Omit<KeyPress, 'code'>> = {}): void {
    const keyPress = { code, isShiftPressed: false, isCommandPressed: false, ...modifiers };
    this.listeners.forEach((listener) => listener(keyPress));
  }
}
