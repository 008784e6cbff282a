import { z } from 'zod';

import { i18n } from '@/i18n';
import { fieldLimits } from '@/services/api';

const { minLength, maxLength } = fieldLimits.PasswordChange.newPassword;

// Unlike other texts, a password is not trimmed.
export const submittedPasswordRule = z
  .string()
  .min(1, { error: () => i18n.t('common.fieldErrors.required') });

export const newPasswordRule = z
  .string()
  .min(minLength, { error: () => i18n.t('common.fieldErrors.minLength', { count: minLength }) })
  .max(maxLength, { error: () => i18n.t('common.fieldErrors.maxLength', { count: maxLength }) });

/** Converts an empty field to null, which makes the server generate a password. */
export const issuedPasswordRule = z
  .string()
  .transform(text => text || null)
  .pipe(newPasswordRule.nullable());
