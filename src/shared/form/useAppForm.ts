import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { i18n } from '@/i18n';
import { isApiError } from '@/services/api/errors';
import { getErrorMessage, getFieldErrorMessage } from '@/shared/format/errors';
import { useToast } from '@/shared/overlay/ToastProvider';

const SHORT_FORM_FIELD_COUNT = 4;

export interface Submission<Output> {
  /** Stays the same across retries, so a lost response cannot create a second record. */
  idempotencyKey: string;
  /** The fields that the user changed, for a PATCH that leaves the others alone. */
  changes: Partial<Output>;
}

interface AppFormOptions<Values extends FieldValues, Output> {
  /** Name its fields as the request does, so that the server's errors appear beside them. */
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<Values>;
  /** Rejects to report a failure, as an RTK Query mutation's `unwrap()` does. */
  onSubmit: (values: Output, submission: Submission<Output>) => Promise<unknown>;
}

export interface FormStatus {
  submit: () => void;
  isSubmitting: boolean;
  /** Why the last submission failed, when no single field explains it. */
  errorMessage: string | undefined;
  isDirty: boolean;
  /** Unlike `isSubmitting`, it is current before the next render. */
  isSubmissionRunning: () => boolean;
}

export interface AppForm<Values extends FieldValues, Output> extends FormStatus {
  control: Control<Values, unknown, Output>;
  setValue: UseFormReturn<Values, unknown, Output>['setValue'];
  resetField: UseFormReturn<Values, unknown, Output>['resetField'];
  /** Shows the failure of a request other than `onSubmit`, beside its field if it names one. */
  showError: (error: unknown) => void;
}

export function useAppForm<Values extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: AppFormOptions<Values, Output>): AppForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { isDirty, dirtyFields, isSubmitting, errors } = form.formState;
  const [idempotencyKey, setIdempotencyKey] = useState(() => nanoid());
  const [submissionError, setSubmissionError] = useState<unknown>();
  const isRunningRef = useRef(false);
  const isMountedRef = useRef(false);
  const toast = useToast();
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function showError(error: unknown) {
    const fieldErrors = Object.entries(isApiError(error) ? error.fieldErrors : {});
    const visibleErrors = fieldErrors.filter(([name]) => name in defaultValues);
    for (const [name, code] of visibleErrors) {
      const message = getFieldErrorMessage(code, error);
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
    }
    if (visibleErrors.length === 0) setSubmissionError(error);
  }

  async function submitValidValues(values: Output) {
    const changedEntries = Object.entries(values).filter(([name]) => name in dirtyFields);
    const changes = Object.fromEntries(changedEntries) as Partial<Output>;
    try {
      await onSubmit(values, { idempotencyKey, changes });
      setIdempotencyKey(nanoid());
      form.reset(form.getValues());
    } catch (error) {
      // The user can close the form while its request is running.
      if (isMountedRef.current) showError(error);
      else toast.showError(error);
    }
  }

  async function submit() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setSubmissionError(undefined);
    await form.handleSubmit(submitValidValues)();
    isRunningRef.current = false;
  }

  function getMessage(): string | undefined {
    if (submissionError) return getErrorMessage(submissionError);
    // In a long form, the invalid field may be scrolled out of view.
    const isLongForm = Object.keys(defaultValues).length > SHORT_FORM_FIELD_COUNT;
    return isLongForm && Object.keys(errors).length > 0 ? i18n.t('common.checkFields') : undefined;
  }

  return {
    control: form.control,
    setValue: form.setValue,
    resetField: form.resetField,
    showError,
    submit,
    isSubmitting,
    isDirty,
    errorMessage: getMessage(),
    isSubmissionRunning: () => isRunningRef.current,
  };
}
