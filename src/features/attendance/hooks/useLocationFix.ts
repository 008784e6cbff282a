import { useEffect, useState } from 'react';

import { useDevice } from '@/services/device/DeviceContext';
import type { Position } from '@/services/device/location';
import { useIsScreenActive } from '@/shared/hooks/useIsScreenActive';

const REFRESH_INTERVAL_MS = 30_000;

/** Follows the position while the screen is visible. Undefined at first, and null without a fix. */
export function useLocationFix(isEnabled: boolean): Position | null | undefined {
  const { location, crashReporter } = useDevice();
  const isActive = useIsScreenActive() && isEnabled;
  const [fix, setFix] = useState<Position | null>();

  useEffect(() => {
    if (!isActive) return;
    let isCancelled = false;
    const updateFix = () =>
      void location.getCurrentPosition().then(position => {
        if (!isCancelled) setFix(position);
      }, crashReporter.reportError);
    updateFix();
    const timer = setInterval(updateFix, REFRESH_INTERVAL_MS);
    return () => {
      isCancelled = true;
      clearInterval(timer);
      setFix(undefined);
    };
  }, [isActive, location, crashReporter]);

  return fix;
}
