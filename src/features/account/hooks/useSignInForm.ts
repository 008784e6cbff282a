import { z } from 'zod';

import { i18n } from '@/i18n';
import { fieldLimits } from '@/services/api';
import { signIn } from '@/services/session/sessionThunks';
import { useAppDispatch } from '@/services/store/hooks';
import { textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';

const schema = z.object({
  username: textRule({ ...fieldLimits.LoginRequest.username, minLength: 1 }),
  password: z.string().min(1, { error: () => i18n.t('common.fieldErrors.required') }),
});

export function useSignInForm() {
  const dispatch = useAppDispatch();
  return useAppForm({
    schema,
    defaultValues: { username: '', password: '' },
    onSubmit: credentials => dispatch(signIn(credentials)),
  });
}
