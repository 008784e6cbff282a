import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceRow } from '@/shared/billing/InvoiceRow';
import { isOutstanding } from '@/shared/billing/invoices';
import { getReceiptParams } from '@/shared/billing/paymentGroups';
import { PaymentRow } from '@/shared/billing/PaymentRow';
import { ContactActions } from '@/shared/contact/ContactActions';
import { formatDateTime } from '@/shared/format/dates';
import type { StackScreenProps } from '@/shared/navigation/types';
import { SyncBanner } from '@/shared/sync/SyncBanner';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { ListGroup } from '@/shared/ui/ListRow';
import { getQueryData, QueryContent } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';
import { Section } from '@/shared/ui/Section';

import { CollectionActions } from '../components/CollectionActions';
import { InvoiceMenu } from '../components/InvoiceMenu';
import { InvoiceSummaryCard } from '../components/InvoiceSummaryCard';
import { RestoreBanner } from '../components/ReceiptNotices';
import { SubscriberCard } from '../components/SubscriberCard';
import { VisitFormSheet } from '../components/VisitFormSheet';
import { VisitRow } from '../components/VisitRow';
import { type InvoiceOverview, useInvoiceDetail } from '../hooks/useInvoiceDetail';

export function InvoiceDetailScreen({ route, navigation }: StackScreenProps<'InvoiceDetail'>) {
  const { t } = useTranslation();
  const { invoiceId } = route.params;
  const query = useInvoiceDetail(invoiceId);
  const overview = getQueryData(query);
  const [isRecordingVisit, setIsRecordingVisit] = useState(false);

  function renderContent(content: InvoiceOverview) {
    const { invoice, subscriber, detail, payments, otherInvoices, visits } = content;
    const payAll = {
      label: t('billing.payAll'),
      onPress: () => navigation.navigate('RecordPayment', { subscriberId: subscriber.id }),
    };
    return (
      <>
        {detail?.voidedAt ? (
          <Banner
            tone="danger"
            icon="file-cancel-outline"
            message={t('billing.invoice.voidedBy', {
              name: detail.voidedByName,
              date: formatDateTime(detail.voidedAt),
              reason: detail.voidReason,
            })}
          />
        ) : null}
        {detail?.isRestorePending && <RestoreBanner status="pending" />}
        <SubscriberCard subscriber={subscriber}>
          <ContactActions phone={subscriber.phone} destination={subscriber} />
        </SubscriberCard>
        <InvoiceSummaryCard overview={content} />
        {isOutstanding(invoice) && (
          <CollectionActions
            account={{ subscriber, invoices: [invoice, ...otherInvoices] }}
            onRecordVisit={() => setIsRecordingVisit(true)}
          />
        )}
        {payments.length > 0 && (
          <Section title={t('billing.invoice.payments')}>
            <ListGroup>
              {payments.map(payment => (
                <PaymentRow
                  key={payment.id}
                  payment={payment}
                  title={payment.receiptNo ?? t('billing.receipt.provisional')}
                  onPress={() => navigation.push('Receipt', getReceiptParams([payment]))}
                />
              ))}
            </ListGroup>
          </Section>
        )}
        {otherInvoices.length > 0 && (
          <Section title={t('billing.invoice.otherInvoices')} action={payAll}>
            <ListGroup>
              {otherInvoices.map(other => (
                <InvoiceRow
                  key={other.id}
                  invoice={other}
                  onPress={() => navigation.push('InvoiceDetail', { invoiceId: other.id })}
                />
              ))}
            </ListGroup>
          </Section>
        )}
        {visits.length > 0 && (
          <Section title={t('billing.invoice.visits')}>
            <ListGroup>
              {visits.map(visit => (
                <VisitRow key={visit.id} visit={visit} />
              ))}
            </ListGroup>
          </Section>
        )}
        {isRecordingVisit && (
          <VisitFormSheet subscriber={subscriber} onClose={() => setIsRecordingVisit(false)} />
        )}
      </>
    );
  }

  function renderFooter({ invoice, subscriber }: InvoiceOverview) {
    if (!isOutstanding(invoice)) return null;
    return (
      <Button
        icon="cash-plus"
        label={t('billing.recordPayment')}
        onPress={() =>
          navigation.navigate('RecordPayment', { subscriberId: subscriber.id, invoiceId })
        }
      />
    );
  }

  return (
    <Screen
      title={t('billing.invoice.title')}
      actions={overview && <InvoiceMenu overview={overview} />}
      footer={overview && renderFooter(overview)}
    >
      <QueryContent query={query} banner={<SyncBanner query={query} />}>
        {renderContent}
      </QueryContent>
    </Screen>
  );
}
