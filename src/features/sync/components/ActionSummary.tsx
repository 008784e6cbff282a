import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type QueuedAction, useActionPhotoUri } from '@/services/sync';
import { type ActionKind, getActionDefinition } from '@/services/sync/actions';
import { formatTimeOrDateTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { Photo } from '@/shared/photos/Photo';
import type { IconName } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import type { Tone } from '@/theme';

const KIND_ICONS: Partial<Record<ActionKind, IconName>> = {
  checkIn: 'login',
  checkOut: 'logout',
  payment: 'cash',
  reminder: 'message-text-outline',
  subscriberPin: 'map-marker-outline',
  ticketNote: 'note-text-outline',
  ticketPhoto: 'camera-outline',
  ticketStatus: 'clipboard-check-outline',
  unappliedPayment: 'cash-clock',
  visit: 'home-account',
};

interface ActionSummaryProps {
  action: QueuedAction;
  tone: Tone;
}

/** What the user recorded. The text is complete and selectable, so that it can be used again. */
export function ActionSummary({ action, tone }: ActionSummaryProps) {
  const { t } = useTranslation();
  const photoUri = useActionPhotoUri()(action);
  const { title, subject, content } = getActionDefinition(action.kind).describe(action.payload);
  return (
    <>
      <Summary
        icon={KIND_ICONS[action.kind] ?? 'cloud-upload-outline'}
        tone={tone}
        title={title}
        subtitle={joinDetails(formatTimeOrDateTime(action.createdAt), subject)}
      />
      {content || photoUri ? (
        <Row gap="md">
          {photoUri && <Photo key={action.id} uri={photoUri} label={t('sync.photos.single')} />}
          <Text selectable style={styles.content}>
            {content}
          </Text>
        </Row>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
