import { i18n } from '@/i18n';
import { isApiError } from '@/services/api/errors';

/** Translates an error's code. Its `details` are available to the text as placeholders. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18n.t('errors.unknown');
  if (!isApiError(error)) return defaultValue;
  return i18n.t(`errors.${error.code}`, { replace: error.details, defaultValue });
}

/** Translates a value of `fieldErrors`, which is a validation code or an error code. */
export function getFieldErrorMessage(code: string, error: unknown): string {
  return i18n.t([`common.fieldErrors.${code}`, `errors.${code}`], {
    replace: isApiError(error) ? error.details : {},
    defaultValue: i18n.t('common.fieldErrors.invalid'),
  });
}
