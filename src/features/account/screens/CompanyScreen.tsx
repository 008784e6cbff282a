import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  fieldLimits,
  type SettingsResponse,
  useGetSettingsQuery,
  useSendTestMailMutation,
  useUpdateSettingsMutation,
} from '@/services/api';
import { SegmentedField, TextField } from '@/shared/form/fields';
import { FormScreen } from '@/shared/form/FormScreen';
import { textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { formatPhone } from '@/shared/format/text';
import { useAction } from '@/shared/hooks/useAction';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useToast } from '@/shared/overlay/ToastProvider';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { QueryGate } from '@/shared/ui/QueryContent';
import { Section } from '@/shared/ui/Section';

const INDONESIAN_TIME_ZONES = [
  { value: 'Asia/Jakarta', label: 'WIB' },
  { value: 'Asia/Makassar', label: 'WITA' },
  { value: 'Asia/Jayapura', label: 'WIT' },
];

const limits = fieldLimits.SettingsUpdate;
const schema = z.object({
  companyName: textRule(limits.companyName),
  phone: textRule(limits.phone),
  timeZone: z.string(),
  alertEmail: textRule(limits.alertEmail),
});

/** A zone outside Indonesia can be set through the API, and then stays on offer. */
function listTimeZoneOptions(currentZone: string) {
  const isListed = INDONESIAN_TIME_ZONES.some(zone => zone.value === currentZone);
  return [
    ...INDONESIAN_TIME_ZONES,
    ...(isListed ? [] : [{ value: currentZone, label: currentZone }]),
  ];
}

export function CompanyScreen() {
  const { t } = useTranslation();
  return (
    <QueryGate title={t('account.menu.Company')} query={useGetSettingsQuery()}>
      {settings => <CompanyForm settings={settings} />}
    </QueryGate>
  );
}

function CompanyForm({ settings }: { settings: SettingsResponse }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [updateSettings] = useUpdateSettingsMutation();
  const [sendTestMail] = useSendTestMailMutation();
  const form = useAppForm({
    schema,
    defaultValues: {
      companyName: settings.companyName,
      phone: formatPhone(settings.phone),
      timeZone: settings.timeZone,
      alertEmail: settings.alertEmail ?? '',
    },
    async onSubmit(_values, { changes }) {
      await updateSettings({ settingsUpdate: changes }).unwrap();
      toast.showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const alertEmail = useWatch({ control, name: 'alertEmail' });
  const testMail = useAction(async () => {
    // The server sends to its stored address, so the typed one is stored first.
    const { error } = await updateSettings({ settingsUpdate: { alertEmail: alertEmail.trim() } });
    if (error) return form.showError(error);
    form.resetField('alertEmail', { defaultValue: alertEmail });
    await sendTestMail().unwrap();
    toast.showSuccess(t('account.company.testSent'));
  });

  return (
    <FormScreen title={t('account.menu.Company')} form={form}>
      <TextField
        control={control}
        name="companyName"
        label={t('account.company.name')}
        hint={t('account.company.nameHint')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="phone"
        label={t('account.phone')}
        isOptional
        inputMode="tel"
      />
      <SegmentedField
        control={control}
        name="timeZone"
        label={t('account.company.timeZone')}
        hint={t('account.company.timeZoneHint')}
        options={listTimeZoneOptions(settings.timeZone)}
      />
      <Section title={t('account.company.mail')}>
        {settings.mailConfigured ? (
          <>
            <TextField
              control={control}
              name="alertEmail"
              label={t('account.company.alertEmail')}
              hint={t('account.company.alertEmailHint')}
              isOptional
              inputMode="email"
              autoCorrect={false}
              autoCapitalize="none"
            />
            <Button
              variant="secondary"
              icon="email-fast-outline"
              label={t('account.company.sendTest')}
              disabled={alertEmail.trim() === ''}
              isLoading={testMail.isRunning}
              onPress={testMail.run}
            />
          </>
        ) : (
          <Banner tone="info" icon="email-off-outline" message={t('errors.mail_not_configured')} />
        )}
      </Section>
    </FormScreen>
  );
}
