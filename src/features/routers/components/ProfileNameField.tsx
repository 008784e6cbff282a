import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/shared/form/fields';
import { Sheet } from '@/shared/overlay/Sheet';
import { IconButton } from '@/shared/ui/IconButton';

import { ProfileList } from './ProfileList';
import type { RouterFormState } from '../hooks/useRouterForm';

interface ProfileNameFieldProps {
  control: RouterFormState['control'];
  name: 'isolationProfile' | 'defaultProfile';
  /** Undefined until the router has answered. The name can be typed regardless. */
  profiles?: string[];
}

export function ProfileNameField({ control, name, profiles }: ProfileNameFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`routers.form.${name}`);
  const isUnknown = profiles && field.value.trim() !== '' && !profiles.includes(field.value.trim());

  function selectProfile(profile: string) {
    field.onChange(profile);
    setIsSheetOpen(false);
  }

  return (
    <>
      <TextField
        isOptional
        control={control}
        name={name}
        label={label}
        hint={t(isUnknown ? 'routers.form.profileUnknown' : `routers.form.${name}Hint`)}
        autoCapitalize="none"
        autoCorrect={false}
        accessory={
          profiles && (
            <IconButton
              icon="chevron-down"
              label={t('routers.form.chooseProfile', { label })}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      {isSheetOpen && profiles && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <ProfileList
            label={label}
            profiles={profiles}
            value={field.value}
            onChange={selectProfile}
          />
        </Sheet>
      )}
    </>
  );
}
