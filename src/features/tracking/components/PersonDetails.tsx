import { useTranslation } from 'react-i18next';

import { buildCallUrl } from '@/shared/contact/links';
import { useOpenLink } from '@/shared/contact/useOpenLink';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { describeTicket } from '@/shared/tickets/describeTicket';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createStyleHook, radius, spacing } from '@/theme';

import { type PersonProps, PersonSummary } from './PersonSummary';

interface PersonDetailsProps extends PersonProps {
  /** Called before another screen opens. */
  onNavigate?: () => void;
}

/** The content of a marker's card, and of a list row's sheet. */
export function PersonDetails({ person, serverNow, onNavigate }: PersonDetailsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const { userId, date, phone, position, currentTicket: ticket } = person;

  function openTicket(ticketId: string) {
    onNavigate?.();
    navigation.navigate('TicketDetail', { ticketId });
  }

  function openTrail() {
    onNavigate?.();
    navigation.navigate('StaffTrail', { userId, date });
  }

  return (
    <>
      <PersonSummary person={person} serverNow={serverNow} />
      {!position && <Text color="secondaryText">{t('tracking.map.noPositionHint')}</Text>}
      {position?.mocked && <Banner tone="warning" message={t('tracking.map.mocked')} />}
      {ticket && (
        <Touchable onPress={() => openTicket(ticket.id)} style={styles.ticket}>
          <Summary
            {...describeTicket(ticket, t(`tickets.statuses.${ticket.status}`))}
            trailing={<Icon name="chevron-right" color="secondaryText" />}
          />
        </Touchable>
      )}
      {!ticket && person.role === 'technician' && (
        <Text variant="caption">{t('tracking.map.noTicket')}</Text>
      )}
      <Row wrap>
        {phone !== '' && (
          <Button
            grow
            variant="secondary"
            icon="phone-outline"
            label={t('common.contact.call')}
            onPress={() => openLink(buildCallUrl(phone))}
          />
        )}
        <Button
          grow
          variant="secondary"
          icon="map-marker-path"
          label={t('tracking.trail.title')}
          onPress={openTrail}
        />
      </Row>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  ticket: { padding: spacing.sm + 2, borderRadius: radius.button, backgroundColor: colors.fill },
}));
