import { useState } from 'react';

import { type ListSubscribersApiArg, useGetSubscriberCountsQuery } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import type { Selection } from '@/shared/form/rules';
import { useSearch } from '@/shared/hooks/useSearch';

export const SELECTION_FILTER_NAMES = ['planId', 'routerId', 'area', 'collectorId'] as const;

export type SubscriberFilters = Partial<
  Record<(typeof SELECTION_FILTER_NAMES)[number], Selection | null>
> & { incomplete?: boolean };

function buildFilterArgs(filters: SubscriberFilters): ListSubscribersApiArg {
  return {
    planId: filters.planId?.id,
    routerId: filters.routerId?.id,
    area: filters.area?.id,
    collectorId: filters.collectorId?.id,
    incomplete: filters.incomplete || undefined,
  };
}

/** Of `routeFilters`, `status` only selects the first chip; the others cannot be changed. */
export function useSubscriberList(routeFilters: ListSubscribersApiArg) {
  const { status: initialStatus = null, ...fixedFilters } = routeFilters;
  const { search, inputProps, clearSearch } = useSearch();
  const [status, setStatus] = useState(initialStatus);
  const [filters, setFilters] = useState<SubscriberFilters>({});

  const countArgs = { ...buildFilterArgs(filters), search: search || undefined, ...fixedFilters };
  const listArgs = { ...countArgs, status };
  const subscribers = usePagedQuery('listSubscribers', listArgs);
  const countQuery = useGetSubscriberCountsQuery(countArgs);
  const counts = countQuery.isError ? countQuery.currentData : countQuery.data;
  // While the user has no search or filter, this shares the cache entry of `countQuery`.
  const totalCount = useGetSubscriberCountsQuery(fixedFilters).data?.total;

  const filterCount = Object.values(filters).filter(Boolean).length;
  const isNarrowed = search !== '' || status !== null || filterCount > 0;
  const hasNoItems = subscribers.items?.length === 0;

  return {
    subscribers: {
      ...subscribers,
      refetch: () => Promise.all([subscribers.refetch(), countQuery.refetch()]),
    },
    listArgs,
    counts,
    matchCount: counts?.[status ?? 'total'],
    /** True when there is no subscriber at all, as opposed to none that matches. */
    isEmpty: hasNoItems && (totalCount === undefined ? !isNarrowed : totalCount === 0),
    searchInput: inputProps,
    status,
    setStatus,
    fixedFilters,
    filters,
    filterCount,
    setFilters,
    resetCriteria() {
      clearSearch();
      setStatus(null);
      setFilters({});
    },
  };
}

export type SubscriberListState = ReturnType<typeof useSubscriberList>;
