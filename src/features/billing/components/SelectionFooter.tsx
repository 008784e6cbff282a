import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/hooks/useAction';
import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Layout';

import { type CollectorChoice, InvoiceCollectorPicker } from './InvoiceCollectorPicker';
import { useReassignment } from '../hooks/useReassignment';

interface SelectionFooterProps {
  invoiceIds: string[];
  onEnd: () => void;
}

export function SelectionFooter({ invoiceIds, onEnd }: SelectionFooterProps) {
  const { t } = useTranslation();
  const reassign = useReassignment();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const assignment = useAction(async (choice: CollectorChoice) => {
    await reassign({ ...choice, invoiceIds });
    onEnd();
  });
  return (
    <Row gap="md" align="stretch">
      <Button grow variant="neutral" label={t('common.cancel')} onPress={onEnd} />
      <Button
        grow
        label={t('billing.reassign.assign')}
        disabled={invoiceIds.length === 0}
        isLoading={assignment.isRunning}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <InvoiceCollectorPicker
          title={t('billing.reassign.to')}
          onSelect={assignment.run}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}
