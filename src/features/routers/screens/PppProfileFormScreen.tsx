import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type PppSecretResponse,
  useGetSubscriberConnectionQuery,
  useUpdatePppSecretMutation,
} from '@/services/api';
import { FormScreen } from '@/shared/form/FormScreen';
import { choiceRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useToast } from '@/shared/overlay/ToastProvider';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { QueryGate } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { ProfileField } from '../components/ProfileField';
import { SecretFormGate, type SecretFormProps } from '../components/SecretFormGate';
import { SecretOwnerCard } from '../components/SecretOwnerCard';

const schema = z.object({ profile: choiceRule });

export function PppProfileFormScreen({ navigation, route }: StackScreenProps<'PppProfileForm'>) {
  const { t } = useTranslation();
  const { subscriberId } = route.params;
  const connectionQuery = useGetSubscriberConnectionQuery({ subscriberId });
  const title = t('routers.profile.change');

  const missingSecretScreen = (
    <Screen title={title}>
      <ScrollContent>
        <EmptyState
          icon="key-outline"
          title={t('routers.secret.missingTitle')}
          message={t('routers.connection.noSecret')}
        >
          <Button
            icon="plus"
            label={t('routers.secret.create')}
            onPress={() => navigation.replace('PppSecretForm', { subscriberId })}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );

  return (
    <SecretFormGate title={title} subscriberId={subscriberId}>
      {props => (
        <QueryGate title={title} query={connectionQuery}>
          {({ secret }) =>
            secret ? <PppProfileForm {...props} secret={secret} /> : missingSecretScreen
          }
        </QueryGate>
      )}
    </SecretFormGate>
  );
}

function PppProfileForm(props: SecretFormProps & { secret: PppSecretResponse }) {
  const { subscriber, profiles, secret } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [updateSecret] = useUpdatePppSecretMutation();
  const currentProfile = secret.profileAfterRestore ?? secret.profile;
  const form = useAppForm({
    schema,
    defaultValues: { profile: profiles.includes(currentProfile) ? currentProfile : '' },
    async onSubmit(pppSecretUpdate, { changes }) {
      // The request ends the session even if the profile is the same.
      if (changes.profile) {
        await updateSecret({ subscriberId: subscriber.id, pppSecretUpdate }).unwrap();
        toast.showSuccess(t('routers.profile.changed'));
      }
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('routers.profile.change')} form={form}>
      <SecretOwnerCard subscriber={subscriber} />
      <ProfileField
        control={form.control}
        name="profile"
        profiles={profiles}
        hint={t(subscriber.status === 'active' ? 'routers.profile.hint' : 'routers.profile.later')}
      />
    </FormScreen>
  );
}
