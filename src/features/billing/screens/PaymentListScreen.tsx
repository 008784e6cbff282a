import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { combinePayments, getReceiptParams } from '@/shared/billing/paymentGroups';
import { PaymentRow } from '@/shared/billing/PaymentRow';
import type { StackScreenProps } from '@/shared/navigation/types';
import { SyncBanner } from '@/shared/sync/SyncBanner';
import { Banner } from '@/shared/ui/Banner';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListGroup } from '@/shared/ui/ListRow';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';

import { useMergedPayments } from '../hooks/usePayments';

export function PaymentListScreen({ navigation }: StackScreenProps<'PaymentList'>) {
  const { t } = useTranslation();
  const query = usePagedQuery('listPayments', { collectedBy: useCurrentUser().id });
  const payments = useMergedPayments(query.items);
  const rows = combinePayments(payments, query);
  const items = query.items || rows.length > 0 ? rows : undefined;

  return (
    <Screen title={t('billing.payment.listTitle')}>
      <PagedList
        query={{ ...query, items }}
        banner={
          query.error && !query.items ? (
            <Banner
              tone="warning"
              icon="cloud-off-outline"
              message={t('billing.payment.offlineOnly')}
            />
          ) : (
            <SyncBanner query={query} />
          )
        }
        renderItem={({ group, ...payment }) => (
          <ListGroup>
            <PaymentRow
              payment={payment}
              invoiceCount={group.length}
              onPress={() => navigation.navigate('Receipt', getReceiptParams(group))}
            />
          </ListGroup>
        )}
        empty={
          <EmptyState
            icon="receipt-text-check-outline"
            title={t('billing.payment.emptyTitle')}
            message={t('billing.payment.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
