import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/services/session/useCurrentUser';
import { useAppSelector } from '@/services/store/hooks';
import { selectPendingCount, selectRejectedCount } from '@/services/sync';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Badge } from '@/shared/ui/Badge';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

export function WorkMenu() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const isFieldStaff = user.role !== 'admin';
  return (
    <Section title={t('account.menu.work')}>
      <ListGroup>
        <SyncQueueRow />
        {user.role === 'collector' && (
          <ListRow
            icon="cash-multiple"
            tone="success"
            title={t('account.menu.CashBalances')}
            subtitle={t('account.menuHints.CashHistory')}
            onPress={() => navigation.navigate('CashHistory', { collectorId: user.id })}
          />
        )}
        {isFieldStaff && (
          <ListRow
            icon="ticket-confirmation-outline"
            tone="accent"
            title={t('account.menu.openedTickets')}
            subtitle={t('account.menuHints.openedTickets')}
            onPress={() =>
              navigation.navigate('TicketList', {
                title: t('account.menu.openedTickets'),
                filters: { openedByMe: true },
              })
            }
          />
        )}
        <ListRow
          icon="crosshairs-gps"
          tone="info"
          title={t('account.gpsInterval')}
          subtitle={t('account.gpsIntervalHint')}
          trailing={
            <Text variant="strong">{t('account.seconds', { count: user.gpsIntervalSec })}</Text>
          }
        />
      </ListGroup>
    </Section>
  );
}

function SyncQueueRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pendingCount = useAppSelector(selectPendingCount);
  const rejectedCount = useAppSelector(selectRejectedCount);
  return (
    <ListRow
      icon={pendingCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'}
      tone={pendingCount > 0 ? 'warning' : 'brand'}
      title={t('account.menu.SyncQueue')}
      subtitle={t('account.pendingCount', { count: pendingCount })}
      badge={
        rejectedCount > 0 && (
          <Badge tone="danger" label={t('account.rejectedCount', { count: rejectedCount })} />
        )
      }
      onPress={() => navigation.navigate('SyncQueue')}
    />
  );
}
