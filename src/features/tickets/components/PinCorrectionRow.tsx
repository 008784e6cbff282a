import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketSubscriber } from '@/services/api';
import type { Coordinates } from '@/services/device/location';
import { useAppDispatch } from '@/services/store/hooks';
import { enqueueAction, usePendingActions } from '@/services/sync';
import { getCoordinates } from '@/shared/location/coordinates';
import { PinEditorSheet } from '@/shared/location/PinEditorSheet';
import { useToast } from '@/shared/overlay/ToastProvider';
import { PendingBadge } from '@/shared/sync/PendingBadge';
import { ListRow } from '@/shared/ui/ListRow';

export function PinCorrectionRow({ subscriber }: { subscriber: TicketSubscriber }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pin = getCoordinates(subscriber);
  const isPending = usePendingActions().some(
    action => action.kind === 'subscriberPin' && action.payload.subscriberId === subscriber.id,
  );

  async function savePin({ lat, lng }: Coordinates) {
    const payload = { subscriberId: subscriber.id, subscriberName: subscriber.name, lat, lng };
    await dispatch(enqueueAction({ kind: 'subscriberPin', payload }));
    toast.showSuccess(t('tickets.site.pinSaved'));
  }

  return (
    <>
      <ListRow
        icon="map-marker-radius-outline"
        title={t(pin ? 'tickets.site.correctPin' : 'tickets.site.setPin')}
        subtitle={t('tickets.site.pinHint')}
        badge={isPending && <PendingBadge />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PinEditorSheet value={pin} onSave={savePin} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
