import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { useChangePasswordMutation } from '@/services/api';
import { TextField } from '@/shared/form/fields';
import { FormScreen } from '@/shared/form/FormScreen';
import { useAppForm } from '@/shared/form/useAppForm';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useToast } from '@/shared/overlay/ToastProvider';
import { Banner } from '@/shared/ui/Banner';

import { newPasswordRule, submittedPasswordRule } from '../passwordRule';

const schema = z
  .object({
    currentPassword: submittedPasswordRule,
    newPassword: newPasswordRule,
    repeatedPassword: z.string(),
  })
  .refine(values => values.newPassword === values.repeatedPassword, {
    path: ['repeatedPassword'],
    error: () => i18n.t('account.changePassword.mismatch'),
  });

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useAppForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    async onSubmit({ currentPassword, newPassword }) {
      await changePassword({ passwordChange: { currentPassword, newPassword } }).unwrap();
      toast.showSuccess(t('account.changePassword.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('account.changePassword.title')} form={form}>
      <TextField
        control={form.control}
        name="currentPassword"
        label={t('account.changePassword.current')}
        isPassword
        autoComplete="current-password"
      />
      <TextField
        control={form.control}
        name="newPassword"
        label={t('account.changePassword.new')}
        hint={t('account.changePassword.hint')}
        isPassword
        autoComplete="new-password"
      />
      <TextField
        control={form.control}
        name="repeatedPassword"
        label={t('account.changePassword.repeat')}
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Banner tone="info" icon="cellphone-lock" message={t('account.changePassword.otherPhones')} />
    </FormScreen>
  );
}
