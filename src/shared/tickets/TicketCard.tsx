import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TicketSummary } from '@/services/api';
import { formatRelativeTime } from '@/shared/format/dates';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Button, type ButtonProps } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { spacing } from '@/theme';

import { describeTicket, getTicketSubjectName } from './describeTicket';
import { TicketBadges } from './TicketBadges';

interface TicketCardProps {
  ticket: TicketSummary;
  /** Replaces the age after the subscriber's name, and the assignee at the bottom right. */
  caption?: string;
  /** A short text above the badges, such as the resolution note. */
  note?: string;
  /** Follows the status and priority. */
  badge?: ReactNode;
  /** A link at the bottom right, in place of the assignee. */
  action?: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
  /** When defined, the card is a checkbox. */
  isSelected?: boolean;
  /** Defaults to opening the ticket. */
  onPress?: () => void;
  onLongPress?: () => void;
}

export function TicketCard({ ticket, caption, action, isSelected, ...props }: TicketCardProps) {
  const navigation = useAppNavigation();
  const openTicket = () => navigation.navigate('TicketDetail', { ticketId: ticket.id });
  const age = caption === undefined && formatRelativeTime(ticket.createdAt);
  const checkboxIcon = isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <Card
      isSelected={isSelected}
      onPress={props.onPress ?? openTicket}
      onLongPress={props.onLongPress}
      cornerAction={action && <Button variant="link" {...action} />}
    >
      <Summary
        {...describeTicket(ticket, getTicketSubjectName(ticket), age)}
        trailing={isSelected !== undefined && <Icon name={checkboxIcon} size={24} color="link" />}
      />
      {props.note ? (
        <Text variant="caption" color="text" numberOfLines={2}>
          {props.note}
        </Text>
      ) : null}
      <Row align="flex-end" style={action && styles.besideAction}>
        <Row wrap style={styles.badges}>
          <TicketBadges ticket={ticket} />
          {props.badge}
        </Row>
        {!action && (
          <Text variant="caption" align="right" numberOfLines={2} style={styles.caption}>
            {caption ?? ticket.assigneeName}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flex: 1, gap: spacing.xs + 2 },
  besideAction: { marginRight: '30%' },
  caption: { maxWidth: '54%', marginBottom: 2 },
});
