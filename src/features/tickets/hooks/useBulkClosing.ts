import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fieldLimits, type TicketSummary, useCloseTicketsMutation } from '@/services/api';
import { useAndroidBack } from '@/shared/hooks/useAndroidBack';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { useToast } from '@/shared/overlay/ToastProvider';

const MAX_TICKET_COUNT = fieldLimits.TicketBulkCloseRequest.ticketIds.maxItems;

export type BulkClosing = ReturnType<typeof useBulkClosing>;

/** A selection among `closableTickets`. A ticket that leaves them leaves the selection too. */
export function useBulkClosing(closableTickets: TicketSummary[]) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const [closeTickets] = useCloseTicketsMutation();
  const [checkedIds, setCheckedIds] = useState<string[] | null>(null);
  const closableIds = closableTickets.map(ticket => ticket.id);
  const selectedIds = closableIds.filter(id => checkedIds?.includes(id));
  const isAvailable = closableIds.length > 0;
  if (!isAvailable && checkedIds) setCheckedIds(null);
  const isSelecting = checkedIds !== null;
  const stopSelecting = () => setCheckedIds(null);
  useAndroidBack(isSelecting, stopSelecting);

  function selectTickets(ticketIds: string[]) {
    setCheckedIds(ticketIds.slice(0, MAX_TICKET_COUNT));
  }

  function selectNone() {
    selectTickets([]);
  }

  function toggleTicket(ticketId: string) {
    const otherIds = selectedIds.filter(id => id !== ticketId);
    selectTickets(selectedIds.includes(ticketId) ? otherIds : [...otherIds, ticketId]);
  }

  function confirmClosing() {
    const idempotencyKey = nanoid();
    confirm({
      icon: 'check-all',
      tone: 'success',
      title: t('tickets.bulkClose.title', { count: selectedIds.length }),
      message: t('tickets.bulkClose.message'),
      confirmLabel: t('tickets.bulkClose.action', { count: selectedIds.length }),
      async onConfirm() {
        const { closedIds, skippedIds } = await closeTickets({
          'Idempotency-Key': idempotencyKey,
          ticketBulkCloseRequest: { ticketIds: selectedIds },
        }).unwrap();
        stopSelecting();
        const result = t('tickets.bulkClose.done', { count: closedIds.length });
        if (skippedIds.length === 0) toast.showSuccess(result);
        else toast.showError(t('tickets.bulkClose.skipped', { result, count: skippedIds.length }));
      },
    });
  }

  return {
    isAvailable,
    isSelecting,
    selectedIds,
    isAllSelected: selectedIds.length === Math.min(closableIds.length, MAX_TICKET_COUNT),
    toggleTicket,
    confirmClosing,
    selectAll: () => selectTickets(closableIds),
    selectNone,
    startSelecting: selectNone,
    stopSelecting,
  };
}
