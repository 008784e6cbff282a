import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouterMismatchCounts, RouterMismatchKind } from '@/services/api';
import { RefreshButton } from '@/shared/connection/RefreshButton';
import { formatTimeOrDateTime } from '@/shared/format/dates';
import { useAction } from '@/shared/hooks/useAction';
import { useSearch } from '@/shared/hooks/useSearch';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Button } from '@/shared/ui/Button';
import { Chips } from '@/shared/ui/Chips';
import { EmptyState, NoResults } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';
import { SearchBar } from '@/shared/ui/SearchBar';
import { Text } from '@/shared/ui/Text';

import { MismatchCard } from '../components/MismatchCard';
import { useMismatchFixes } from '../hooks/useMismatchFixes';
import { useRouterComparison } from '../hooks/useRouterComparison';

function listKindCounts(counts: RouterMismatchCounts): [RouterMismatchKind, number][] {
  return [
    ['active_but_blocked', counts.activeButBlocked],
    ['isolated_but_open', counts.isolatedButOpen],
    ['subscriber_without_secret', counts.subscriberWithoutSecret],
    ['secret_without_subscriber', counts.secretWithoutSubscriber],
  ];
}

export function RouterMismatchesScreen(props: StackScreenProps<'RouterMismatches'>) {
  const { routerId } = props.route.params;
  const { t } = useTranslation();
  const { search, inputProps, clearSearch } = useSearch();
  const [kind, setKind] = useState<RouterMismatchKind | null>(null);
  const mismatches = useRouterComparison({ routerId, search, kind });
  const refresh = useAction(mismatches.refetch);
  const { showFixes, overlay } = useMismatchFixes(routerId);
  const isComparing = refresh.isRunning || (Boolean(mismatches.isOutdated) && !mismatches.error);
  const page = mismatches.firstPage;
  const kindCounts = page ? listKindCounts(page.counts) : [];
  const mismatchCount = kindCounts.reduce((sum, [, count]) => sum + count, 0);
  const unlinkedCount = page?.counts.secretWithoutSubscriber ?? 0;
  const comparison =
    page &&
    t('routers.mismatches.compared', {
      count: page.secretCount,
      time: formatTimeOrDateTime(page.comparedAt),
    });

  function clearFilters() {
    clearSearch();
    setKind(null);
  }

  const kindOptions = kindCounts
    .filter(([value, count]) => count > 0 || value === kind)
    .map(([value, count]) => ({
      value,
      label: `${t(`routers.mismatches.kinds.${value}`)} ${count}`,
    }));
  // A failed search has no page, and must not remove the search bar.
  const toolbar = (mismatchCount > 0 || inputProps.value !== '') && (
    <>
      <SearchBar placeholder={t('routers.mismatches.search')} {...inputProps} />
      <Chips<RouterMismatchKind | null>
        accessibilityLabel={t('common.filters')}
        options={[{ value: null, label: `${t('common.all')} ${mismatchCount}` }, ...kindOptions]}
        value={kind}
        onChange={setKind}
      />
    </>
  );
  const importButton = unlinkedCount > 0 && (
    <Button
      icon="account-arrow-down-outline"
      label={t('routers.import.title')}
      onPress={() => props.navigation.navigate('SecretImport', { routerId })}
    />
  );

  return (
    <Screen
      title={t('routers.mismatches.title')}
      actions={<RefreshButton isRefreshing={isComparing} onPress={refresh.run} />}
      toolbar={toolbar}
      footer={importButton}
    >
      <PagedList
        query={mismatches}
        scrollResetKey={`${kind}:${search}`}
        header={
          mismatchCount > 0 && (
            <Text variant="caption">
              {isComparing ? t('routers.mismatches.comparing') : comparison}
            </Text>
          )
        }
        renderItem={item => (
          <MismatchCard mismatch={item} isOutdated={isComparing} onPress={() => showFixes(item)} />
        )}
        empty={
          mismatchCount > 0 ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="check-all"
              tone="success"
              title={t('routers.mismatches.emptyTitle')}
              message={comparison}
            />
          )
        }
      />
      {overlay}
    </Screen>
  );
}
