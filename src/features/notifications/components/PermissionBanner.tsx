import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import { selectIsNotificationPermissionDenied } from '@/services/notifications/notificationSlice';
import { requestNotificationPermission } from '@/services/notifications/notificationThunks';
import { useAppDispatch, useAppSelector } from '@/services/store/hooks';
import { useAction } from '@/shared/hooks/useAction';
import { Banner } from '@/shared/ui/Banner';

/** Renders nothing while the phone allows notifications. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { links, lifecycle } = useDevice();
  const isDenied = useAppSelector(selectIsNotificationPermissionDenied);
  const [isInSettings, setIsInSettings] = useState(false);
  const openSettings = useAction(async () => {
    await links.openAppSettings();
    setIsInSettings(true);
  });
  useEffect(() => {
    if (!isInSettings) return;
    return lifecycle.onForegroundChange(isForeground => {
      if (!isForeground) return;
      setIsInSettings(false);
      void dispatch(requestNotificationPermission());
    });
  }, [dispatch, isInSettings, lifecycle]);

  if (!isDenied) return null;
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('notifications.permissionDenied')}
      action={{ label: t('common.openSettings'), onPress: openSettings.run }}
    />
  );
}
