import { useMemo, useState } from 'react';

import { api, type Page } from '.';

type Endpoints = typeof api.endpoints;
type ResultOf<Name extends keyof Endpoints> = Endpoints[Name]['Types']['ResultType'];
type ArgsOf<Name extends keyof Endpoints> = Endpoints[Name]['Types']['QueryArg'];

export type ListEndpointName = Exclude<
  {
    [Name in keyof Endpoints]: ResultOf<Name> extends Page<unknown> ? Name : never;
  }[keyof Endpoints],
  'listPages'
>;

export interface PagedQuery<Item, FirstPage = unknown> {
  /** Undefined until a page has loaded. While only `search` changes, the previous items remain. */
  items: Item[] | undefined;
  /** For the totals that some endpoints return beside `items`. */
  firstPage?: FirstPage;
  error?: unknown;
  fulfilledTimeStamp?: number;
  /** Whether the loaded pages are being read again, or failed to be. */
  isOutdated?: boolean;
  hasNextPage?: boolean;
  fetchNextPage?: () => void;
  refetch: () => unknown;
}

export interface PagedQueryOptions {
  skip?: boolean;
  pollingInterval?: number;
  refetchOnMountOrArgChange?: boolean;
}

export function usePagedQuery<Name extends ListEndpointName>(
  endpointName: Name,
  args: ArgsOf<Name> & object,
  options: PagedQueryOptions = {},
): PagedQuery<ResultOf<Name>['items'][number], ResultOf<Name>> {
  const query = api.useListPagesInfiniteQuery({ endpointName, args }, options);
  // The items of another month or filter, or of a failed search, must not pass for the result.
  const filterKey = JSON.stringify({ ...args, search: undefined });
  const [loadedFilterKey, setLoadedFilterKey] = useState(filterKey);
  if (query.currentData && loadedFilterKey !== filterKey) setLoadedFilterKey(filterKey);
  const keepsPreviousItems = !query.isError && loadedFilterKey === filterKey;
  const data = keepsPreviousItems ? query.data : query.currentData;
  const pages = data?.pages as ResultOf<Name>[] | undefined;
  const items = useMemo(() => pages?.flatMap<unknown>(page => page.items), [pages]);

  return {
    items: items as ResultOf<Name>['items'][number][] | undefined,
    firstPage: pages?.[0],
    error: query.isError ? query.error : undefined,
    fulfilledTimeStamp: query.fulfilledTimeStamp,
    isOutdated: query.isFetching
      ? !query.isFetchingNextPage
      : query.isError && !query.isFetchNextPageError,
    hasNextPage: query.hasNextPage,
    fetchNextPage: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
    refetch: query.refetch,
  };
}
