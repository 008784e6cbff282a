import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import { joinDetails } from '@/shared/format/text';
import { formatCoordinates } from '@/shared/location/coordinates';
import { formatTicketNumber } from '@/shared/tickets/describeTicket';
import { Card } from '@/shared/ui/Card';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';

import { type PersonProps, PersonSummary } from './PersonSummary';

function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color="secondaryText" />
      <Text variant="caption" numberOfLines={2} style={{ flex: 1 }}>
        {text}
      </Text>
    </Row>
  );
}

export function PersonCard({ person, serverNow, onPress }: PersonProps & { onPress: () => void }) {
  const { t } = useTranslation();
  const ticket = person.currentTicket;
  // Coordinates are the substitute for a map.
  const position = useDevice().MapView ? null : person.position;
  return (
    <Card onPress={onPress}>
      <PersonSummary person={person} serverNow={serverNow} />
      {(ticket || position) && (
        <Column gap="xs">
          {ticket && (
            <DetailLine
              icon="ticket-outline"
              text={joinDetails(
                `${formatTicketNumber(ticket.number)} ${ticket.title}`,
                t(`tickets.statuses.${ticket.status}`),
              )}
            />
          )}
          {position && (
            <DetailLine
              icon="map-marker-outline"
              text={joinDetails(
                formatCoordinates(position),
                t('tracking.accuracy', { count: Math.ceil(position.accuracyM) }),
              )}
            />
          )}
        </Column>
      )}
    </Card>
  );
}
