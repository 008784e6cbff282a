import { useState } from 'react';

import { useDevice } from '@/services/device/DeviceContext';
import type { LocationService, Position } from '@/services/device/location';
import { useAction } from '@/shared/hooks/useAction';

export type PositionFailure = 'denied' | 'serviceDisabled' | 'noFix';

async function readPosition(location: LocationService): Promise<Position | PositionFailure> {
  const access = await location.requestForegroundPermission();
  if (access.foreground !== 'granted') return 'denied';
  if (!access.isServiceEnabled) return 'serviceDisabled';
  return (await location.getCurrentPosition()) ?? 'noFix';
}

/** Reads the position on demand, and prompts for the permission if necessary. */
export function usePositionRequest(onPosition: (position: Position) => void) {
  const { location } = useDevice();
  const [failure, setFailure] = useState<PositionFailure>();
  const { run, isRunning } = useAction(async () => {
    setFailure(undefined);
    const result = await readPosition(location);
    if (typeof result === 'string') setFailure(result);
    else onPosition(result);
  });
  return { requestPosition: run, isLocating: isRunning, failure };
}
