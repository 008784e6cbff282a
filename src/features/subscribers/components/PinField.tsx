import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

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
  const { requestPosition, isLocating, failure } = usePositionRequest(position =>
    onChange(roundCoordinates(position)),
  );
  const openEditor = () => setIsEditorOpen(true);

  return (
    <FieldFrame label={t('subscribers.fields.pin')}>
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
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {isEditorOpen && (
        <PinEditorSheet value={pin} onSave={onChange} onClose={() => setIsEditorOpen(false)} />
      )}
    </FieldFrame>
  );
}
