import { useTranslation } from 'react-i18next';

import type { TicketSubscriber } from '@/services/api';
import { formatDate } from '@/shared/format/dates';
import { formatPhone, joinDetails } from '@/shared/format/text';
import { formatTicketNumber } from '@/shared/tickets/describeTicket';
import { Column } from '@/shared/ui/Layout';
import { DetailRow, ListGroup, ListRow } from '@/shared/ui/ListRow';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

import { PinCorrectionRow } from './PinCorrectionRow';

interface SiteDetailsProps {
  subscriber: TicketSubscriber;
  canCorrectPin: boolean;
}

/** What a repair needs to know about the subscriber's line, and what was done there before. */
export function SiteDetails({ subscriber, canCorrectPin }: SiteDetailsProps) {
  const { t } = useTranslation();
  const { recentResolutions } = subscriber;
  const details = [
    { label: t('tickets.site.number'), value: subscriber.number },
    { label: t('tickets.site.status'), value: t(`common.subscriberStatuses.${subscriber.status}`) },
    { label: t('tickets.site.phone'), value: formatPhone(subscriber.phone) },
    { label: t('tickets.fields.router'), value: subscriber.routerName },
    { label: t('tickets.site.pppUsername'), value: subscriber.pppUsername },
  ];
  return (
    <>
      <Section title={t('tickets.site.title')}>
        <ListGroup>
          {details.map(({ label, value }) =>
            value ? <DetailRow key={label} label={label} value={value} /> : null,
          )}
          {subscriber.notes !== '' && (
            <ListRow
              icon="note-text-outline"
              tone="warning"
              title={t('tickets.site.notes')}
              subtitle={<Text selectable>{subscriber.notes}</Text>}
            />
          )}
          {canCorrectPin && <PinCorrectionRow subscriber={subscriber} />}
        </ListGroup>
      </Section>
      {recentResolutions.length > 0 && (
        <Section title={t('tickets.site.recentResolutions')}>
          <ListGroup>
            {recentResolutions.map(
              ({ number, title, resolutionNote, resolvedAt, assigneeName }) => (
                <ListRow
                  key={number}
                  title={title}
                  subtitle={
                    <Column gap="xs">
                      <Text>{resolutionNote}</Text>
                      <Text variant="caption">
                        {joinDetails(
                          formatTicketNumber(number),
                          formatDate(resolvedAt),
                          assigneeName,
                        )}
                      </Text>
                    </Column>
                  }
                />
              ),
            )}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
