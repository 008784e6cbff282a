import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BilledSubscriber, CompactInvoice } from '@/services/api';
import {
  formatDueStatus,
  formatInvoiceCaption,
  formatInvoiceTitle,
  getBalance,
  getOverdueDays,
} from '@/shared/billing/invoices';
import { InvoiceStatusBadge } from '@/shared/billing/InvoiceStatusBadge';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { CheckboxIcon } from '@/shared/ui/CheckboxIcon';
import { Avatar } from '@/shared/ui/IconSquare';
import { Divider } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { TOUCH_TARGET_SIZE } from '@/theme';

import { InvoiceProgress } from './InvoiceProgress';
import type { PaymentFormState } from '../hooks/usePaymentForm';

interface PayableInvoicesProps {
  subscriber: BilledSubscriber;
  state: PaymentFormState;
}

/** The one invoice that is being paid, or a checklist if there is a choice. */
export function PayableInvoices({ subscriber, state }: PayableInvoicesProps) {
  const { t } = useTranslation();
  const { invoices, selectedInvoices, selectInvoices } = state;
  const today = useCompanyDate();
  const heading = { leading: <Avatar name={subscriber.name} />, title: subscriber.name };
  const [firstInvoice] = selectedInvoices;

  if (firstInvoice && invoices.length === 1) {
    return (
      <Card>
        <Summary
          {...heading}
          subtitle={joinDetails(subscriber.number, formatInvoiceCaption(firstInvoice))}
          badge={
            <InvoiceStatusBadge
              status={firstInvoice.status}
              isOverdue={getOverdueDays(firstInvoice, today) > 0}
            />
          }
        />
        <InvoiceProgress invoices={invoices} />
      </Card>
    );
  }

  function toggleInvoice(invoice: CompactInvoice) {
    const others = selectedInvoices.filter(({ id }) => id !== invoice.id);
    if (others.length === selectedInvoices.length) selectInvoices([...others, invoice]);
    else if (others.length > 0) selectInvoices(others);
  }

  return (
    <Card>
      <Summary
        {...heading}
        subtitle={joinDetails(
          subscriber.number,
          t('billing.invoiceCount', { count: invoices.length }),
        )}
        trailing={
          selectedInvoices.length < invoices.length && (
            <Button
              variant="link"
              label={t('billing.payAll')}
              onPress={() => selectInvoices(invoices)}
            />
          )
        }
      />
      <Divider />
      {invoices.map(invoice => {
        const isChecked = selectedInvoices.includes(invoice);
        return (
          <Touchable
            key={invoice.id}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => toggleInvoice(invoice)}
            style={styles.row}
          >
            <Summary
              leading={<CheckboxIcon isChecked={isChecked} />}
              title={formatInvoiceTitle(invoice)}
              subtitle={formatDueStatus(invoice, today)}
              trailing={<Text variant="strong">{formatRupiah(getBalance(invoice))}</Text>}
            />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
