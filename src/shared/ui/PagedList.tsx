import { NavigationContext } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagedQuery } from '@/services/api/usePagedQuery';
import { useRefreshControl } from '@/shared/hooks/useRefreshControl';
import { spacing } from '@/theme';

import { ErrorState } from './ErrorState';
import { Column } from './Layout';
import { ListCell } from './ListCell';
import { QueryFallback } from './QueryContent';
import { ScrollContent } from './ScrollContent';
import { SkeletonCard } from './Skeleton';
import { StaleDataBanner } from './StaleDataBanner';

interface PagedListProps<Item> {
  /** From `usePagedQuery`, or any object of that shape. */
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  hero?: ReactNode;
  header?: ReactNode;
  /** Replaces the `StaleDataBanner`. */
  banner?: ReactNode;
  /** The list scrolls to its top when this changes. Derive it from the search and filters. */
  scrollResetKey?: string;
}

/** An endless list in all of its states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, renderItem, hero, scrollResetKey } = props;
  const listRef = useRef<FlashListRef<Item>>(null);
  const navigation = useContext(NavigationContext);
  const refreshControl = useRefreshControl(query.refetch);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function handleEndReached() {
    // A list that fills while its screen is covered may measure no height, and would load every page.
    if (navigation?.isFocused() ?? true) query.fetchNextPage?.();
  }

  const header = query.items && (
    <>
      {props.banner ?? <StaleDataBanner query={query} />}
      {props.header}
    </>
  );
  if (!query.items?.length) {
    return (
      <ScrollContent hero={hero} onRefresh={query.refetch}>
        {header}
        {query.items ? props.empty : <QueryFallback query={query} />}
      </ScrollContent>
    );
  }

  const nextPageStatus = query.error ? (
    <ErrorState compact error={query.error} onRetry={() => query.fetchNextPage?.()} />
  ) : (
    // It does not pulse: the footer stays mounted while out of view, also on a hidden tab.
    <SkeletonCard />
  );
  return (
    <FlashList
      ref={listRef}
      data={query.items}
      keyExtractor={item => item.id}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <>
          {hero}
          <Column gap="md" style={styles.header}>
            {header}
            <View />
          </Column>
        </>
      }
      ListFooterComponent={<View style={styles.item}>{query.hasNextPage && nextPageStatus}</View>}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1.5}
      // By default, FlashList would keep a new first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  // The empty last child turns the gap into a margin that exists only below a visible header.
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
