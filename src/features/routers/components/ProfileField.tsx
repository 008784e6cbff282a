import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/shared/form/FieldFrame';
import type { FieldBinding } from '@/shared/form/fields';

import { ProfileList } from './ProfileList';

export function ProfileField<Values extends FieldValues, Output>({
  control,
  name,
  profiles,
  hint,
}: FieldBinding<Values, Output> & { profiles: string[]; hint?: string }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const label = t('routers.profile.label');
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ProfileList
        label={label}
        profiles={profiles}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
