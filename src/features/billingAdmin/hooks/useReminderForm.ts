import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { fieldLimits, type SettingsResponse, useUpdateSettingsMutation } from '@/services/api';
import { getDefaultReminderTemplate } from '@/shared/billing/reminderMessage';
import { textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useToast } from '@/shared/overlay/ToastProvider';

import { findUnknownPlaceholder, insertText, type TextSelection } from '../reminderTemplate';

const limits = fieldLimits.SettingsUpdate;
const schema = z.object({
  reminderTemplate: textRule(limits.reminderTemplate)
    .refine(template => findUnknownPlaceholder(template) === undefined, {
      error: ({ input }) =>
        i18n.t('billingAdmin.reminder.unknownPlaceholder', {
          placeholder: findUnknownPlaceholder(String(input)),
        }),
    })
    // The default is stored as an empty template, so that it follows each phone's language.
    .transform(template => (template === getDefaultReminderTemplate() ? '' : template)),
  bankDetails: textRule(limits.bankDetails),
});

export function useReminderForm(settings: SettingsResponse) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [updateSettings] = useUpdateSettingsMutation();
  const selectionRef = useRef<TextSelection>(undefined);
  const initialTemplate = settings.reminderTemplate || getDefaultReminderTemplate();
  const form = useAppForm({
    schema,
    defaultValues: {
      reminderTemplate: initialTemplate,
      bankDetails: settings.bankDetails,
    },
    async onSubmit(_values, { changes }) {
      await updateSettings({ settingsUpdate: changes }).unwrap();
      toast.showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });
  const [template, bankDetails] = useWatch({
    control: form.control,
    name: ['reminderTemplate', 'bankDetails'],
  });

  // `initialTemplate` changes with the language, and an unedited form follows it.
  const replaceUneditedTemplate = useEffectEvent((defaultValue: string) => {
    if (!form.isDirty) form.resetField('reminderTemplate', { defaultValue });
  });
  useEffect(() => replaceUneditedTemplate(initialTemplate), [initialTemplate]);

  function setSelection(selection: TextSelection | undefined) {
    selectionRef.current = selection;
  }

  function insertPlaceholder(name: string) {
    const { text, selection } = insertText(template, `{${name}}`, selectionRef.current);
    setSelection(selection);
    form.setValue('reminderTemplate', text, { shouldDirty: true });
  }

  function resetTemplate() {
    setSelection(undefined);
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('reminderTemplate', getDefaultReminderTemplate(), options);
  }

  return { form, template, bankDetails, setSelection, insertPlaceholder, resetTemplate };
}
