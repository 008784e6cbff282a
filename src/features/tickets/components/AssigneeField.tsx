import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectInput } from '@/shared/form/SelectInput';

import { AssigneePicker } from './AssigneePicker';
import type { TicketFormControl } from '../hooks/useTicketForm';

interface AssigneeFieldProps {
  control: TicketFormControl;
  subscriberId: string | undefined;
}

export function AssigneeField({ control, subscriberId }: AssigneeFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'assigneeId' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('tickets.fields.assignee');
  return (
    <>
      <SelectInput
        isOptional
        label={label}
        placeholder={t('tickets.form.assignLater')}
        valueText={field.value?.name}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={() => field.onChange(null)}
      />
      {isOpen && (
        <AssigneePicker
          title={label}
          subscriberId={subscriberId}
          selectedId={field.value?.id}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
