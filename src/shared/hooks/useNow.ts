import { useEffect, useState } from 'react';

import { useIsScreenActive } from './useIsScreenActive';

/** Returns the current timestamp, updated every `intervalMs` while the screen is visible. */
export function useNow(intervalMs: number): number {
  const isActive = useIsScreenActive();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!isActive) return;
    const updateNow = () => setNow(Date.now());
    const catchUpTimer = setTimeout(updateNow);
    const intervalTimer = setInterval(updateNow, intervalMs);
    return () => {
      clearTimeout(catchUpTimer);
      clearInterval(intervalTimer);
    };
  }, [isActive, intervalMs]);
  return now;
}
