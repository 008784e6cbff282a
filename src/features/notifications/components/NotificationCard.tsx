import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NotificationResponse } from '@/services/api';
import {
  describeNotification,
  getTopic,
  type NotificationTopic,
} from '@/services/notifications/describeNotification';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { formatRelativeTime } from '@/shared/format/dates';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import type { IconName } from '@/shared/ui/Icon';
import { IconSquare } from '@/shared/ui/IconSquare';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { spacing, type Tone } from '@/theme';

const TOPIC_APPEARANCES: Record<NotificationTopic, { icon: IconName; tone: Tone }> = {
  assigned: { icon: 'account-arrow-right-outline', tone: 'info' },
  assignedToYou: { icon: 'clipboard-account-outline', tone: 'info' },
  backup_failed: { icon: 'database-alert-outline', tone: 'danger' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
  closed: { icon: 'check-all', tone: 'neutral' },
  created: { icon: 'ticket-confirmation-outline', tone: 'warning' },
  handed_back: { icon: 'undo-variant', tone: 'warning' },
  in_progress: { icon: 'wrench-outline', tone: 'brand' },
  isolation_run_held: { icon: 'shield-alert-outline', tone: 'warning' },
  note_added: { icon: 'note-text-outline', tone: 'brand' },
  on_the_way: { icon: 'moped-outline', tone: 'accent' },
  photo_added: { icon: 'camera-outline', tone: 'brand' },
  photo_removed: { icon: 'image-off-outline', tone: 'neutral' },
  reopened: { icon: 'restore', tone: 'warning' },
  resolved: { icon: 'check-circle-outline', tone: 'success' },
  router_offline: { icon: 'router-wireless-off', tone: 'danger' },
  router_online: { icon: 'router-wireless', tone: 'success' },
  unassigned: { icon: 'account-question-outline', tone: 'warning' },
  unassignedFromYou: { icon: 'account-minus-outline', tone: 'neutral' },
  updated: { icon: 'pencil-outline', tone: 'brand' },
};

interface NotificationCardProps {
  notification: NotificationResponse;
  now: number;
  onPress: () => void;
}

export function NotificationCard({ notification, now, onPress }: NotificationCardProps) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { title, body } = describeNotification(notification, role);
  const isUnread = notification.readAt === null;
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconSquare {...TOPIC_APPEARANCES[getTopic(notification, role)]} />
        <Column grow style={styles.texts}>
          <Text variant={isUnread ? 'strong' : 'body'}>{title}</Text>
          <Text variant="caption" numberOfLines={3}>
            {body}
          </Text>
          <Row justify="space-between" style={styles.status}>
            <Text variant="small" color="secondaryText">
              {formatRelativeTime(notification.createdAt, now)}
            </Text>
            {isUnread && <Badge tone="brand" label={t('notifications.unread')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
  // As tall as the badge, so that marking a notification as read does not move the list.
  status: { minHeight: spacing.xxl },
});
