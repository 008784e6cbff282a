import { useTranslation } from 'react-i18next';

import type { InvoiceResponse } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { AmountRow } from '@/shared/billing/AmountSummary';
import { formatInvoiceCaption } from '@/shared/billing/invoices';
import { joinDetails } from '@/shared/format/text';
import { useSearch } from '@/shared/hooks/useSearch';
import { SelectSheet } from '@/shared/overlay/SelectSheet';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Avatar } from '@/shared/ui/IconSquare';

interface InvoicePickerProps {
  onSelect: (invoice: InvoiceResponse) => void;
  onClose: () => void;
}

/** Offers every subscriber's outstanding invoices. */
export function InvoicePicker(props: InvoicePickerProps) {
  const { t } = useTranslation();
  const { search, inputProps } = useSearch();
  return (
    <SelectSheet
      {...props}
      title={t('billingAdmin.unapplied.chooseInvoice')}
      query={usePagedQuery('listInvoices', { status: 'outstanding', search })}
      searchInput={inputProps}
      renderRow={(invoice, onPress) => (
        <AmountRow
          leading={<Avatar name={invoice.subscriberName} />}
          title={invoice.subscriberName}
          amount={invoice.balance}
          details={joinDetails(invoice.subscriberNumber, formatInvoiceCaption(invoice))}
          onPress={onPress}
        />
      )}
      empty={<EmptyState icon="receipt-text-outline" title={t('billing.list.settledTitle')} />}
    />
  );
}
