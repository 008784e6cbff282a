import { nanoid } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { fieldLimits, type TicketSummary, useChangeTicketStatusMutation } from '@/services/api';
import type { ConfirmOptions } from '@/shared/overlay/ConfirmDialog';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { useToast } from '@/shared/overlay/ToastProvider';

const reasonLimits = fieldLimits.TicketStatusRequest.reason;
const STATUS_BY_CHANGE = { close: 'closed', reopen: 'assigned', cancel: 'cancelled' } as const;

/** The administrator's status changes, each behind a confirmation. They need a connection. */
export function useStatusDialogs(ticket: TicketSummary) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const [changeStatus] = useChangeTicketStatusMutation();

  function confirmChange(
    change: keyof typeof STATUS_BY_CHANGE,
    options: Pick<ConfirmOptions, 'icon' | 'tone' | 'input' | 'cancelLabel'>,
  ) {
    const idempotencyKey = nanoid();
    const { number } = ticket;
    confirm({
      ...options,
      title: t(`tickets.${change}.title`, { number }),
      message: t(`tickets.${change}.message`),
      confirmLabel: t(`tickets.${change}.action`),
      async onConfirm(reason) {
        await changeStatus({
          ticketId: ticket.id,
          'Idempotency-Key': idempotencyKey,
          ticketStatusRequest: { status: STATUS_BY_CHANGE[change], reason: reason || null },
        }).unwrap();
        toast.showSuccess(t(`tickets.${change}.done`, { number }));
      },
    });
  }

  return {
    confirmClosing: () => confirmChange('close', { icon: 'check-all', tone: 'success' }),
    confirmReopening: () =>
      confirmChange('reopen', {
        icon: 'restore',
        tone: 'warning',
        input: { label: t('common.reason'), limits: { ...reasonLimits, minLength: 1 } },
      }),
    confirmCancellation: () =>
      confirmChange('cancel', {
        icon: 'close-circle-outline',
        tone: 'danger',
        cancelLabel: t('tickets.cancel.keep'),
        input: { label: t('common.optional', { label: t('common.reason') }), limits: reasonLimits },
      }),
  };
}
