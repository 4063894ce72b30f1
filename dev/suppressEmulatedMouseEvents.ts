/** The views that react-native-gesture-handler drives. Every other control needs its click. */
const GESTURE_VIEW_SELECTOR = [
  '[data-testid^="piano-key-"]',
  '[data-testid^="octave-row-"]',
  '[data-testid^="step-"]',
  '[aria-label="BPM"]',
  '[aria-label="Steps"]',
].join();

/**
 * A browser follows a touch with mouse events and a click, which would land on the sheet that a
 * hold has just opened. A phone app gets neither.
 */
export function suppressEmulatedMouseEvents(): void {
  if (typeof document === 'undefined') return;
  document.addEventListener('touchend', (event) => {
    const { target, cancelable } = event;
    if (cancelable && target instanceof Element && target.closest(GESTURE_VIEW_SELECTOR)) {
      event.preventDefault();
    }
  });
}
