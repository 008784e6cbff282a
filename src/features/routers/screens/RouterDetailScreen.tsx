import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/shared/navigation/types';
import { TicketCard } from '@/shared/tickets/TicketCard';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { getQueryData, QueryContent } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';

import { CreateTicketButton } from '../components/CreateTicketButton';
import { FailureBanner } from '../components/FailureBanner';
import { LastPollTime } from '../components/LastPollTime';
import { RouterHistory } from '../components/RouterHistory';
import { OutageSection, SettingsSection, SubscriberSection } from '../components/RouterSections';
import { RouterSummary } from '../components/RouterSummary';
import { useRouterDetail } from '../hooks/useRouterDetail';

export function RouterDetailScreen({ navigation, route }: StackScreenProps<'RouterDetail'>) {
  const { t } = useTranslation();
  const { routerId } = route.params;
  const detail = useRouterDetail(routerId);
  const loadedRouter = getQueryData(detail.router);

  const primaryAction =
    loadedRouter?.lastStatus === 'offline' ? (
      <CreateTicketButton variant="primary" router={loadedRouter} />
    ) : (
      <Button
        icon="compare-horizontal"
        label={t('routers.mismatches.title')}
        onPress={() => navigation.navigate('RouterMismatches', { routerId })}
      />
    );
  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate('RouterForm', { routerId })}
    />
  );

  return (
    <Screen
      title={t('routers.detail.title')}
      actions={loadedRouter && editButton}
      footer={loadedRouter && primaryAction}
    >
      <QueryContent query={detail.router}>
        {router => (
          <>
            <Card>
              <RouterSummary router={router} />
              {router.failureReason && <FailureBanner reason={router.failureReason} />}
              {router.lastCheckedAt && <LastPollTime time={router.lastCheckedAt} />}
            </Card>
            {detail.tickets.currentData?.items.map(ticket => (
              <TicketCard key={ticket.id} ticket={ticket} />
            ))}
            <RouterHistory
              query={detail.history}
              range={detail.range}
              onRangeChange={detail.setRange}
            />
            <OutageSection router={router} query={detail.outages} />
            <SubscriberSection router={router} query={detail.subscribers} />
            <SettingsSection router={router} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
