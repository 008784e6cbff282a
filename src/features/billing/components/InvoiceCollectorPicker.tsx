import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvoiceReassignment } from '@/services/api';
import type { PickerProps } from '@/shared/form/fields';
import { SwitchRow } from '@/shared/form/SwitchRow';
import { CollectorPicker } from '@/shared/pickers/StaffPicker';

export type CollectorChoice = Pick<InvoiceReassignment, 'collectorId' | 'assignSubscribers'>;

interface InvoiceCollectorPickerProps extends Omit<PickerProps, 'onSelect'> {
  onSelect: (choice: CollectorChoice) => void;
}

/** Chooses the collector of invoices, and whether their subscribers without one get it too. */
export function InvoiceCollectorPicker({ onSelect, ...props }: InvoiceCollectorPickerProps) {
  const { t } = useTranslation();
  const [assignSubscribers, setAssignSubscribers] = useState(true);
  return (
    <CollectorPicker
      {...props}
      onSelect={collector => onSelect({ collectorId: collector.id, assignSubscribers })}
      footer={
        <SwitchRow
          label={t('billing.reassign.assignSubscribers')}
          hint={t('billing.reassign.assignSubscribersHint')}
          value={assignSubscribers}
          onChange={setAssignSubscribers}
        />
      }
    />
  );
}
