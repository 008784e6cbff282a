import { useState } from 'react';

import {
  type RouterHistoryRange,
  useGetRouterHistoryQuery,
  useGetRouterQuery,
  useListRouterOutagesQuery,
  useListSubscribersQuery,
  useListTicketsQuery,
} from '@/services/api';
import { useRouterPolling } from '@/shared/connection/useRouterPolling';
import { UNFINISHED_STATUSES } from '@/shared/tickets/ticketStatuses';

const PREVIEW_ROW_COUNT = 4;

export function useRouterDetail(routerId: string) {
  const polling = useRouterPolling();
  const [range, setRange] = useState<RouterHistoryRange>('day');
  const previewArgs = { routerId, limit: PREVIEW_ROW_COUNT };
  const queries = {
    router: useGetRouterQuery({ routerId }, polling),
    history: useGetRouterHistoryQuery({ routerId, range }, polling),
    outages: useListRouterOutagesQuery(previewArgs, polling),
    subscribers: useListSubscribersQuery(previewArgs),
    tickets: useListTicketsQuery({ ...previewArgs, status: UNFINISHED_STATUSES }),
  };
  const refetch = () => Promise.all(Object.values(queries).map(query => query.refetch()));
  return { ...queries, router: { ...queries.router, refetch }, range, setRange };
}
