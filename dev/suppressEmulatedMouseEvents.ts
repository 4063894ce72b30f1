const ROLL_ELEMENT_SELECTOR =
  '[data-testid^="piano-key-"], [data-testid^="octave-row-"], [data-testid^="step-"]';

/** A browser follows each tap with mouse events and a focus change. A phone app gets neither. */
export function suppressEmulatedMouseEvents(): void {
  if (typeof document === 'undefined') return;
  document.addEventListener('touchend', (event) => {
    const isOnRoll = event.target instanceof Element && event.target.matches(ROLL_ELEMENT_SELECTOR);
    if (isOnRoll && event.cancelable) event.preventDefault();
  });
}
