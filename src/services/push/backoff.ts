const INITIAL_DELAY_MS = 1_000;

/** Doubles with each failure up to `maxDelayMs`. The jitter spreads the phones' retries in time. */
export function getBackoffDelayMs(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}
