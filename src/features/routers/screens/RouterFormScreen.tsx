import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { type RouterResponse, useGetRouterQuery, useListRouterProfilesQuery } from '@/services/api';
import { SwitchField, TextField } from '@/shared/form/fields';
import { FormScreen } from '@/shared/form/FormScreen';
import { SwitchRow } from '@/shared/form/SwitchRow';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Button } from '@/shared/ui/Button';
import { ListGroup } from '@/shared/ui/ListRow';
import { QueryGate } from '@/shared/ui/QueryContent';
import { Section } from '@/shared/ui/Section';

import { ConnectionTestOutcome } from '../components/ConnectionTestOutcome';
import { DeleteRouterButton } from '../components/DeleteRouterButton';
import { ProfileNameField } from '../components/ProfileNameField';
import { useConnectionTest } from '../hooks/useConnectionTest';
import { type RouterFormState, useRouterForm } from '../hooks/useRouterForm';
import { API_PORT, API_TLS_PORT, isPasswordRequired, type RouterFormValues } from '../routerSchema';

export function RouterFormScreen({ route }: StackScreenProps<'RouterForm'>) {
  const { t } = useTranslation();
  const query = useGetRouterQuery(route.params ?? skipToken);
  if (!route.params) return <RouterForm />;
  return (
    <QueryGate title={t('routers.form.editTitle')} query={query}>
      {router => <RouterForm router={router} />}
    </QueryGate>
  );
}

function RouterForm({ router }: { router?: RouterResponse }) {
  const { t } = useTranslation();
  const form = useRouterForm(router);
  const { control } = form;
  // Every field has a default value, which the type of `useWatch` does not reflect.
  const values = useWatch({ control }) as RouterFormValues;
  const test = useConnectionTest(values, router);
  const storedRouterProfiles = useListRouterProfilesQuery(
    router ? { routerId: router.id } : skipToken,
  );
  const profiles = (test.result?.response ?? storedRouterProfiles.data)?.profiles;

  function handleTest() {
    Keyboard.dismiss();
    void test.runTest();
  }

  return (
    <FormScreen
      title={t(router ? 'routers.form.editTitle' : 'routers.form.addTitle')}
      form={form}
      actions={router && <DeleteRouterButton router={router} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('routers.form.name')}
        placeholder={t('routers.form.namePlaceholder')}
        autoCapitalize="sentences"
      />
      <AccessFields form={form} values={values} router={router} />
      {test.result && <ConnectionTestOutcome {...test.result} />}
      <Button
        variant="secondary"
        icon="lan-check"
        label={t('routers.test.action')}
        isLoading={test.isRunning}
        onPress={handleTest}
      />
      <Section title={t('routers.form.isolation')}>
        <ProfileNameField control={control} name="isolationProfile" profiles={profiles} />
        <ProfileNameField control={control} name="defaultProfile" profiles={profiles} />
      </Section>
    </FormScreen>
  );
}

interface AccessFieldsProps {
  form: RouterFormState;
  values: RouterFormValues;
  router?: RouterResponse;
}

function AccessFields({ form: { control, setValue }, values, router }: AccessFieldsProps) {
  const { t } = useTranslation();
  const verbatimInput = { control, autoCapitalize: 'none', autoCorrect: false } as const;
  const passwordHint = isPasswordRequired(values, router) ? 'passwordAgain' : 'passwordKept';

  function handleTlsChange(useTls: boolean) {
    setValue('useTls', useTls, { shouldDirty: true });
    if (values.port === API_PORT || values.port === API_TLS_PORT) {
      setValue('port', useTls ? API_TLS_PORT : API_PORT, { shouldDirty: true });
    }
  }

  return (
    <>
      <TextField
        {...verbatimInput}
        name="host"
        label={t('routers.form.host')}
        placeholder={t('routers.form.hostPlaceholder')}
        inputMode="url"
      />
      <TextField control={control} name="port" label={t('routers.form.port')} inputMode="numeric" />
      <ListGroup>
        <SwitchRow
          label={t('routers.form.useTls')}
          hint={t('routers.form.useTlsHint')}
          value={values.useTls}
          onChange={handleTlsChange}
        />
        {router?.certificateFingerprint && (
          <SwitchField
            control={control}
            name="resetCertificate"
            label={t('routers.form.resetCertificate')}
            hint={t('routers.form.resetCertificateHint')}
          />
        )}
      </ListGroup>
      <TextField
        {...verbatimInput}
        name="apiUser"
        label={t('routers.form.apiUser')}
        hint={t('routers.form.apiUserHint')}
        autoComplete="off"
      />
      <TextField
        isPassword
        control={control}
        name="apiPassword"
        label={t('routers.form.apiPassword')}
        hint={router && t(`routers.form.${passwordHint}`)}
        autoComplete="off"
      />
    </>
  );
}
