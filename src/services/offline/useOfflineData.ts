import { useMemo } from 'react';

import { useAppDispatch, useAppSelector } from '@/services/store/hooks';
import type { RootState } from '@/services/store/types';
import { replayQueue } from '@/services/sync/replay';
import { selectPendingActions } from '@/services/sync/selectors';

import { offlineCacheApi, selectSnapshot } from './offlineCacheApi';
import { applyActions } from './offlineCacheSlice';
import type { SourceData, SourceName } from './sources';

export interface OfflineQuery<Data> {
  /** The last response, with the user's delivered and pending actions applied. */
  data: Data | undefined;
  /** Why the last refresh failed. `data` remains. */
  error: unknown;
  /** When `data` was fetched. */
  fulfilledTimeStamp: number | undefined;
  refetch: () => Promise<unknown>;
}

/** The `data` of `useOfflineData`, outside React. It is computed on each call. */
export function getOfflineData<Name extends SourceName>(
  state: RootState,
  name: Name,
): SourceData<Name> | undefined {
  const snapshot = selectSnapshot(state, name);
  const data = snapshot && applyActions(name, snapshot, selectPendingActions(state));
  return data as SourceData<Name> | undefined;
}

/** Pass `skip` for a user whose role the source does not list. */
export function useOfflineData<Name extends SourceName>(
  name: Name,
  { skip = false }: { skip?: boolean } = {},
): OfflineQuery<SourceData<Name>> {
  const dispatch = useAppDispatch();
  const query = offlineCacheApi.useRefreshOfflineSourceQuery(name, { skip });
  const snapshot = useAppSelector(state => (skip ? undefined : selectSnapshot(state, name)));
  const pendingActions = useAppSelector(selectPendingActions);
  const data = useMemo(
    () => snapshot && applyActions(name, snapshot, pendingActions),
    [name, snapshot, pendingActions],
  );

  return {
    data: data as SourceData<Name> | undefined,
    error: query.isError ? query.error : undefined,
    fulfilledTimeStamp: snapshot?.fetchedAt,
    refetch: async () => {
      void dispatch(replayQueue());
      return skip ? undefined : query.refetch();
    },
  };
}
