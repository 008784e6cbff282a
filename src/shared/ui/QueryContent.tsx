import type { ReactNode } from 'react';

import { hasErrorCode } from '@/services/api/errors';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { DetailSkeleton, Skeleton } from './Skeleton';
import { type QueryStatus, StaleDataBanner } from './StaleDataBanner';

export interface DataQuery<Data> extends QueryStatus {
  data?: Data;
  currentData?: Data;
}

/** Returns the data of the query's current arguments, unless the server says that it is gone. */
export function getQueryData<Data>(query: DataQuery<Data>): Data | undefined {
  if (hasErrorCode(query.error, 'not_found')) return undefined;
  return 'currentData' in query ? query.currentData : query.data;
}

interface QueryFallbackProps {
  query: QueryStatus;
  /** For a section of a screen. */
  compact?: boolean;
  /** Replaces the skeleton of a list. */
  skeleton?: ReactNode;
}

/** What stands in for data that has not loaded: a skeleton, or the error. */
export function QueryFallback({ query, compact, skeleton }: QueryFallbackProps) {
  if (!query.error) return skeleton ?? <Skeleton cardCount={compact ? 2 : 5} />;
  return <ErrorState compact={compact} error={query.error} onRetry={query.refetch} />;
}

interface QueryContentProps<Data> {
  query: DataQuery<Data>;
  hero?: ReactNode;
  /** Replaces the `StaleDataBanner`. */
  banner?: ReactNode;
  /** Replaces the `DetailSkeleton`. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The scrolling body of a screen that shows one query, in its loading, error and offline states. */
export function QueryContent<Data>(props: QueryContentProps<Data>) {
  const { query, hero, banner, skeleton = <DetailSkeleton />, children } = props;
  const data = getQueryData(query);
  return (
    <ScrollContent hero={hero} onRefresh={query.refetch}>
      {data === undefined ? (
        <QueryFallback query={query} skeleton={skeleton} />
      ) : (
        <>
          {banner ?? <StaleDataBanner query={query} />}
          {children(data)}
        </>
      )}
    </ScrollContent>
  );
}

interface QueryGateProps<Data> {
  title: string;
  query: DataQuery<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a whole screen, such as an edit form, once its data has loaded. */
export function QueryGate<Data>({ title, query, children }: QueryGateProps<Data>) {
  const data = getQueryData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </ScrollContent>
    </Screen>
  );
}
