import { useTranslation } from 'react-i18next';

import { PickerInput, type PickerProps } from '@/shared/form/fields';
import { SwitchRow } from '@/shared/form/SwitchRow';
import { FilterSheet } from '@/shared/overlay/FilterSheet';
import { PlanPicker } from '@/shared/pickers/PlanPicker';
import { RouterPicker } from '@/shared/pickers/RouterPicker';
import { CollectorPicker } from '@/shared/pickers/StaffPicker';
import { AreaPicker } from '@/shared/subscribers/AreaPicker';

import { SELECTION_FILTER_NAMES, type SubscriberListState } from '../hooks/useSubscriberList';

function AnyPlanPicker(props: PickerProps) {
  return <PlanPicker includeRetired {...props} />;
}

const FILTER_INPUTS = {
  planId: { field: 'plan', Picker: AnyPlanPicker },
  routerId: { field: 'router', Picker: RouterPicker },
  area: { field: 'area', Picker: AreaPicker },
  collectorId: { field: 'collector', Picker: CollectorPicker },
} as const;

interface SubscriberFilterSheetProps {
  list: SubscriberListState;
  onClose: () => void;
}

/** Each change applies at once, so that the button can say how many subscribers match. */
export function SubscriberFilterSheet({ list, onClose }: SubscriberFilterSheetProps) {
  const { t } = useTranslation();
  const { filters, fixedFilters, matchCount, setFilters } = list;
  const showLabel =
    matchCount === undefined
      ? t('common.done')
      : t('subscribers.filters.show', { count: matchCount });

  return (
    <FilterSheet
      submitLabel={showLabel}
      onSubmit={onClose}
      onReset={list.filterCount > 0 ? () => setFilters({}) : undefined}
      onClose={onClose}
    >
      {SELECTION_FILTER_NAMES.filter(name => !fixedFilters[name]).map(name => (
        <PickerInput
          key={name}
          isClearable
          Picker={FILTER_INPUTS[name].Picker}
          label={t(`subscribers.fields.${FILTER_INPUTS[name].field}`)}
          placeholder={t('common.all')}
          value={filters[name] ?? null}
          onChange={selection => setFilters({ ...filters, [name]: selection })}
        />
      ))}
      {!fixedFilters.incomplete && (
        <SwitchRow
          label={t('subscribers.filters.incomplete')}
          hint={t('subscribers.filters.incompleteHint')}
          value={filters.incomplete ?? false}
          onChange={incomplete => setFilters({ ...filters, incomplete })}
        />
      )}
    </FilterSheet>
  );
}
