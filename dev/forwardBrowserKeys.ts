import type { FakeKeyboardInput } from './fakes/FakeKeyboardInput';

/** Keys that would otherwise also scroll the page or press the focused button. */
const CAPTURED_CODE_PATTERN = /^(Space|Arrow|Backspace)/;

/** In the browser preview, passes the computer's keys to the fake keyboard. */
export function forwardBrowserKeys(keyboardInput: FakeKeyboardInput): void {
  if (typeof document === 'undefined') return;
  const handleKeyDown = (event: KeyboardEvent): void => {
    if (!keyboardInput.isListening) return;
    if (CAPTURED_CODE_PATTERN.test(event.code)) {
      event.preventDefault();
      event.stopPropagation();
    }
    keyboardInput.pressKey(event.code, {
      isShiftPressed: event.shiftKey,
      isCommandPressed: event.metaKey || event.ctrlKey,
    });
  };
  document.addEventListener('keydown', handleKeyDown, { capture: true });
}
