import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fieldLimits, type TicketStatus, type TicketSummary } from '@/services/api';
import { useAction } from '@/shared/hooks/useAction';
import { useToast } from '@/shared/overlay/ToastProvider';
import { Button } from '@/shared/ui/Button';

import { TextEntrySheet } from './TextEntrySheet';
import { useTicketQueue } from '../hooks/useTicketQueue';
import { getNextStatus, MIN_RESOLUTION_NOTE_LENGTH } from '../ticketRules';
import { STATUS_ICONS } from '../timeline';

/** The next step is offered at once, so without this delay a double tap would take two steps. */
const DOUBLE_TAP_INTERVAL_MS = 600;
const NOTE_LIMITS = {
  ...fieldLimits.TicketStatusRequest.resolutionNote,
  minLength: MIN_RESOLUTION_NOTE_LENGTH,
};

interface NextStepButtonProps {
  ticket: TicketSummary;
  /** For a row of buttons in a card. */
  compact?: boolean;
}

export function NextStepButton({ ticket, compact }: NextStepButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { changeStatus } = useTicketQueue(ticket);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const step = useAction(async (status: TicketStatus) => {
    await changeStatus({ status });
    await new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  });
  const nextStatus = getNextStatus(ticket.status);
  if (!nextStatus) return null;

  async function resolveTicket(resolutionNote: string) {
    await changeStatus({ status: 'resolved', resolutionNote });
    toast.showSuccess(t('tickets.resolve.done', { number: ticket.number }));
  }

  return (
    <>
      <Button
        compact={compact}
        grow={compact}
        icon={compact ? undefined : STATUS_ICONS[nextStatus]}
        label={t('tickets.detail.nextStep', { status: t(`tickets.statuses.${nextStatus}`) })}
        isLoading={step.isRunning}
        onPress={() => (nextStatus === 'resolved' ? setIsSheetOpen(true) : step.run(nextStatus))}
      />
      {isSheetOpen && (
        <TextEntrySheet
          title={t('tickets.resolve.title', { number: ticket.number })}
          label={t('tickets.resolve.note')}
          hint={t('tickets.resolve.hint', { count: MIN_RESOLUTION_NOTE_LENGTH })}
          limits={NOTE_LIMITS}
          suggestions={Object.values(
            t(`tickets.resolve.suggestions.${ticket.type}`, { returnObjects: true }),
          )}
          submitLabel={t('tickets.resolve.action')}
          onSubmit={resolveTicket}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
