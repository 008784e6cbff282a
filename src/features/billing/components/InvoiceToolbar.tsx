import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/services/session/useCurrentUser';
import { DateInput } from '@/shared/form/DateInput';
import { PickerInput } from '@/shared/form/fields';
import { SwitchRow } from '@/shared/form/SwitchRow';
import { FilterSheet } from '@/shared/overlay/FilterSheet';
import { CollectorPicker } from '@/shared/pickers/StaffPicker';
import { Chips } from '@/shared/ui/Chips';
import { IconButton } from '@/shared/ui/IconButton';
import { SearchBar } from '@/shared/ui/SearchBar';

import {
  INVOICE_VIEWS,
  type InvoiceFilters,
  type InvoiceView,
  NO_REFINEMENTS,
} from '../hooks/useInvoiceFilters';

interface FilterProps {
  state: InvoiceFilters;
}

export function InvoiceToolbar({ state }: FilterProps) {
  const { t } = useTranslation();

  function getViewLabel(view: InvoiceView): string {
    if (view === 'all') return t('common.all');
    if (view === 'outstanding' || view === 'overdue') return t(`billing.list.views.${view}`);
    return t(`billing.statuses.${view}`);
  }

  return (
    <>
      {!state.filters.subscriberId && (
        <SearchBar placeholder={t('billing.list.search')} {...state.searchInput} />
      )}
      <Chips
        accessibilityLabel={t('billing.list.status')}
        options={INVOICE_VIEWS.map(value => ({ value, label: getViewLabel(value) }))}
        value={state.view}
        onChange={state.setView}
      />
    </>
  );
}

function InvoiceFilterSheet({ state, onClose }: FilterProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const { refinements, setRefinements } = state;
  return (
    <FilterSheet
      submitLabel={t('common.done')}
      onSubmit={onClose}
      onReset={() => setRefinements(NO_REFINEMENTS)}
      onClose={onClose}
    >
      <DateInput
        mode="month"
        isClearable
        label={t('billing.list.month')}
        placeholder={t('billing.list.anyMonth')}
        value={refinements.month}
        onChange={month => setRefinements({ ...refinements, month })}
      />
      {isAdmin && (
        <>
          <PickerInput
            isClearable
            label={t('billing.collector')}
            placeholder={t('billing.list.anyCollector')}
            Picker={CollectorPicker}
            value={refinements.collector}
            onChange={collector => setRefinements({ ...refinements, collector, unassigned: false })}
          />
          <SwitchRow
            label={t('billing.list.unassigned')}
            value={refinements.unassigned}
            onChange={unassigned => setRefinements({ ...refinements, collector: null, unassigned })}
          />
        </>
      )}
    </FilterSheet>
  );
}

export function InvoiceFilterButton({ state }: FilterProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="filled"
        icon="tune-variant"
        label={t('common.filters')}
        badgeCount={state.refinementCount}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InvoiceFilterSheet state={state} onClose={() => setIsOpen(false)} />}
    </>
  );
}
