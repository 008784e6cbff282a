import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Layout';

import { Sheet } from './Sheet';

interface FilterSheetProps {
  submitLabel: string;
  onSubmit: () => void;
  /** Without it there is no Reset button. */
  onReset?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A list's filter inputs in a bottom sheet. */
export function FilterSheet({ submitLabel, onSubmit, onReset, ...props }: FilterSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('common.filters')}
      footer={
        <Row gap="md">
          {onReset && (
            <Button grow compact variant="neutral" label={t('common.reset')} onPress={onReset} />
          )}
          <Button grow compact label={submitLabel} onPress={onSubmit} />
        </Row>
      }
      {...props}
    />
  );
}
