import { useTranslation } from 'react-i18next';

import { type InvoiceReassignment, useReassignInvoicesMutation } from '@/services/api';
import { useToast } from '@/shared/overlay/ToastProvider';

/** Returns a function that moves invoices to a collector, and reports how many moved. */
export function useReassignment() {
  const { t } = useTranslation();
  const toast = useToast();
  const [reassignInvoices] = useReassignInvoicesMutation();
  return async (invoiceReassignment: InvoiceReassignment): Promise<void> => {
    const { reassignedCount, assignedSubscriberCount } = await reassignInvoices({
      invoiceReassignment,
    }).unwrap();
    toast.showSuccess(
      assignedSubscriberCount
        ? t('billing.reassign.subscribersDone', { count: assignedSubscriberCount })
        : t('billing.reassign.done', { count: reassignedCount }),
    );
  };
}
