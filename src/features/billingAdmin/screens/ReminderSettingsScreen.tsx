import { useTranslation } from 'react-i18next';

import { type SettingsResponse, useGetSettingsQuery } from '@/services/api';
import {
  getDefaultReminderTemplate,
  REMINDER_PLACEHOLDERS,
} from '@/shared/billing/reminderMessage';
import { FieldFrame } from '@/shared/form/FieldFrame';
import { TextField } from '@/shared/form/fields';
import { FormScreen } from '@/shared/form/FormScreen';
import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Layout';
import { QueryGate } from '@/shared/ui/QueryContent';

import { ReminderPreview } from '../components/ReminderPreview';
import { useReminderForm } from '../hooks/useReminderForm';

const TEMPLATE_LINE_COUNT = 8;

export function ReminderSettingsScreen() {
  const { t } = useTranslation();
  return (
    <QueryGate title={t('billingAdmin.reminder.title')} query={useGetSettingsQuery()}>
      {settings => <ReminderForm settings={settings} />}
    </QueryGate>
  );
}

function ReminderForm({ settings }: { settings: SettingsResponse }) {
  const { t } = useTranslation();
  const { form, template, bankDetails, setSelection, insertPlaceholder, resetTemplate } =
    useReminderForm(settings);
  return (
    <FormScreen title={t('billingAdmin.reminder.title')} form={form}>
      <ReminderPreview
        reminderTemplate={template}
        bankDetails={bankDetails}
        companyName={settings.companyName}
      />
      <TextField
        multiline
        numberOfLines={TEMPLATE_LINE_COUNT}
        control={form.control}
        name="reminderTemplate"
        label={t('billingAdmin.reminder.message')}
        onSelectionChange={event => setSelection(event.nativeEvent.selection)}
      />
      <FieldFrame label={t('billingAdmin.reminder.insert')}>
        <Row wrap>
          {REMINDER_PLACEHOLDERS.map(name => (
            <Button
              key={name}
              variant="secondary"
              label={t(`billing.reminder.placeholders.${name}`)}
              onPress={() => insertPlaceholder(name)}
            />
          ))}
        </Row>
      </FieldFrame>
      <TextField
        isOptional
        multiline
        control={form.control}
        name="bankDetails"
        label={t('billing.reminder.placeholders.bank')}
        placeholder={t('billingAdmin.reminder.bankPlaceholder')}
        hint={t('billingAdmin.reminder.bankHint')}
      />
      {template !== getDefaultReminderTemplate() && (
        <Button
          variant="link"
          icon="restore"
          label={t('billingAdmin.reminder.reset')}
          onPress={resetTemplate}
        />
      )}
    </FormScreen>
  );
}
