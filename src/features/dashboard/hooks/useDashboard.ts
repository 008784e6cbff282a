import { useEffect } from 'react';

import { api, type Dashboard, useGetDashboardQuery } from '@/services/api';
import { useAppDispatch } from '@/services/store/hooks';
import { useIsScreenActive } from '@/shared/hooks/useIsScreenActive';
import { usePollingInterval } from '@/shared/hooks/usePollingInterval';

const POLLING_INTERVAL_MS = 30_000;
const MAX_AGE_ON_RETURN_SEC = 5;

export function useDashboard() {
  const dispatch = useAppDispatch();
  const isActive = useIsScreenActive();
  const query = useGetDashboardQuery(undefined, {
    pollingInterval: usePollingInterval(POLLING_INTERVAL_MS),
  });
  useEffect(() => {
    if (!isActive) return;
    dispatch(api.util.prefetch('getDashboard', undefined, { ifOlderThan: MAX_AGE_ON_RETURN_SEC }));
  }, [dispatch, isActive]);
  return query;
}

/** A router is optional, so it does not keep the set-up guide open. */
export function isSetupComplete({ setup }: Dashboard): boolean {
  return setup.company && setup.plan && setup.subscribers && setup.staff;
}
