import { useEffect, useState } from 'react';

import { useDevice } from '@/services/device/DeviceContext';
import type { Position } from '@/services/device/location';
import { useIsScreenActive } from '@/shared/hooks/useIsScreenActive';

/**
 * Returns the phone's position, read each time the screen becomes visible. It never prompts, and
 * is null without the permission or before the first GPS fix.
 */
export function useCurrentPosition(): Position | null {
  const { location, crashReporter } = useDevice();
  const isActive = useIsScreenActive();
  const [position, setPosition] = useState<Position | null>(null);

  useEffect(() => {
    if (!isActive) return;
    let isCancelled = false;
    async function updatePosition() {
      const access = await location.getAccess();
      const isAllowed = access.isServiceEnabled && access.foreground === 'granted';
      const fix = isAllowed ? await location.getCurrentPosition() : null;
      // A lost fix keeps the previous position, so that a list sorted by distance stays in order.
      if (!isCancelled && (fix || !isAllowed)) setPosition(fix);
    }
    updatePosition().catch(crashReporter.reportError);
    return () => {
      isCancelled = true;
    };
  }, [isActive, location, crashReporter]);

  return position;
}
