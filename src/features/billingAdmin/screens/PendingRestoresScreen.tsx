import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import { formatRelativeTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Avatar } from '@/shared/ui/IconSquare';
import { Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

import { describeFailureCode } from '../isolationTexts';

export function PendingRestoresScreen({ navigation }: StackScreenProps<'PendingRestores'>) {
  const { t } = useTranslation();
  const query = usePagedQuery('listPendingRestores', {});
  const items = query.items?.map(restore => ({ ...restore, id: restore.subscriberId }));
  return (
    <Screen title={t('billingAdmin.isolation.counts.pendingRestoreCount')}>
      <PagedList
        query={{ ...query, items }}
        header={
          items?.length ? (
            <Text variant="caption">{t('billingAdmin.isolation.restoresHint')}</Text>
          ) : null
        }
        renderItem={({ subscriberId, subscriberName, lastErrorCode, ...restore }) => (
          <Card onPress={() => navigation.navigate('SubscriberDetail', { subscriberId })}>
            <Summary
              leading={<Avatar name={subscriberName} />}
              title={subscriberName}
              subtitle={joinDetails(restore.subscriberNumber, restore.routerName)}
            />
            <Row wrap>
              <Badge
                tone="warning"
                label={t('billingAdmin.isolation.requested', {
                  time: formatRelativeTime(restore.requestedAt),
                })}
              />
              {lastErrorCode && <Badge tone="danger" label={describeFailureCode(lastErrorCode)} />}
            </Row>
          </Card>
        )}
        empty={
          <EmptyState
            icon="lan-check"
            tone="success"
            title={t('billingAdmin.isolation.emptyTitles.pendingRestoreCount')}
            message={t('billingAdmin.isolation.emptyMessages.pendingRestoreCount')}
          />
        }
      />
    </Screen>
  );
}
