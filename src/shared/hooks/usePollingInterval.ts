import { useIsScreenActive } from './useIsScreenActive';

/** Returns a query's `pollingInterval`: `intervalMs` while the screen is visible, and otherwise 0. */
export function usePollingInterval(intervalMs: number): number {
  return useIsScreenActive() ? intervalMs : 0;
}
