import { useTranslation } from 'react-i18next';

import type { ConnectionResponse, SubscriberResponse } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Column, Divider, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';

import { useSecretCorrection } from './useSecretCorrection';

interface SecretStatusProps {
  subscriber: SubscriberResponse;
  connection: ConnectionResponse;
}

/** The PPP secret's profile and any mismatch, with their actions for an administrator. */
export function SecretStatus({ subscriber, connection: { secret, online } }: SecretStatusProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const confirmCorrection = useSecretCorrection();
  const params = { subscriberId: subscriber.id };

  if (!secret) {
    if (subscriber.status === 'terminated') return null;
    return (
      <>
        <Banner
          tone={online ? 'info' : 'warning'}
          icon="key-outline"
          message={t(online ? 'routers.connection.radiusUser' : 'routers.connection.noSecret')}
        />
        {isAdmin && !online && (
          <Button
            variant="secondary"
            icon="plus"
            label={t('routers.secret.create')}
            onPress={() => navigation.navigate('PppSecretForm', params)}
          />
        )}
      </>
    );
  }

  const direction = subscriber.status === 'active' ? 'unblock' : 'block';
  const isMismatch = secret.isBlocked === (subscriber.status === 'active');
  const correction = {
    label: t(`routers.correction.${direction}.action`),
    onPress: () => confirmCorrection(subscriber),
  };
  return (
    <>
      {isMismatch && (
        <Banner
          tone="warning"
          message={t(`routers.correction.${direction}.problem`)}
          action={isAdmin ? correction : undefined}
        />
      )}
      <Divider />
      <Row>
        <Column grow>
          <Text variant="caption">{t('routers.profile.label')}</Text>
          <Text variant="strong">{secret.profile}</Text>
          {secret.profileAfterRestore ? (
            <Text variant="caption">
              {t('routers.profile.afterRestore', { profile: secret.profileAfterRestore })}
            </Text>
          ) : null}
        </Column>
        {isAdmin && (
          <Button
            variant="link"
            label={t('routers.change')}
            accessibilityLabel={t('routers.profile.change')}
            onPress={() => navigation.navigate('PppProfileForm', params)}
          />
        )}
      </Row>
    </>
  );
}
