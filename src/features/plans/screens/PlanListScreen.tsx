import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/shared/navigation/types';
import { PlanSummary } from '@/shared/plans/PlanSummary';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';

import { usePlanList } from '../hooks/usePlanList';

export function PlanListScreen({ navigation }: StackScreenProps<'PlanList'>) {
  const { t } = useTranslation();
  const { plans, countByPlanId } = usePlanList();
  const addButton = {
    icon: 'plus',
    label: t('common.add'),
    onPress: () => navigation.navigate('PlanForm'),
  } as const;

  return (
    <Screen
      title={t('plans.title')}
      actions={plans.items?.length !== 0 && <Button variant="pill" {...addButton} />}
    >
      <PagedList
        query={plans}
        renderItem={plan => (
          <Card onPress={() => navigation.navigate('PlanForm', { planId: plan.id })}>
            <PlanSummary
              plan={plan}
              subscriberCount={countByPlanId?.[plan.id]}
              isRetired={!plan.active}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="speedometer"
            title={t('plans.emptyTitle')}
            message={t('plans.emptyMessage')}
          >
            <Button {...addButton} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
