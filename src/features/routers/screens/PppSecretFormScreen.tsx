import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { fieldLimits, useCreatePppSecretMutation } from '@/services/api';
import { TextField } from '@/shared/form/fields';
import { FormScreen } from '@/shared/form/FormScreen';
import { choiceRule, passwordRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useToast } from '@/shared/overlay/ToastProvider';
import { Banner } from '@/shared/ui/Banner';

import { ProfileField } from '../components/ProfileField';
import { SecretFormGate, type SecretFormProps } from '../components/SecretFormGate';
import { SecretOwnerCard } from '../components/SecretOwnerCard';

const schema = z.object({
  password: passwordRule(fieldLimits.PppSecretCreate.password),
  profile: choiceRule,
});

export function PppSecretFormScreen({ route }: StackScreenProps<'PppSecretForm'>) {
  const { t } = useTranslation();
  return (
    <SecretFormGate title={t('routers.secret.create')} subscriberId={route.params.subscriberId}>
      {props => <PppSecretForm {...props} />}
    </SecretFormGate>
  );
}

function PppSecretForm({ subscriber, profiles }: SecretFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [createSecret] = useCreatePppSecretMutation();
  const form = useAppForm({
    schema,
    defaultValues: { password: '', profile: '' },
    async onSubmit(pppSecretCreate) {
      await createSecret({ subscriberId: subscriber.id, pppSecretCreate }).unwrap();
      toast.showSuccess(t('routers.secret.created'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('routers.secret.create')}
      form={form}
      submitLabel={t('routers.secret.submit')}
    >
      <SecretOwnerCard subscriber={subscriber} />
      {subscriber.status !== 'active' && (
        <Banner tone="info" icon="information-outline" message={t('routers.secret.disabled')} />
      )}
      <TextField
        isPassword
        control={form.control}
        name="password"
        label={t('routers.secret.password')}
        hint={t('routers.secret.passwordHint')}
        autoComplete="off"
      />
      <ProfileField control={form.control} name="profile" profiles={profiles} />
    </FormScreen>
  );
}
