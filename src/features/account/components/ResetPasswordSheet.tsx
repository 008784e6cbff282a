import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useResetUserPasswordMutation, type UserResponse } from '@/services/api';
import { TextField } from '@/shared/form/fields';
import { FormSheet } from '@/shared/form/FormSheet';
import { useAppForm } from '@/shared/form/useAppForm';
import { Text } from '@/shared/ui/Text';

import { issuedPasswordRule } from '../passwordRule';
import { type AccountCredentials, CredentialsSheet } from './CredentialsSheet';

const schema = z.object({ password: issuedPasswordRule });

export function ResetPasswordSheet({ user, onClose }: { user: UserResponse; onClose: () => void }) {
  const { t } = useTranslation();
  const [resetPassword] = useResetUserPasswordMutation();
  const [credentials, setCredentials] = useState<AccountCredentials>();
  const form = useAppForm({
    schema,
    defaultValues: { password: '' },
    async onSubmit(passwordReset) {
      const issued = await resetPassword({ userId: user.id, body: passwordReset }).unwrap();
      setCredentials({ ...issued, displayName: user.displayName });
    },
  });
  if (credentials) return <CredentialsSheet credentials={credentials} onClose={onClose} />;

  return (
    <FormSheet
      title={t('account.staff.resetPassword')}
      form={form}
      submitLabel={t('account.staff.resetPassword')}
      onClose={onClose}
    >
      <Text color="secondaryText">
        {t('account.staff.resetMessage', { name: user.displayName })}
      </Text>
      <TextField
        control={form.control}
        name="password"
        label={t('account.changePassword.new')}
        hint={t('account.staff.passwordHint')}
        isOptional
        isPassword
        autoComplete="off"
      />
    </FormSheet>
  );
}
