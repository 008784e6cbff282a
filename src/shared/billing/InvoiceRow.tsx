import type { CompactInvoice } from '@/services/api';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import { PendingBadge } from '@/shared/sync/PendingBadge';
import { ListRow } from '@/shared/ui/ListRow';

import { formatInvoiceProgress, formatInvoiceTitle, getOverdueDays } from './invoices';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';
import { useHasPendingPayment } from './useHasPendingPayment';

interface InvoiceRowProps {
  invoice: CompactInvoice;
  onPress?: () => void;
}

/** One invoice of a known subscriber, for a `ListGroup`. */
export function InvoiceRow({ invoice, onPress }: InvoiceRowProps) {
  const today = useCompanyDate();
  const hasPendingPayment = useHasPendingPayment([invoice.id]);
  return (
    <ListRow
      title={formatInvoiceTitle(invoice)}
      subtitle={formatInvoiceProgress(invoice, today)}
      badge={
        <>
          <InvoiceStatusBadge
            status={invoice.status}
            isOverdue={getOverdueDays(invoice, today) > 0}
          />
          {hasPendingPayment && <PendingBadge />}
        </>
      }
      onPress={onPress}
    />
  );
}
