import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import { useToast } from '@/shared/overlay/ToastProvider';

/** Returns a function that opens a URL in another app, and resolves to whether one took it. */
export function useOpenLink(): (url: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { links } = useDevice();
  const toast = useToast();
  return async url => {
    try {
      await links.openUrl(url);
      return true;
    } catch {
      toast.showError(t('common.contact.noApp'));
      return false;
    }
  };
}
