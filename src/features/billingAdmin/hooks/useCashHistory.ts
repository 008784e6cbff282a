import { nanoid } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import {
  type CashRemittanceResponse,
  fieldLimits,
  useGetCashBalanceQuery,
  useListUnappliedPaymentsQuery,
  useReverseCashRemittanceMutation,
} from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { usePendingActions } from '@/services/sync/hooks';
import type { PendingAction } from '@/services/sync/types';
import { formatRupiah } from '@/shared/format/money';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { useToast } from '@/shared/overlay/ToastProvider';

import { getRemittanceKind } from '../cash';

function getCashAmount(action: PendingAction): number {
  const isPayment = action.kind === 'payment' || action.kind === 'unappliedPayment';
  return isPayment && action.payload.method === 'cash' ? action.payload.amount : 0;
}

export function useCashHistory(collectorId: string) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const confirm = useConfirm();
  const toast = useToast();
  const pendingActions = usePendingActions();
  const [reverseRemittance] = useReverseCashRemittanceMutation();
  const remittances = usePagedQuery('listCashRemittances', { collectorId });
  const balanceQuery = useGetCashBalanceQuery({ collectorId }, { refetchOnMountOrArgChange: true });
  const unappliedQuery = useListUnappliedPaymentsQuery({
    collectedBy: collectorId,
    status: 'open',
    limit: 1,
  });
  const balance = balanceQuery.currentData;

  function confirmReversal(remittance: CashRemittanceResponse) {
    const request = { remittanceId: remittance.id, 'Idempotency-Key': nanoid() };
    const amount = formatRupiah(Math.abs(remittance.amount));
    const kind = getRemittanceKind(remittance);
    confirm({
      icon: 'undo-variant',
      tone: 'danger',
      title: t(`billingAdmin.cash.${kind}.reverseTitle`, { amount }),
      message: t('billingAdmin.cash.reverseMessage', { name: remittance.collectorName }),
      input: { label: t('common.reason'), limits: fieldLimits.BillingCorrection.reason },
      cancelLabel: t('common.back'),
      confirmLabel: t('billingAdmin.cash.reverseConfirm'),
      async onConfirm(reason) {
        await reverseRemittance({ ...request, billingCorrection: { reason } }).unwrap();
        toast.showSuccess(t(`billingAdmin.cash.${kind}.reversed`));
      },
    });
  }

  return {
    balance,
    isAdmin: user.role === 'admin',
    hasUnappliedPayment: Boolean(unappliedQuery.currentData?.items.length),
    /** Cash in this phone's queue, which `balance` does not include. */
    queuedCashAmount:
      user.id === collectorId
        ? pendingActions.reduce((total, action) => total + getCashAmount(action), 0)
        : 0,
    query: {
      ...remittances,
      items: balance && remittances.items,
      error: remittances.error ?? balanceQuery.error,
      refetch: () =>
        Promise.all([remittances.refetch(), balanceQuery.refetch(), unappliedQuery.refetch()]),
    },
    confirmReversal,
  };
}
