import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/shared/navigation/types';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';

import { PlanCard } from '../components/PlanCard';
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
          <PlanCard
            plan={plan}
            subscriberCount={countByPlanId?.[plan.id]}
            onPress={() => navigation.navigate('PlanForm', { planId: plan.id })}
          />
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
