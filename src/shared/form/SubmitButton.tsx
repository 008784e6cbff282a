import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';

import type { FormStatus } from './useAppForm';

export interface SubmitButtonProps {
  form: FormStatus;
  /** Defaults to Save. */
  submitLabel?: string;
}

/** The form's button, below the reason for its last failure. */
export function SubmitButton({ form, submitLabel }: SubmitButtonProps) {
  const { t } = useTranslation();
  useAnnouncement(form.errorMessage);

  return (
    <>
      {form.errorMessage ? <Banner tone="danger" message={form.errorMessage} /> : null}
      <Button
        label={submitLabel ?? t('common.save')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
