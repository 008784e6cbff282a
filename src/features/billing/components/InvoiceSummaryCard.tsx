import { useTranslation } from 'react-i18next';

import {
  formatDueStatus,
  formatInvoiceTitle,
  getOverdueDays,
  isOutstanding,
} from '@/shared/billing/invoices';
import { InvoiceStatusBadge } from '@/shared/billing/InvoiceStatusBadge';
import { useHasPendingPayment } from '@/shared/billing/useHasPendingPayment';
import { formatDate, formatDateTime } from '@/shared/format/dates';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import { PendingBadge } from '@/shared/sync/PendingBadge';
import { Card } from '@/shared/ui/Card';
import { Column, Divider, Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

import { InvoiceProgress } from './InvoiceProgress';
import type { InvoiceOverview } from '../hooks/useInvoiceDetail';

export function InvoiceSummaryCard({ overview }: { overview: InvoiceOverview }) {
  const { t } = useTranslation();
  const { invoice, detail } = overview;
  const today = useCompanyDate();
  const hasPendingPayment = useHasPendingPayment([invoice.id]);
  const isOverdue = getOverdueDays(invoice, today) > 0;

  const facts = [{ label: t('billing.invoice.dueDate'), value: formatDate(invoice.dueDate) }];
  if (detail) {
    const value = detail.collectorName ?? t('billing.noCollector');
    facts.push({ label: t('billing.collector'), value });
  }
  if (invoice.remindedAt) {
    facts.push({ label: t('billing.invoice.reminded'), value: formatDateTime(invoice.remindedAt) });
  }

  return (
    <Card>
      <Summary
        title={formatInvoiceTitle(invoice)}
        subtitle={
          isOutstanding(invoice) && (
            <Text variant="caption" tone={isOverdue ? 'danger' : undefined}>
              {formatDueStatus(invoice, today)}
            </Text>
          )
        }
        badge={
          <>
            <InvoiceStatusBadge status={invoice.status} isOverdue={isOverdue} />
            {hasPendingPayment && <PendingBadge />}
          </>
        }
      />
      {invoice.note !== '' && <Text color="secondaryText">{invoice.note}</Text>}
      <InvoiceProgress invoices={[invoice]} />
      <Divider />
      <Column gap="sm">
        {facts.map(({ label, value }) => (
          <Row key={label} wrap justify="space-between">
            <Text color="secondaryText">{label}</Text>
            <Text variant="strong">{value}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
