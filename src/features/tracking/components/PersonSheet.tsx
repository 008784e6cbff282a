import { useTranslation } from 'react-i18next';

import { MapPreview } from '@/shared/location/MapPreview';
import { useOpenInMapApp } from '@/shared/location/useOpenInMapApp';
import { Sheet } from '@/shared/overlay/Sheet';

import { PersonDetails } from './PersonDetails';
import type { PersonProps } from './PersonSummary';

export function PersonSheet({ person, serverNow, onClose }: PersonProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const openInMapApp = useOpenInMapApp();
  const { position } = person;
  return (
    <Sheet title={t('tracking.map.lastPosition')} onClose={onClose}>
      {position && <MapPreview coordinates={position} onPress={() => openInMapApp(position)} />}
      <PersonDetails person={person} serverNow={serverNow} onNavigate={onClose} />
    </Sheet>
  );
}
