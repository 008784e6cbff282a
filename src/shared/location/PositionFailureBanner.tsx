import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import { useAction } from '@/shared/hooks/useAction';
import { Banner } from '@/shared/ui/Banner';

import type { PositionFailure } from './usePositionRequest';

export function PositionFailureBanner({ failure }: { failure: PositionFailure }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const openSettings = useAction(() =>
    failure === 'denied' ? links.openAppSettings() : links.openLocationSettings(),
  );
  const action = { label: t('common.openSettings'), onPress: openSettings.run };
  return (
    <Banner
      tone="warning"
      icon="crosshairs-off"
      message={t(`subscribers.pin.failures.${failure}`)}
      action={failure === 'noFix' ? undefined : action}
    />
  );
}
