import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MONTHS_AHEAD } from '@/config';
import { type CompactInvoice, useCreateAdvanceInvoiceMutation } from '@/services/api';
import { addMonths, toPeriod } from '@/shared/format/dates';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import { ConfirmDialog } from '@/shared/overlay/ConfirmDialog';
import { Button } from '@/shared/ui/Button';
import { MonthPicker } from '@/shared/ui/MonthPicker';

import type { BillingAccount } from '../hooks/useBillingAccount';

interface PayAheadProps {
  account: BillingAccount;
  onAdded: (invoice: CompactInvoice) => void;
}

/** The month after the current one, or after the latest that is already in `invoices`. */
function getNextPeriod(invoices: CompactInvoice[], today: string): string {
  const latestPeriod = invoices
    .filter(invoice => invoice.kind === 'monthly')
    .reduce((latest, { period }) => (period > latest ? period : latest), toPeriod(today));
  return addMonths(latestPeriod, 1);
}

function PayAheadDialog({ account, onAdded, onClose }: PayAheadProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [createAdvanceInvoice] = useCreateAdvanceInvoiceMutation();
  const today = useCompanyDate();
  const [keyPrefix] = useState(() => nanoid());
  const [period, setPeriod] = useState(() => getNextPeriod(account.invoices, today));
  const { id: subscriberId, name } = account.subscriber;

  async function addInvoice() {
    const request = createAdvanceInvoice({
      'Idempotency-Key': `${keyPrefix}:${period}`,
      advanceInvoiceCreate: { subscriberId, period },
    });
    onAdded(await request.unwrap());
  }

  return (
    <ConfirmDialog
      icon="calendar-plus"
      title={t('billing.advance.title')}
      message={t('billing.advance.message', { name })}
      confirmLabel={t('billing.addInvoice')}
      onConfirm={addInvoice}
      onClose={onClose}
    >
      <MonthPicker
        value={period}
        onChange={setPeriod}
        maxPeriod={addMonths(toPeriod(today), MAX_MONTHS_AHEAD)}
      />
    </ConfirmDialog>
  );
}

/** Adds a later month's invoice. It needs a connection. */
export function PayAheadButton(props: PayAheadProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (props.account.subscriber.status === 'terminated') return null;
  return (
    <>
      <Button
        variant="link"
        icon="calendar-plus"
        label={t('billing.advance.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PayAheadDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
