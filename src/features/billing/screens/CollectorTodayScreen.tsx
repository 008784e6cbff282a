import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInCard } from '@/shared/attendance/CheckInCard';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { SyncBanner } from '@/shared/sync/SyncBanner';
import { Banner } from '@/shared/ui/Banner';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';

import { AccountSheet } from '../components/AccountSheet';
import { TodaySummary } from '../components/TodaySummary';
import { VisitCard } from '../components/VisitCard';
import { VisitListHeader } from '../components/VisitListHeader';
import { useCollectorToday } from '../hooks/useCollectorToday';

export function CollectorTodayScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useCollectorToday();
  const [openAccountId, setOpenAccountId] = useState<string>();
  const { query } = today;
  const openVisit = query.items?.find(visit => visit.id === openAccountId);
  const unappliedCount = today.summary?.openUnappliedCount ?? 0;

  return (
    <Screen>
      <PagedList
        query={query}
        hero={<TodaySummary today={today} />}
        banner={<SyncBanner query={query} />}
        header={
          <>
            {unappliedCount > 0 && (
              <Banner
                tone="warning"
                icon="cash-clock"
                message={t('billing.today.unapplied', { count: unappliedCount })}
                action={{
                  label: t('sync.banner.view'),
                  onPress: () => navigation.navigate('PaymentList'),
                }}
              />
            )}
            <CheckInCard />
            <VisitListHeader today={today} />
          </>
        }
        renderItem={visit => <VisitCard visit={visit} onPress={() => setOpenAccountId(visit.id)} />}
        empty={
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('billing.today.emptyTitle')}
            message={t('billing.today.emptyMessage')}
          />
        }
      />
      {openVisit && <AccountSheet visit={openVisit} onClose={() => setOpenAccountId(undefined)} />}
    </Screen>
  );
}
