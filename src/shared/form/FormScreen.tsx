import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { FocusOrder } from './FocusOrder';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { useDiscardConfirmation } from './useDiscardConfirmation';

interface FormScreenProps extends SubmitButtonProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A form with a fixed footer, which asks before its edits are discarded. */
export function FormScreen({ title, actions, form, submitLabel, children }: FormScreenProps) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(form);
  usePreventRemove(form.isDirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    // A successful `onSubmit` navigates away while the submission is still running.
    if (form.isSubmissionRunning()) leave();
    else confirmDiscard(leave);
  });

  return (
    <Screen
      title={title}
      actions={actions}
      backIcon="close"
      footer={<SubmitButton form={form} submitLabel={submitLabel} />}
    >
      <ScrollContent gap="lg">
        <FocusOrder>{children}</FocusOrder>
      </ScrollContent>
    </Screen>
  );
}
