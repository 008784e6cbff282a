import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Coordinates, Position } from '@/services/device/location';
import { FieldFrame } from '@/shared/form/FieldFrame';
import { roundCoordinates } from '@/shared/location/coordinates';
import { MapPreview } from '@/shared/location/MapPreview';
import { PinEditorSheet } from '@/shared/location/PinEditorSheet';
import { PositionFailureBanner } from '@/shared/location/PositionFailureBanner';
import { usePositionRequest } from '@/shared/location/usePositionRequest';
import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Layout';

import type { SubscriberFormControl } from '../hooks/useSubscriberForm';

export function PinField({ control }: { control: SubscriberFormControl }) {
  const { t } = useTranslation();
  const { value: pin, onChange } = useController({ control, name: 'pin' }).field;
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const openEditor = () => setIsEditorOpen(true);
  const [gpsFix, setGpsFix] = useState<Position>();
  const { requestPosition, isLocating, failure } = usePositionRequest(position => {
    setGpsFix(position);
    onChange(roundCoordinates(position));
  });
  // An approximate location can be kilometres off, which the small map would not show.
  const accuracyHint =
    gpsFix && t('subscribers.pin.accuracy', { count: Math.ceil(gpsFix.accuracyM) });

  function setPin(coordinates: Coordinates | null) {
    setGpsFix(undefined);
    onChange(coordinates);
  }

  return (
    <FieldFrame label={t('subscribers.fields.pin')} hint={accuracyHint}>
      {pin && <MapPreview coordinates={pin} onPress={openEditor} />}
      {!pin && failure && <PositionFailureBanner failure={failure} />}
      <Row wrap>
        {!pin && (
          <Button
            grow
            variant="secondary"
            icon="crosshairs-gps"
            label={t('subscribers.pin.useCurrentLocation')}
            isLoading={isLocating}
            onPress={requestPosition}
          />
        )}
        <Button
          grow
          variant="secondary"
          icon="map-marker-outline"
          label={t(pin ? 'subscribers.pin.move' : 'subscribers.pin.choose')}
          disabled={isLocating}
          onPress={openEditor}
        />
        {pin && (
          <Button
            grow
            compact
            variant="secondary"
            icon="map-marker-off-outline"
            label={t('subscribers.pin.remove')}
            onPress={() => setPin(null)}
          />
        )}
      </Row>
      {isEditorOpen && (
        <PinEditorSheet value={pin} onSave={setPin} onClose={() => setIsEditorOpen(false)} />
      )}
    </FieldFrame>
  );
}
