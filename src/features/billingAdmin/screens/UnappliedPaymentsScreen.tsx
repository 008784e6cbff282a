import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { Text } from '@/shared/ui/Text';

import { UnappliedPaymentSummary } from '../components/UnappliedPaymentSummary';

const STATUSES = ['open', 'settled'] as const;

type Status = (typeof STATUSES)[number];

export function UnappliedPaymentsScreen(props: StackScreenProps<'UnappliedPayments'>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Status>('open');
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
      {/* The key drops the other status's rows while these load. */}
      <UnappliedPaymentList key={status} status={status} {...props.route.params} />
    </Screen>
  );
}

function UnappliedPaymentList({ status, collectedBy }: { status: Status; collectedBy?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePagedQuery('listUnappliedPayments', { status, collectedBy });
  return (
    <PagedList
      query={query}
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
  );
}
