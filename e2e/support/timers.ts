/**
 * Runs in the page. While `window.isCapturing` is set, it postpones long timers, so that a toast
 * appears in every variant of a screenshot.
 */
export function postponeTimersWhileCapturing() {
  const LONG_DELAY_MS = 2000;
  const RETRY_DELAY_MS = 100;
  const setTimer = window.setTimeout.bind(window);
  window.setTimeout = ((
    callback: (...args: unknown[]) => void,
    delayMs = 0,
    ...args: unknown[]
  ) => {
    function runCallback() {
      if (window.isCapturing && delayMs >= LONG_DELAY_MS) setTimer(runCallback, RETRY_DELAY_MS);
      else callback(...args);
    }
    return setTimer(runCallback, delayMs);
  }) as typeof window.setTimeout;
}

declare global {
  interface Window {
    isCapturing?: boolean;
  }
}
