import { useTranslation } from 'react-i18next';

import type { InvoiceResponse } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { formatInvoiceTitle } from '@/shared/billing/invoices';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { useSearch } from '@/shared/hooks/useSearch';
import { SelectSheet } from '@/shared/overlay/SelectSheet';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Avatar } from '@/shared/ui/IconSquare';

import { Figure } from './Figure';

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
      describeItem={invoice => ({
        leading: <Avatar name={invoice.subscriberName} />,
        title: invoice.subscriberName,
        subtitle: joinDetails(invoice.subscriberNumber, formatInvoiceTitle(invoice)),
        trailing: <Figure value={formatRupiah(invoice.balance)} />,
      })}
      empty={<EmptyState icon="receipt-text-outline" title={t('billing.list.settledTitle')} />}
    />
  );
}
