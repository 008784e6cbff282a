import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type TicketDetail, useRemoveTicketPhotoMutation } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { useToast } from '@/shared/overlay/ToastProvider';
import { Photo } from '@/shared/photos/Photo';
import { PhotoViewer } from '@/shared/photos/PhotoViewer';
import { usePhotoPicker } from '@/shared/photos/usePhotoPicker';
import { isFinal } from '@/shared/tickets/ticketStatuses';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Layout';
import { SectionHeader } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createStyleHook, radius, spacing, useTheme } from '@/theme';

import { useTicketQueue } from '../hooks/useTicketQueue';
import { MAX_PHOTO_COUNT } from '../ticketRules';
import type { TimelineEntry } from '../timeline';

const PHOTO_SIZE = 72;

interface TicketPhotosProps {
  ticket: TicketDetail;
  timeline: TimelineEntry[];
}

export function TicketPhotos({ ticket, timeline }: TicketPhotosProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const confirmRemoval = usePhotoRemoval(ticket, () => setViewedIndex(undefined));
  const pendingUris = timeline.flatMap(entry => (entry.isPending && entry.photoUrl) || []);
  const uris = [...ticket.photos.map(photo => photo.url), ...pendingUris];
  const isEditable = !isFinal(ticket.status);
  if (!isEditable && uris.length === 0) return null;

  return (
    <Card>
      <SectionHeader
        title={t('tickets.photos.title')}
        caption={t('tickets.photos.count', { count: uris.length, maxCount: MAX_PHOTO_COUNT })}
      />
      <Row wrap>
        {uris.map((uri, index) => (
          <Photo
            key={uri}
            uri={uri}
            size={PHOTO_SIZE}
            label={t('tickets.photos.label', { number: index + 1 })}
            isPending={index >= ticket.photos.length}
            onPress={() => setViewedIndex(index)}
          />
        ))}
        {isEditable && uris.length < MAX_PHOTO_COUNT && <AddPhotoButton ticket={ticket} />}
        {uris.length === 0 && (
          <Text variant="caption" style={styles.hint}>
            {t('tickets.photos.hint')}
          </Text>
        )}
      </Row>
      {viewedIndex !== undefined && (
        <PhotoViewer
          uris={uris}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(undefined)}
          onDelete={isEditable ? confirmRemoval : undefined}
        />
      )}
    </Card>
  );
}

/** Returns a function that removes the photo at an index after a confirmation, or says why not. */
function usePhotoRemoval(ticket: TicketDetail, onRemoved: () => void) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const confirm = useConfirm();
  const toast = useToast();
  const [removePhoto] = useRemoveTicketPhotoMutation();
  return (index: number) => {
    const photo = ticket.photos[index];
    if (!photo) return toast.showError(t('tickets.photos.notSentYet'));
    if (user.role !== 'admin' && photo.addedBy !== user.id) {
      return toast.showError(t('tickets.photos.notOwn'));
    }
    confirm({
      icon: 'image-remove-outline',
      tone: 'danger',
      title: t('tickets.photos.removeTitle'),
      message: t('tickets.photos.removeMessage'),
      confirmLabel: t('tickets.photos.remove'),
      async onConfirm() {
        await removePhoto({ ticketId: ticket.id, photoId: photo.id }).unwrap();
        onRemoved();
      },
    });
  };
}

function AddPhotoButton({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const picker = usePhotoPicker(useTicketQueue(ticket).addPhoto);
  return (
    <>
      <Touchable
        aria-label={t('sync.photos.add')}
        disabled={picker.isPicking}
        onPress={picker.open}
        style={styles.addButton}
      >
        {picker.isPicking ? (
          <ActivityIndicator aria-hidden color={colors.link} />
        ) : (
          <Icon name="camera-plus-outline" size={26} color="link" />
        )}
      </Touchable>
      {picker.sheet}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  addButton: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.link,
    borderRadius: radius.input,
  },
  hint: { flex: 1, marginLeft: spacing.xs },
}));
