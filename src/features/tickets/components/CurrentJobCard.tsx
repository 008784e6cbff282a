import { useTranslation } from 'react-i18next';

import type { TicketDetail } from '@/services/api';
import type { Coordinates } from '@/services/device/location';
import { buildNavigationUrl } from '@/shared/contact/links';
import { useOpenLink } from '@/shared/contact/useOpenLink';
import { joinDetails } from '@/shared/format/text';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { describeTicket, getTicketSubjectName } from '@/shared/tickets/describeTicket';
import { TicketBadges } from '@/shared/tickets/TicketBadges';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

import { NextStepButton } from './NextStepButton';
import { StatusSteps } from './StatusSteps';
import { formatTaskDistance, TaskBadge } from './TaskCard';

interface CurrentJobCardProps {
  ticket: TicketDetail;
  position?: Coordinates | null;
}

export function CurrentJobCard({ ticket, position }: CurrentJobCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const navigationUrl = ticket.subscriber && buildNavigationUrl(ticket.subscriber);
  const location = joinDetails(
    ticket.subscriber?.address,
    formatTaskDistance({ ticket, position }),
  );
  return (
    <Card
      onPress={() => navigation.navigate('TicketDetail', { ticketId: ticket.id })}
      footer={
        <Row wrap>
          {navigationUrl ? (
            <Button
              grow
              variant="secondary"
              icon="navigation-variant-outline"
              label={t('common.contact.navigate')}
              onPress={() => openLink(navigationUrl)}
            />
          ) : null}
          <NextStepButton compact ticket={ticket} />
        </Row>
      }
    >
      <Summary
        {...describeTicket(ticket, getTicketSubjectName(ticket))}
        trailing={<Icon name="chevron-right" color="secondaryText" />}
      />
      {location !== '' && (
        <Row gap="xs" align="flex-start">
          <Icon name="map-marker-outline" size={18} color="secondaryText" />
          <Text variant="caption" color="text" style={{ flex: 1 }}>
            {location}
          </Text>
        </Row>
      )}
      <Row wrap>
        <TicketBadges ticket={ticket} />
        <TaskBadge ticket={ticket} />
      </Row>
      <StatusSteps status={ticket.status} />
    </Card>
  );
}
