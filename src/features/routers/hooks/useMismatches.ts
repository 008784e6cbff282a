import { useMemo } from 'react';

import type { ListRouterMismatchesApiArg } from '@/services/api';
import { type PagedQueryOptions, usePagedQuery } from '@/services/api/usePagedQuery';

/** Lists mismatches, each with the `id` that a list needs as its key. */
export function useMismatches(args: ListRouterMismatchesApiArg, options?: PagedQueryOptions) {
  const query = usePagedQuery('listRouterMismatches', args, options);
  const items = useMemo(
    () => query.items?.map(item => ({ ...item, id: `${item.subscriber?.id}:${item.pppUsername}` })),
    [query.items],
  );
  return { ...query, items };
}
