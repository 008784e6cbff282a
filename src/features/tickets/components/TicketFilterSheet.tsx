import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/shared/form/FieldFrame';
import { PickerInput, type PickerProps } from '@/shared/form/fields';
import { SwitchRow } from '@/shared/form/SwitchRow';
import { FilterSheet } from '@/shared/overlay/FilterSheet';
import { StaffPicker } from '@/shared/pickers/StaffPicker';
import { Chips } from '@/shared/ui/Chips';

import type { SheetFilters } from '../hooks/useTicketFilters';
import { getPriorityOptions, getTypeOptions } from '../options';

interface TicketFilterSheetProps {
  filters: SheetFilters;
  onApply: (filters: SheetFilters) => void;
  onClose: () => void;
}

export function TicketFilterSheet({ filters, onApply, onClose }: TicketFilterSheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(filters);
  const allOption = { value: undefined, label: t('common.all') };

  function applyFilters(newFilters: SheetFilters) {
    onApply(newFilters);
    onClose();
  }

  return (
    <FilterSheet
      submitLabel={t('common.apply')}
      onSubmit={() => applyFilters(draft)}
      onReset={() => applyFilters({})}
      onClose={onClose}
    >
      <FieldFrame label={t('tickets.fields.type')}>
        <Chips
          wrap
          accessibilityLabel={t('tickets.fields.type')}
          options={[allOption, ...getTypeOptions()]}
          value={draft.type}
          onChange={type => setDraft({ ...draft, type })}
        />
      </FieldFrame>
      <FieldFrame label={t('tickets.fields.priority')}>
        <Chips
          wrap
          accessibilityLabel={t('tickets.fields.priority')}
          options={[allOption, ...getPriorityOptions()]}
          value={draft.priority}
          onChange={priority => setDraft({ ...draft, priority })}
        />
      </FieldFrame>
      <PickerInput
        isClearable
        Picker={TechnicianPicker}
        label={t('tickets.fields.assignee')}
        placeholder={t('common.all')}
        value={draft.assignee ?? null}
        onChange={assignee => setDraft({ ...draft, assignee: assignee ?? undefined })}
      />
      <SwitchRow
        label={t('tickets.list.scheduledToday')}
        value={draft.scheduledToday ?? false}
        onChange={scheduledToday => setDraft({ ...draft, scheduledToday })}
      />
    </FilterSheet>
  );
}

function TechnicianPicker(props: PickerProps) {
  return <StaffPicker role="technician" {...props} />;
}
