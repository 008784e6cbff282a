import type { ReactNode } from 'react';

import { Sheet } from '@/shared/overlay/Sheet';

import { FocusOrder } from './FocusOrder';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { useDiscardConfirmation } from './useDiscardConfirmation';

interface FormSheetProps extends SubmitButtonProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a bottom sheet, which asks before its edits are discarded. */
export function FormSheet({ title, onClose, form, submitLabel, children }: FormSheetProps) {
  const confirmDiscard = useDiscardConfirmation(form);
  return (
    <Sheet
      title={title}
      onClose={() => confirmDiscard(onClose)}
      footer={<SubmitButton form={form} submitLabel={submitLabel} />}
    >
      <FocusOrder>{children}</FocusOrder>
    </Sheet>
  );
}
