import { z } from 'zod';

import { i18n } from '@/i18n';
import { fieldLimits } from '@/services/api';
import { passwordRule } from '@/shared/form/rules';

export const submittedPasswordRule = z
  .string()
  .min(1, { error: () => i18n.t('common.fieldErrors.required') });

export const newPasswordRule = passwordRule(fieldLimits.PasswordChange.newPassword);

/** Converts an empty field to null, which makes the server generate a password. */
export const issuedPasswordRule = z
  .string()
  .transform(text => text || null)
  .pipe(newPasswordRule.nullable());
