import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type {
  SubscriberChange,
  SubscriberEventKind,
  SubscriberEventResponse,
} from '@/services/api';
import { formatDateTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { describeChange } from '@/shared/subscribers/describeChange';
import type { IconName } from '@/shared/ui/Icon';
import { IconSquare } from '@/shared/ui/IconSquare';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import type { Tone } from '@/theme';

const EVENT_APPEARANCE: Record<SubscriberEventKind, { icon: IconName; tone: Tone }> = {
  created: { icon: 'account-plus-outline', tone: 'success' },
  imported: { icon: 'file-upload-outline', tone: 'info' },
  updated: { icon: 'pencil-outline', tone: 'brand' },
  pin_corrected: { icon: 'map-marker-check-outline', tone: 'accent' },
  deleted: { icon: 'trash-can-outline', tone: 'neutral' },
  terminated: { icon: 'account-cancel-outline', tone: 'neutral' },
  reactivated: { icon: 'account-reactivate-outline', tone: 'success' },
  isolated: { icon: 'lan-disconnect', tone: 'danger' },
  restored: { icon: 'lan-connect', tone: 'success' },
  secret_created: { icon: 'key-outline', tone: 'info' },
  profile_changed: { icon: 'speedometer', tone: 'info' },
  router_corrected: { icon: 'router-network', tone: 'warning' },
};

/** The title of a status event already says the new status, and that a former reason has ended. */
function isImpliedByTitle(change: SubscriberChange, kind: SubscriberEventKind): boolean {
  if (change.field === 'status') return kind !== 'imported';
  return change.field === 'isolationReason' && change.newValue === null;
}

export function EventSummary({ event }: { event: SubscriberEventResponse }) {
  const { t } = useTranslation();
  const changes = event.changes.filter(change => !isImpliedByTitle(change, event.kind));
  return (
    <Row gap="md" align="flex-start">
      <IconSquare {...EVENT_APPEARANCE[event.kind]} />
      <Column grow style={styles.texts}>
        <Text variant="strong">{t(`subscribers.activity.kinds.${event.kind}`)}</Text>
        <Text variant="caption">
          {joinDetails(
            event.actorName ?? t('subscribers.activity.automatic'),
            formatDateTime(event.capturedAt ?? event.createdAt),
          )}
        </Text>
        {changes.map(change => (
          <Text key={change.field} variant="caption" color="text">
            {describeChange(change)}
          </Text>
        ))}
        {event.reason !== '' && (
          <Text variant="caption" color="text">
            “{event.reason}”
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { gap: 2 } });
