import { useState } from 'react';

import type { Position } from '@/services/device/location';
import { useAppDispatch } from '@/services/store/hooks';
import type { AppThunk } from '@/services/store/types';
import { requestLocationAccess } from '@/services/tracking/locationAccess';
import { useAction } from '@/shared/hooks/useAction';

export type PositionFailure = 'denied' | 'serviceDisabled' | 'noFix';

function readPosition(): AppThunk<Promise<Position | PositionFailure>> {
  return async (dispatch, _getState, { device }) => {
    const access = await dispatch(requestLocationAccess('foreground'));
    if (access.foreground !== 'granted') return 'denied';
    if (!access.isServiceEnabled) return 'serviceDisabled';
    return (await device.location.getCurrentPosition()) ?? 'noFix';
  };
}

/** Reads the position on demand, and prompts for the permission if necessary. */
export function usePositionRequest(onPosition: (position: Position) => void) {
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<PositionFailure>();
  const { run, isRunning } = useAction(async () => {
    setFailure(undefined);
    const result = await dispatch(readPosition());
    if (typeof result === 'string') setFailure(result);
    else onPosition(result);
  });
  return { requestPosition: run, isLocating: isRunning, failure };
}
