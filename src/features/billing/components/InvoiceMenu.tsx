import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/services/session/useCurrentUser';
import { isOutstanding } from '@/shared/billing/invoices';
import { useAction } from '@/shared/hooks/useAction';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { ActionMenu } from '@/shared/overlay/ActionMenu';

import { type CollectorChoice, InvoiceCollectorPicker } from './InvoiceCollectorPicker';
import { useCorrections } from '../hooks/useCorrections';
import type { InvoiceOverview } from '../hooks/useInvoiceDetail';
import { useReassignment } from '../hooks/useReassignment';

export function InvoiceMenu({ overview }: { overview: InvoiceOverview }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const { confirmVoid } = useCorrections();
  const reassign = useReassignment();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { invoice, subscriber, detail } = overview;
  const assignment = useAction((choice: CollectorChoice) =>
    reassign({ ...choice, invoiceIds: [invoice.id] }),
  );
  const canReassign = isAdmin && isOutstanding(invoice);

  return (
    <>
      <ActionMenu
        title={t('billing.invoice.title')}
        actions={[
          {
            icon: 'account-outline',
            title: t('billing.invoice.openSubscriber'),
            onPress: () => navigation.navigate('SubscriberDetail', { subscriberId: subscriber.id }),
          },
          canReassign && {
            icon: 'account-switch-outline',
            title: t('billing.invoice.changeCollector'),
            onPress: () => setIsPickerOpen(true),
          },
          canReassign &&
            Boolean(detail?.collectorId) && {
              icon: 'account-minus-outline',
              title: t('billing.invoice.removeCollector'),
              onPress: () => assignment.run({ collectorId: null }),
            },
          isAdmin &&
            invoice.status === 'unpaid' && {
              icon: 'file-cancel-outline',
              tone: 'danger',
              title: t('billing.invoice.void'),
              onPress: () => confirmVoid(invoice, subscriber.name),
            },
        ]}
      />
      {isPickerOpen && (
        <InvoiceCollectorPicker
          title={t('billing.invoice.changeCollector')}
          selectedId={detail?.collectorId}
          onSelect={assignment.run}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
