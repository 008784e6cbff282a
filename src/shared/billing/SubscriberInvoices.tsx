import { useTranslation } from 'react-i18next';

import { useListInvoicesQuery } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { useActionsSince } from '@/services/sync';
import { formatRupiah } from '@/shared/format/money';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Row } from '@/shared/ui/Layout';
import { ListGroup } from '@/shared/ui/ListRow';
import { QueryFallback } from '@/shared/ui/QueryContent';

import { applyInvoiceActions } from './applyInvoiceActions';
import { InvoiceRow } from './InvoiceRow';
import { useQueuedAmounts } from './useQueuedAmounts';

const VISIBLE_INVOICE_COUNT = 3;

/** A subscriber's latest invoices, with their actions. For an administrator or a collector. */
export function SubscriberInvoices({ subscriberId }: { subscriberId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useCurrentUser();
  const query = useListInvoicesQuery({ subscriberId, limit: VISIBLE_INVOICE_COUNT });
  const actions = useActionsSince(query.fulfilledTimeStamp);
  const page = query.currentData;
  const { inDoubtAmount } = useQueuedAmounts(subscriberId);
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () =>
      navigation.navigate('InvoiceList', {
        title: page?.items[0]?.subscriberName,
        filters: { subscriberId },
      }),
  };

  function renderContent() {
    if (!page) return <QueryFallback compact query={query} />;
    if (page.items.length === 0) {
      return (
        <Card>
          <EmptyState compact icon="receipt-text-outline" title={t('billing.list.emptyTitle')} />
        </Card>
      );
    }
    return (
      <ListGroup>
        {page.items.map(invoice => (
          <InvoiceRow
            key={invoice.id}
            invoice={applyInvoiceActions(invoice, actions)}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      {inDoubtAmount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('billing.payment.queued', { amount: formatRupiah(inDoubtAmount) })}
        />
      )}
      {renderContent()}
      {page?.nextCursor ? <Button variant="link" {...seeAll} /> : null}
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon="cash-plus"
          label={t('billing.recordPayment')}
          onPress={() => navigation.navigate('RecordPayment', { subscriberId })}
        />
        {role === 'admin' && (
          <Button
            grow
            variant="secondary"
            icon="plus"
            label={t('billing.addInvoice')}
            onPress={() => navigation.navigate('InvoiceForm', { subscriberId })}
          />
        )}
      </Row>
    </>
  );
}
