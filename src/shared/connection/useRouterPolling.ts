import { usePollingInterval } from '@/shared/hooks/usePollingInterval';

const POLLING_INTERVAL_MS = 30_000;

/** Returns query options that poll at the server's own interval while the screen is visible. */
export function useRouterPolling(): { pollingInterval: number } {
  return { pollingInterval: usePollingInterval(POLLING_INTERVAL_MS) };
}
