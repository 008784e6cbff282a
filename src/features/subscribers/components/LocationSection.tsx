import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type SubscriberResponse, useUpdateSubscriberMutation } from '@/services/api';
import type { Coordinates } from '@/services/device/location';
import { buildNavigationUrl } from '@/shared/contact/links';
import { useOpenLink } from '@/shared/contact/useOpenLink';
import { getCoordinates } from '@/shared/location/coordinates';
import { MapPreview } from '@/shared/location/MapPreview';
import { PinEditorSheet } from '@/shared/location/PinEditorSheet';
import { useToast } from '@/shared/overlay/ToastProvider';
import { Card } from '@/shared/ui/Card';
import { Summary } from '@/shared/ui/ListRow';
import { Section } from '@/shared/ui/Section';
import { spacing } from '@/theme';

interface LocationSectionProps {
  subscriber: SubscriberResponse;
  canEdit: boolean;
}

export function LocationSection({ subscriber, canEdit }: LocationSectionProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const openLink = useOpenLink();
  const [updateSubscriber] = useUpdateSubscriberMutation();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const pin = getCoordinates(subscriber);
  const navigationUrl = buildNavigationUrl(subscriber);
  const editAction = {
    label: t(pin ? 'subscribers.pin.move' : 'subscribers.pin.add'),
    onPress: () => setIsEditorOpen(true),
  };

  async function savePin(subscriberUpdate: Coordinates) {
    await updateSubscriber({ subscriberId: subscriber.id, subscriberUpdate }).unwrap();
    toast.showSuccess(t('subscribers.pin.saved'));
  }

  return (
    <Section title={t('subscribers.sections.location')} action={canEdit ? editAction : undefined}>
      {pin && navigationUrl ? (
        <Card style={{ padding: spacing.xs }}>
          <MapPreview coordinates={pin} onPress={() => openLink(navigationUrl)} />
        </Card>
      ) : (
        <Card>
          <Summary
            icon="map-marker-off-outline"
            tone="neutral"
            title={t('subscribers.pin.missing')}
            subtitle={t('subscribers.pin.missingHint')}
          />
        </Card>
      )}
      {isEditorOpen && (
        <PinEditorSheet value={pin} onSave={savePin} onClose={() => setIsEditorOpen(false)} />
      )}
    </Section>
  );
}
