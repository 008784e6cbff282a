import { useTranslation } from 'react-i18next';

import { useGetTicketWarningsQuery } from '@/services/api';
import { formatTicketNumber } from '@/shared/tickets/describeTicket';
import { Banner } from '@/shared/ui/Banner';

/** Reasons why a new ticket may be needless. They never block the form. */
export function SubscriberWarnings({ subscriberId }: { subscriberId: string }) {
  const { t } = useTranslation();
  const { currentData: warnings } = useGetTicketWarningsQuery({ subscriberId });
  if (!warnings) return null;

  const { subscriberStatus, unfinishedTicketNumbers } = warnings;
  return (
    <>
      {subscriberStatus !== 'active' && (
        <Banner
          tone="warning"
          icon="lan-disconnect"
          message={t(`tickets.warnings.${subscriberStatus}`)}
        />
      )}
      {unfinishedTicketNumbers.length > 0 && (
        <Banner
          tone="warning"
          icon="ticket-outline"
          message={t('tickets.warnings.unfinished', {
            count: unfinishedTicketNumbers.length,
            numbers: unfinishedTicketNumbers.map(formatTicketNumber).join(', '),
          })}
        />
      )}
    </>
  );
}
