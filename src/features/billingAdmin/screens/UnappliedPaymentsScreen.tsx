import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { Text } from '@/shared/ui/Text';

import { UnappliedPaymentSummary } from '../components/UnappliedPaymentSummary';

const STATUSES = ['open', 'settled'] as const;

type Status = (typeof STATUSES)[number];

export function UnappliedPaymentsScreen({
  navigation,
  route,
}: StackScreenProps<'UnappliedPayments'>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Status>('open');
  const query = usePagedQuery('listUnappliedPayments', { status, ...route.params });
  return (
    <Screen
      title={t('billingAdmin.unapplied.title')}
      toolbar={
        <SegmentedControl
          options={STATUSES.map(value => ({
            value,
            label: t(`billingAdmin.unapplied.statuses.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <PagedList
        query={query}
        scrollResetKey={status}
        header={
          status === 'open' && query.items?.length ? (
            <Text variant="caption">{t('billingAdmin.unapplied.listHint')}</Text>
          ) : null
        }
        renderItem={payment => (
          <Card
            onPress={() =>
              navigation.navigate('UnappliedPaymentDetail', {
                unappliedPaymentId: payment.id,
              })
            }
          >
            <UnappliedPaymentSummary payment={payment} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="cash-check"
            tone={status === 'open' ? 'success' : 'brand'}
            title={t(`billingAdmin.unapplied.emptyTitles.${status}`)}
            message={t(`billingAdmin.unapplied.emptyMessages.${status}`)}
          />
        }
      />
    </Screen>
  );
}
