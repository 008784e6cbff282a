import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TicketSummary } from '@/services/api';
import { formatRelativeTime } from '@/shared/format/dates';
import { preventLineBreaks } from '@/shared/format/text';
import { useNow } from '@/shared/hooks/useNow';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Badge } from '@/shared/ui/Badge';
import { Button, type ButtonProps } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { CheckboxIcon } from '@/shared/ui/CheckboxIcon';
import { Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { spacing } from '@/theme';

import { describeTicket, getTicketSubjectName } from './describeTicket';
import { TicketBadges } from './TicketBadges';

const AGE_INTERVAL_MS = 60_000;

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
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTicket = () => navigation.navigate('TicketDetail', { ticketId: ticket.id });
  const now = useNow(AGE_INTERVAL_MS);
  const age = caption === undefined && preventLineBreaks(formatRelativeTime(ticket.createdAt, now));
  const footnote = caption ?? ticket.assigneeName;
  // A queued status change leaves `handedBack` as the server sent it.
  const isHandedBack = ticket.handedBack && ticket.status === 'assigned';
  return (
    <Card
      isSelected={isSelected}
      onPress={props.onPress ?? openTicket}
      onLongPress={props.onLongPress}
      cornerAction={action && <Button variant="link" {...action} />}
    >
      <Summary
        {...describeTicket(ticket, getTicketSubjectName(ticket), age)}
        trailing={isSelected !== undefined && <CheckboxIcon isChecked={isSelected} />}
      />
      {props.note ? (
        <Text variant="caption" color="text" numberOfLines={2}>
          {props.note}
        </Text>
      ) : null}
      <Row wrap style={styles.badges}>
        <TicketBadges ticket={ticket} />
        {isHandedBack && (
          <Badge tone="warning" icon="undo-variant" label={t('tickets.handBack.badge')} />
        )}
        {props.badge}
        {action && <View style={styles.actionSpacer} />}
        {!action && footnote ? (
          <Text variant="caption" align="right" numberOfLines={1} style={styles.footnote}>
            {footnote}
          </Text>
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { gap: spacing.xs + 2 },
  // Like the footnote, it wraps to a new line when the badges leave no room.
  actionSpacer: { width: '30%', height: spacing.xl },
  footnote: { flexShrink: 1, marginLeft: 'auto' },
});
