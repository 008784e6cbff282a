import { useMemo, useState } from 'react';

import { advanceSummary } from '@/services/offline/sources/billingUpdates';
import { useOfflineData } from '@/services/offline/useOfflineData';
import { useCompanyDate, useCompanyTimeZone } from '@/shared/hooks/useCompanyDate';
import { useCurrentPosition } from '@/shared/location/useCurrentPosition';

import { countVisitsByArea, planVisits, sortVisits, type VisitOrder } from '../visitList';

export type VisitFilter = 'all' | 'deferred' | `area:${string}`;

export function useCollectorToday() {
  const accounts = useOfflineData('collectionAccounts');
  const summary = useOfflineData('collectionSummary');
  const position = useCurrentPosition();
  const timeZone = useCompanyTimeZone();
  const today = useCompanyDate();
  const [preferredOrder, setOrder] = useState<VisitOrder>('distance');
  const [selectedFilter, setFilter] = useState<VisitFilter>('all');
  const order = position ? preferredOrder : 'overdue';

  const visits = useMemo(
    () => sortVisits(planVisits(accounts.data ?? [], { today, timeZone }, position), order),
    [accounts.data, today, timeZone, position, order],
  );
  const dueVisits = visits.filter(visit => !visit.isDeferred);
  const deferredVisits = visits.filter(visit => visit.isDeferred);
  const filteredVisits =
    selectedFilter === 'deferred'
      ? deferredVisits
      : dueVisits.filter(visit => `area:${visit.area}` === selectedFilter);
  // A chip disappears with its last visit, and the list then shows all of them again.
  const filter = filteredVisits.length > 0 ? selectedFilter : 'all';

  return {
    query: {
      items: accounts.data && (filter === 'all' ? dueVisits : filteredVisits),
      error: accounts.error,
      fulfilledTimeStamp: accounts.fulfilledTimeStamp,
      refetch: () => Promise.all([accounts.refetch(), summary.refetch()]),
    },
    summary: summary.data && advanceSummary(summary.data, today),
    dueCount: dueVisits.length,
    deferredCount: deferredVisits.length,
    areaCounts: countVisitsByArea(dueVisits),
    hasPosition: position !== null,
    order,
    setOrder,
    filter,
    setFilter,
  };
}

export type CollectorToday = ReturnType<typeof useCollectorToday>;
