import { useState } from 'react';

import { type StaffLocationList, useListStaffLocationsQuery } from '@/services/api';
import { useIsScreenActive } from '@/shared/hooks/useIsScreenActive';
import { useNow } from '@/shared/hooks/useNow';

import { type Freshness, getFreshness, type TrackedPerson } from '../freshness';

const AGEING_INTERVAL_MS = 5_000;
/** For a phone whose live connection is down. */
const POLLING_INTERVAL_MS = 30_000;

export type StaffFilter = Freshness | 'all';

/** Every ping invalidates the query, so a hidden screen unsubscribes and keeps its last response. */
function useStaffLocations() {
  const isActive = useIsScreenActive();
  const query = useListStaffLocationsQuery(undefined, {
    skip: !isActive,
    pollingInterval: POLLING_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  });
  const [response, setResponse] = useState<{ data: StaffLocationList; fetchedAt: number }>();
  const { currentData, fulfilledTimeStamp } = query;
  if (currentData && fulfilledTimeStamp && currentData !== response?.data) {
    setResponse({ data: currentData, fetchedAt: fulfilledTimeStamp });
  }
  return { response, error: query.error, refetch: query.refetch };
}

export function useStaffMap() {
  const { response, error, refetch } = useStaffLocations();
  const [filter, setFilter] = useState<StaffFilter>('all');
  const now = useNow(AGEING_INTERVAL_MS);
  const serverNow = response
    ? Date.parse(response.data.serverTime) + Math.max(0, now - response.fetchedAt)
    : now;
  const people = response?.data.items.map((item): TrackedPerson => ({
    ...item,
    id: item.userId,
    freshness: getFreshness(item, serverNow),
  }));

  function listPeople(value: StaffFilter): TrackedPerson[] | undefined {
    return people?.filter(person => value === 'all' || person.freshness === value);
  }

  const filterCounts = (['all', 'live', 'stale', 'noPosition'] as const)
    .map(value => ({ value, count: listPeople(value)?.length ?? 0 }))
    .filter(({ value, count }) => value !== 'noPosition' || count > 0 || value === filter);
  const query = {
    items: listPeople(filter),
    error,
    refetch,
    fulfilledTimeStamp: response?.fetchedAt,
  };
  return { query, people, serverNow, filter, setFilter, filterCounts };
}
