const TICK_MS = 250;

/**
 * Calls `onTimeout` after `timeoutMs` of running time, and returns a function that cancels it.
 *
 * Timers pause while the app is in the background. On return, an overdue `setTimeout` can fire
 * ahead of a reply that arrived meanwhile. Counting ticks charges such a pause as one tick.
 */
export function startTimeout(timeoutMs: number, onTimeout: () => void): () => void {
  let remainingMs = timeoutMs;
  const timer = setInterval(() => {
    remainingMs -= TICK_MS;
    if (remainingMs > 0) return;
    clearInterval(timer);
    onTimeout();
  }, TICK_MS);
  return () => clearInterval(timer);
}
