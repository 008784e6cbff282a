import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIVE_POSITION_MAX_AGE_SEC } from '@/config';
import { useGetUserQuery, type UserDetail } from '@/services/api';
import { SegmentedField, TextField } from '@/shared/form/fields';
import { FormScreen } from '@/shared/form/FormScreen';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Banner } from '@/shared/ui/Banner';
import { QueryGate } from '@/shared/ui/QueryContent';

import { describeReleasedWork } from '../assignedWork';
import { CredentialsSheet } from '../components/CredentialsSheet';
import { useStaffForm } from '../hooks/useStaffForm';

const ROLES = ['technician', 'collector', 'admin'] as const;

export function StaffFormScreen({ route }: StackScreenProps<'StaffForm'>) {
  const { t } = useTranslation();
  const query = useGetUserQuery(route.params ?? skipToken);
  if (!route.params) return <StaffForm />;
  return (
    <QueryGate title={t('account.staff.editTitle')} query={query}>
      {user => <StaffForm user={user} />}
    </QueryGate>
  );
}

function StaffForm({ user }: { user?: UserDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, credentials } = useStaffForm(user);
  const { control } = form;
  const [role, gpsIntervalSec] = useWatch({ control, name: ['role', 'gpsIntervalSec'] });
  const releasedWork = user && role !== user.role ? describeReleasedWork(user) : '';

  return (
    <FormScreen
      title={t(user ? 'account.staff.editTitle' : 'account.staff.addTitle')}
      form={form}
      submitLabel={user ? undefined : t('account.staff.create')}
    >
      <TextField
        control={control}
        name="displayName"
        label={t('account.staff.name')}
        autoCapitalize="words"
      />
      <SegmentedField
        control={control}
        name="role"
        label={t('account.staff.role')}
        hint={t(`account.staff.roleHints.${role}`)}
        options={ROLES.map(value => ({ value, label: t(`common.roles.${value}`) }))}
      />
      {releasedWork !== '' && <Banner tone="warning" message={releasedWork} />}
      {!user && (
        <>
          <TextField
            control={control}
            name="username"
            label={t('account.username')}
            hint={t('account.staff.usernameHint')}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="password"
            label={t('account.password')}
            hint={t('account.staff.passwordHint')}
            isOptional
            isPassword
            autoComplete="off"
          />
        </>
      )}
      <TextField
        control={control}
        name="phone"
        label={t('account.phone')}
        isOptional
        inputMode="tel"
      />
      <TextField
        control={control}
        name="gpsIntervalSec"
        label={t('account.staff.gpsInterval')}
        hint={t('account.staff.gpsIntervalHint')}
        inputMode="numeric"
      />
      {Number(gpsIntervalSec) >= LIVE_POSITION_MAX_AGE_SEC && (
        <Banner tone="warning" icon="map-clock-outline" message={t('account.staff.staleWarning')} />
      )}
      {credentials && <CredentialsSheet credentials={credentials} onClose={navigation.goBack} />}
    </FormScreen>
  );
}
