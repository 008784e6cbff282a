import { useTranslation } from 'react-i18next';

import type { IssuedCredentials, UserResponse } from '@/services/api';
import { useDevice } from '@/services/device/DeviceContext';
import { useAppSelector } from '@/services/store/hooks';
import { selectServerUrl } from '@/services/store/preferencesSlice';
import { useAction } from '@/shared/hooks/useAction';
import { Sheet } from '@/shared/overlay/Sheet';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { DetailRow, ListGroup } from '@/shared/ui/ListRow';

import { formatServerAddress } from '../serverAddress';

export type AccountCredentials = IssuedCredentials & Pick<UserResponse, 'displayName'>;

interface CredentialsSheetProps {
  credentials: AccountCredentials;
  onClose: () => void;
}

/** Shows a password for the only time. It is never put in navigation state or on disk. */
export function CredentialsSheet({ credentials, onClose }: CredentialsSheetProps) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const address = formatServerAddress(useAppSelector(selectServerUrl));
  const { displayName: name, username, password } = credentials;
  const share = useAction(() =>
    sharing.shareText(t('account.credentials.shareText', { name, address, username, password })),
  );

  return (
    <Sheet
      hasInput
      title={t('account.credentials.title', { name })}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="share-variant-outline"
            label={t('account.credentials.share')}
            onPress={share.run}
          />
          <Button variant="neutral" label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <ListGroup>
        <DetailRow label={t('account.server.title')} value={address} />
        <DetailRow label={t('account.username')} value={username} />
        <DetailRow label={t('account.password')} value={password} />
      </ListGroup>
      <Banner tone="warning" icon="eye-off-outline" message={t('account.credentials.shownOnce')} />
    </Sheet>
  );
}
