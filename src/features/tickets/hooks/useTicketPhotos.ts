import { useTranslation } from 'react-i18next';

import { type TicketDetail, useRemoveTicketPhotoMutation } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { useAppDispatch } from '@/services/store/hooks';
import { discardAction } from '@/services/sync';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { isFinal } from '@/shared/tickets/ticketStatuses';

import type { TimelineEntry } from '../timeline';

interface TicketPhoto {
  /** The ID on the server or, while pending, of the queued action. */
  id: string;
  uri: string;
  isPending: boolean;
  isRemovable: boolean;
}

/** The ticket's photos followed by the user's pending ones, and their removal. */
export function useTicketPhotos(ticket: TicketDetail, timeline: TimelineEntry[]) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [removePhoto] = useRemoveTicketPhotoMutation();

  const sentPhotos = ticket.photos.map<TicketPhoto>(({ id, url, addedBy }) => ({
    id,
    uri: url,
    isPending: false,
    isRemovable: !isFinal(ticket.status) && (user.role === 'admin' || addedBy === user.id),
  }));
  const pendingPhotos = timeline.flatMap<TicketPhoto>(({ id, photoUrl, isPending }) =>
    isPending && photoUrl ? { id, uri: photoUrl, isPending, isRemovable: true } : [],
  );
  const photos = [...sentPhotos, ...pendingPhotos];

  function confirmRemoval(index: number, onRemoved: () => void) {
    const photo = photos[index];
    if (!photo) return;
    const { id, isPending } = photo;
    confirm({
      icon: 'image-remove-outline',
      tone: 'danger',
      title: t('tickets.photos.removeTitle'),
      message: t(isPending ? 'tickets.photos.discardMessage' : 'tickets.photos.removeMessage'),
      confirmLabel: t('tickets.photos.remove'),
      async onConfirm() {
        if (isPending) await dispatch(discardAction(id));
        else await removePhoto({ ticketId: ticket.id, photoId: id }).unwrap();
        onRemoved();
      },
    });
  }

  return { photos, confirmRemoval };
}
