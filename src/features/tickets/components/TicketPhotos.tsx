import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { TicketDetail } from '@/services/api';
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

import { useTicketPhotos } from '../hooks/useTicketPhotos';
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
  const closeViewer = () => setViewedIndex(undefined);
  const { photos, confirmRemoval } = useTicketPhotos(ticket, timeline);
  const uris = photos.map(photo => photo.uri);
  const isEditable = !isFinal(ticket.status);
  if (!isEditable && uris.length === 0) return null;

  return (
    <Card>
      <SectionHeader
        title={t('tickets.photos.title')}
        caption={t('tickets.photos.count', { count: uris.length, maxCount: MAX_PHOTO_COUNT })}
      />
      <Row wrap>
        {photos.map(({ id, uri, isPending }, index) => (
          <Photo
            key={id}
            uri={uri}
            size={PHOTO_SIZE}
            label={t('tickets.photos.label', { number: index + 1 })}
            isPending={isPending}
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
          onClose={closeViewer}
          isDeletable={index => photos[index]?.isRemovable ?? false}
          onDelete={index => confirmRemoval(index, closeViewer)}
        />
      )}
    </Card>
  );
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
