import { useTranslation } from 'react-i18next';

import { TextField } from '@/shared/form/fields';
import { SubmitButton } from '@/shared/form/SubmitButton';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { useSignInForm } from '../hooks/useSignInForm';

export function SignInScreen() {
  const { t } = useTranslation();
  const form = useSignInForm();
  return (
    <Screen>
      <ScrollContent>
        <TextField control={form.control} name="username" label={t('account.username')} />
        <TextField
          control={form.control}
          name="password"
          label={t('account.password')}
          isPassword
        />
        <SubmitButton form={form} submitLabel={t('account.signIn')} />
      </ScrollContent>
    </Screen>
  );
}
