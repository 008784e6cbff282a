import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type InvoiceResponse,
  type UnappliedPaymentDetail,
  useCreateAdvanceInvoiceMutation,
} from '@/services/api';
import { formatDueStatus, formatInvoiceTitle } from '@/shared/billing/invoices';
import { formatRupiah } from '@/shared/format/money';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';
import { Section } from '@/shared/ui/Section';

import { ApplySheet } from './ApplySheet';
import { Figure } from './Figure';
import { InvoicePicker } from './InvoicePicker';
import { RefundSheet } from './RefundSheet';

/** The ways to settle an open unapplied payment, with their sheets. */
export function SettlementOptions({ payment }: { payment: UnappliedPaymentDetail }) {
  const { t } = useTranslation();
  const today = useCompanyDate();
  const confirm = useConfirm();
  const [createAdvanceInvoice] = useCreateAdvanceInvoiceMutation();
  const [selectedInvoice, setSelectedInvoice] = useState<InvoiceResponse>();
  const [openSheet, setOpenSheet] = useState<'invoicePicker' | 'refund'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { subscriberId, outstandingInvoices } = payment;

  function confirmAdvanceInvoice(advanceInvoiceCreate: { subscriberId: string }) {
    const request = { 'Idempotency-Key': nanoid(), advanceInvoiceCreate };
    confirm({
      icon: 'calendar-arrow-right',
      title: t('billingAdmin.unapplied.advanceTitle'),
      message: t('billingAdmin.unapplied.advanceMessage', { name: payment.payerName }),
      confirmLabel: t('common.add'),
      onConfirm: async () => setSelectedInvoice(await createAdvanceInvoice(request).unwrap()),
    });
  }

  return (
    <Section title={t('billingAdmin.unapplied.apply')}>
      <ListGroup>
        {outstandingInvoices.map(invoice => (
          <ListRow
            key={invoice.id}
            icon="receipt-text-outline"
            title={formatInvoiceTitle(invoice)}
            subtitle={formatDueStatus(invoice, today)}
            trailing={<Figure isLink value={formatRupiah(invoice.balance)} />}
            onPress={() => setSelectedInvoice(invoice)}
          />
        ))}
        {subscriberId !== null && outstandingInvoices.length === 0 && (
          <ListRow
            icon="calendar-arrow-right"
            title={t('billingAdmin.unapplied.advance')}
            subtitle={t('billingAdmin.unapplied.advanceHint')}
            onPress={() => confirmAdvanceInvoice({ subscriberId })}
          />
        )}
        <ListRow
          icon="magnify"
          title={t('billingAdmin.unapplied.findInvoice')}
          onPress={() => setOpenSheet('invoicePicker')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="cash-refund"
          tone="accent"
          title={t('billingAdmin.unapplied.refund')}
          onPress={() => setOpenSheet('refund')}
        />
      </ListGroup>
      {openSheet === 'invoicePicker' && (
        <InvoicePicker onSelect={setSelectedInvoice} onClose={closeSheet} />
      )}
      {openSheet === 'refund' && <RefundSheet payment={payment} onClose={closeSheet} />}
      {selectedInvoice && (
        <ApplySheet
          payment={payment}
          invoice={selectedInvoice}
          onClose={() => setSelectedInvoice(undefined)}
        />
      )}
    </Section>
  );
}
