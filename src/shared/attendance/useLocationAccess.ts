import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/services/store/hooks';
import {
  type AccessProblem,
  getAccessProblem,
  refreshLocationAccess,
} from '@/services/tracking/locationAccess';
import { selectHasStartFailed, selectLocationAccess } from '@/services/tracking/trackingSlice';
import { useIsScreenActive } from '@/shared/hooks/useIsScreenActive';

/** Android's quick settings switch location off without taking the app out of the foreground. */
const ACCESS_POLLING_INTERVAL_MS = 5_000;

export type SharingStatus = 'sharing' | 'whileOpen' | 'notSharing';

/** Keeps the stored location access current while the screen is visible. */
export function useAccessPolling(): void {
  const dispatch = useAppDispatch();
  const isActive = useIsScreenActive();
  useEffect(() => {
    if (!isActive) return;
    const refreshAccess = () => void dispatch(refreshLocationAccess());
    refreshAccess();
    const timer = setInterval(refreshAccess, ACCESS_POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isActive]);
}

export function useAccessProblem(): AccessProblem | null {
  return getAccessProblem(useAppSelector(selectLocationAccess));
}

/** Whether the position of a user who is checked in reaches the office. */
export function useSharingStatus(): SharingStatus {
  const problem = useAccessProblem();
  if (useAppSelector(selectHasStartFailed)) return 'notSharing';
  if (problem === null) return 'sharing';
  return problem === 'backgroundDenied' ? 'whileOpen' : 'notSharing';
}
