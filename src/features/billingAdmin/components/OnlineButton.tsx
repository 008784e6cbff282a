import { useTranslation } from 'react-i18next';

import { selectIsOnline } from '@/services/store/deviceStatusSlice';
import { useAppSelector } from '@/services/store/hooks';
import { Button, type ButtonProps } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';

/** A footer's button for an action that cannot be queued. Offline, it is disabled and says why. */
export function OnlineButton({ disabled, ...props }: ButtonProps) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <>
      {!isOnline && (
        <Text variant="caption" align="center">
          {t('billingAdmin.needsConnection')}
        </Text>
      )}
      <Button {...props} disabled={disabled || !isOnline} />
    </>
  );
}
