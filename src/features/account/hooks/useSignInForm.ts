import { z } from 'zod';

import { fieldLimits } from '@/services/api';
import { signIn } from '@/services/session/sessionThunks';
import { useAppDispatch } from '@/services/store/hooks';
import { textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';

import { submittedPasswordRule } from '../passwordRule';

const schema = z.object({
  username: textRule({ ...fieldLimits.LoginRequest.username, minLength: 1 }),
  password: submittedPasswordRule,
});

export function useSignInForm() {
  const dispatch = useAppDispatch();
  return useAppForm({
    schema,
    defaultValues: { username: '', password: '' },
    onSubmit: credentials => dispatch(signIn(credentials)),
  });
}
