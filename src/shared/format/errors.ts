import { i18n } from '@/i18n';
import { isApiError } from '@/services/api/errors';

/** Returns a copy: i18next writes to it for a nested text, and Redux freezes the original. */
function getPlaceholders(error: unknown): object {
  return isApiError(error) ? { ...error.details } : {};
}

/** Translates an error's code. Its `details` are available to the text as placeholders. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18n.t('errors.unknown');
  if (!isApiError(error)) return defaultValue;
  return i18n.t(`errors.${error.code}`, { replace: getPlaceholders(error), defaultValue });
}

/** Translates a value of `fieldErrors`, which is a validation code or an error code. */
export function getFieldErrorMessage(code: string, error: unknown): string {
  return i18n.t([`common.fieldErrors.${code}`, `errors.${code}`], {
    replace: getPlaceholders(error),
    defaultValue: i18n.t('common.fieldErrors.invalid'),
  });
}
