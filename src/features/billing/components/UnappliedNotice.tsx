import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import { useAppDispatch } from '@/services/store/hooks';
import { reportFailure } from '@/services/store/reportFailure';
import { dismissAction, useQueuedAction } from '@/services/sync';
import { formatInvoiceTitle } from '@/shared/billing/invoices';
import { getErrorMessage } from '@/shared/format/errors';
import { formatRupiah } from '@/shared/format/money';
import { Banner } from '@/shared/ui/Banner';

import type { ReceiptEntry } from '../receipts';

/** Explains a refused payment. It takes the place of the payment's entry in "Not sent". */
export function UnappliedNotice({ entry }: { entry: ReceiptEntry }) {
  const { t } = useTranslation();
  const device = useDevice();
  const dispatch = useAppDispatch();
  const { id, amount, method, invoiceKind: kind, period, refusal } = entry;
  const isListedAsNotSent = useQueuedAction(id)?.status === 'rejected';
  useEffect(() => {
    if (isListedAsNotSent) dispatch(dismissAction(id)).catch(reportFailure(device));
  }, [device, dispatch, id, isListedAsNotSent]);

  return (
    <Banner
      tone="warning"
      icon="cash-clock"
      message={t('billing.receipt.unapplied', {
        amount: formatRupiah(amount),
        invoice: formatInvoiceTitle({ kind, period }),
        reason: getErrorMessage(refusal),
        instruction: t(`billing.receipt.unappliedInstructions.${method}`),
      })}
    />
  );
}
