import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/hooks/useAction';
import { CollectorPicker } from '@/shared/pickers/StaffPicker';
import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Layout';

import { useReassignment } from '../hooks/useReassignment';

interface SelectionFooterProps {
  invoiceIds: string[];
  onEnd: () => void;
}

export function SelectionFooter({ invoiceIds, onEnd }: SelectionFooterProps) {
  const { t } = useTranslation();
  const reassign = useReassignment();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const assignment = useAction(async (collectorId: string) => {
    await reassign({ collectorId, invoiceIds });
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
        <CollectorPicker
          title={t('billing.reassign.to')}
          onSelect={collector => assignment.run(collector.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}
