import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18n } from '@/i18n';
import {
  fieldLimits,
  type Role,
  useCreateUserMutation,
  type UserCreate,
  type UserDetail,
  useResetUserPasswordMutation,
  useUpdateUserMutation,
} from '@/services/api';
import { integerRule, textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { formatPhone } from '@/shared/format/text';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useToast } from '@/shared/overlay/ToastProvider';

import type { AccountCredentials } from '../components/CredentialsSheet';
import { issuedPasswordRule } from '../passwordRule';

const DEFAULT_GPS_INTERVAL_SEC = 60;

const limits = fieldLimits.UserCreate;
const schema = z.object({
  displayName: textRule(limits.displayName),
  username: textRule(limits.username).regex(/^[\w.@-]*$/, {
    error: () => i18n.t('account.staff.usernameCharacters'),
  }),
  role: z.custom<Role>(),
  phone: textRule(limits.phone),
  gpsIntervalSec: integerRule(limits.gpsIntervalSec),
  password: issuedPasswordRule,
});

/** Edits `user`, or creates an account without it and then provides its `credentials`. */
export function useStaffForm(user?: UserDetail) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [createUser] = useCreateUserMutation();
  const [updateUser] = useUpdateUserMutation();
  const [resetPassword] = useResetUserPasswordMutation();
  const [credentials, setCredentials] = useState<AccountCredentials>();

  async function createAccount(userCreate: UserCreate, idempotencyKey: string) {
    const account = await createUser({ 'Idempotency-Key': idempotencyKey, userCreate }).unwrap();
    if (account.password !== null) return { ...account, password: account.password };
    // The first response was lost, and a repeated request cannot return the password again.
    const passwordReset = { password: userCreate.password };
    return {
      ...account,
      ...(await resetPassword({ userId: account.id, body: passwordReset }).unwrap()),
    };
  }

  const form = useAppForm({
    schema,
    defaultValues: {
      displayName: user?.displayName ?? '',
      username: user?.username ?? '',
      role: user?.role ?? 'technician',
      phone: formatPhone(user?.phone ?? ''),
      gpsIntervalSec: String(user?.gpsIntervalSec ?? DEFAULT_GPS_INTERVAL_SEC),
      password: '',
    },
    async onSubmit(values, { idempotencyKey, changes }) {
      if (!user) return setCredentials(await createAccount(values, idempotencyKey));
      await updateUser({ userId: user.id, userUpdate: changes }).unwrap();
      toast.showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });
  return { form, credentials };
}
