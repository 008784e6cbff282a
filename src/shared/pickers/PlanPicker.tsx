import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import type { PickerProps } from '@/shared/form/fields';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { useSearch } from '@/shared/hooks/useSearch';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { SelectSheet } from '@/shared/overlay/SelectSheet';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';

/** Offers the active plans; a filter sets `includeRetired`. */
export function PlanPicker({
  includeRetired,
  ...props
}: PickerProps & { includeRetired?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { search, inputProps } = useSearch();
  const plans = usePagedQuery('listPlans', { search, active: includeRetired ? null : true });

  function addPlan() {
    props.onClose();
    navigation.navigate('PlanForm');
  }

  return (
    <SelectSheet
      {...props}
      query={plans}
      searchInput={inputProps}
      describeItem={plan => ({
        icon: 'speedometer',
        title: plan.name,
        subtitle: joinDetails(
          plan.speedMbps > 0 && t('plans.speedValue', { speed: plan.speedMbps }),
          formatRupiah(plan.monthlyPrice),
        ),
      })}
      empty={
        <EmptyState
          icon="speedometer"
          title={t('plans.emptyTitle')}
          message={t('plans.emptyMessage')}
        >
          <Button icon="plus" label={t('plans.add')} onPress={addPlan} />
        </EmptyState>
      }
    />
  );
}
