import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceRow } from '@/shared/billing/InvoiceRow';
import { ContactActions } from '@/shared/contact/ContactActions';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Sheet } from '@/shared/overlay/Sheet';
import { Button } from '@/shared/ui/Button';
import { ListGroup } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

import { CollectionActions } from './CollectionActions';
import { VisitFormSheet } from './VisitFormSheet';
import { VisitRow } from './VisitRow';
import type { PlannedVisit } from '../visitList';

interface AccountSheetProps {
  visit: PlannedVisit;
  onClose: () => void;
}

/** Everything that a collector needs at one subscriber's door. */
export function AccountSheet({ visit, onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isRecordingVisit, setIsRecordingVisit] = useState(false);
  const { invoices, lastVisit } = visit;
  if (isRecordingVisit) return <VisitFormSheet subscriber={visit} onClose={onClose} />;

  function openInvoice(invoiceId: string) {
    onClose();
    navigation.navigate('InvoiceDetail', { invoiceId });
  }

  function openPaymentForm() {
    onClose();
    navigation.navigate('RecordPayment', { subscriberId: visit.id });
  }

  const paymentLabel =
    invoices.length === 1
      ? t('billing.recordPayment')
      : joinDetails(t('billing.payAll'), formatRupiah(visit.balance));
  return (
    <Sheet
      title={visit.name}
      onClose={onClose}
      footer={<Button icon="cash-plus" label={paymentLabel} onPress={openPaymentForm} />}
    >
      <Text color="secondaryText">{joinDetails(visit.number, visit.address)}</Text>
      <ContactActions phone={visit.phone} destination={visit} />
      <ListGroup>
        {invoices.map(invoice => (
          <InvoiceRow key={invoice.id} invoice={invoice} onPress={() => openInvoice(invoice.id)} />
        ))}
        {lastVisit && <VisitRow visit={lastVisit} />}
      </ListGroup>
      <CollectionActions
        account={{ subscriber: visit, invoices }}
        onRecordVisit={() => setIsRecordingVisit(true)}
      />
    </Sheet>
  );
}
