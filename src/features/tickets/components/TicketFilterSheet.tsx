import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/shared/form/FieldFrame';
import { PickerInput, type PickerProps } from '@/shared/form/fields';
import { SwitchRow } from '@/shared/form/SwitchRow';
import { Sheet } from '@/shared/overlay/Sheet';
import { StaffPicker } from '@/shared/pickers/StaffPicker';
import { Button } from '@/shared/ui/Button';
import { Chips } from '@/shared/ui/Chips';
import { Row } from '@/shared/ui/Layout';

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
    <Sheet
      title={t('common.filters')}
      onClose={onClose}
      footer={
        <Row gap="md">
          <Button
            grow
            variant="neutral"
            label={t('common.reset')}
            onPress={() => applyFilters({})}
          />
          <Button grow label={t('common.apply')} onPress={() => applyFilters(draft)} />
        </Row>
      }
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
    </Sheet>
  );
}

function TechnicianPicker(props: PickerProps) {
  return <StaffPicker role="technician" {...props} />;
}
