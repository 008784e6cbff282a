import { useMemo } from 'react';

import { MAX_PAGE_SIZE } from '@/config';
import type { RouterStatus } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { useRouterPolling } from '@/shared/connection/useRouterPolling';

/** Lists the routers with `status`: the offline ones first, then the others, each by name. */
export function useRouterList(status: RouterStatus | null) {
  // The server sorts by name, so the largest page lets the app put the offline routers first.
  const query = usePagedQuery('listRouters', { status, limit: MAX_PAGE_SIZE }, useRouterPolling());
  const items = useMemo(
    () =>
      query.items && [
        ...query.items.filter(router => router.lastStatus === 'offline'),
        ...query.items.filter(router => router.lastStatus !== 'offline'),
      ],
    [query.items],
  );
  return { ...query, items };
}
