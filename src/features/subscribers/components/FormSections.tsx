/** The optional fields of the subscriber form, by topic. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, MoneyField, SelectField, TextField } from '@/shared/form/fields';
import { RouterPicker } from '@/shared/pickers/RouterPicker';
import { CollectorPicker } from '@/shared/pickers/StaffPicker';
import { Column } from '@/shared/ui/Layout';
import { Section } from '@/shared/ui/Section';

import { AreaField } from './AreaField';
import { PinField } from './PinField';
import { DEFAULT_DUE_DAY, type SubscriberFormControl } from '../hooks/useSubscriberForm';

interface SectionProps {
  control: SubscriberFormControl;
}

function OptionalSection({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Section title={title} caption={t('subscribers.form.optional')}>
      <Column gap="lg">{children}</Column>
    </Section>
  );
}

export function ContactSection({ control }: SectionProps) {
  const { t } = useTranslation();
  return (
    <OptionalSection title={t('subscribers.sections.contact')}>
      <TextField
        control={control}
        name="phone"
        label={t('subscribers.fields.phone')}
        placeholder="0812-3456-7890"
        inputMode="tel"
      />
      <TextField
        control={control}
        name="address"
        label={t('subscribers.fields.address')}
        placeholder={t('subscribers.form.addressPlaceholder')}
        autoCapitalize="words"
      />
      <AreaField control={control} name="area" />
      <PinField control={control} />
    </OptionalSection>
  );
}

export function NetworkSection({ control }: SectionProps) {
  const { t } = useTranslation();
  return (
    <OptionalSection title={t('subscribers.sections.network')}>
      <SelectField
        isClearable
        control={control}
        name="routerId"
        Picker={RouterPicker}
        label={t('subscribers.fields.router')}
      />
      <TextField
        control={control}
        name="pppUsername"
        label={t('subscribers.fields.pppUsername')}
        hint={t('subscribers.form.pppUsernameHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="odp"
        label={t('subscribers.fields.odp')}
        hint={t('subscribers.form.odpHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </OptionalSection>
  );
}

export function BillingSection({ control }: SectionProps) {
  const { t } = useTranslation();
  return (
    <OptionalSection title={t('subscribers.sections.billing')}>
      <SelectField
        isClearable
        control={control}
        name="collectorId"
        Picker={CollectorPicker}
        label={t('subscribers.fields.collector')}
      />
      <TextField
        control={control}
        name="dueDay"
        label={t('subscribers.fields.dueDay')}
        placeholder={String(DEFAULT_DUE_DAY)}
        hint={t('subscribers.form.dueDayHint')}
        inputMode="numeric"
      />
      <MoneyField
        control={control}
        name="customPrice"
        label={t('subscribers.fields.customPrice')}
        hint={t('subscribers.form.customPriceHint')}
      />
      <DateField
        isOptional
        control={control}
        name="billingStartPeriod"
        mode="month"
        label={t('subscribers.fields.billingStartPeriod')}
        placeholder={t('subscribers.form.billingStartPlaceholder')}
        hint={t('subscribers.form.billingStartHint')}
      />
    </OptionalSection>
  );
}

export function RecordSection({ control, isNew }: SectionProps & { isNew: boolean }) {
  const { t } = useTranslation();
  return (
    <Section title={t('subscribers.sections.record')}>
      <TextField
        control={control}
        name="number"
        label={t('subscribers.fields.number')}
        isOptional={isNew}
        hint={isNew ? t('subscribers.form.numberHint') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        multiline
        isOptional
        control={control}
        name="notes"
        label={t('subscribers.fields.notes')}
      />
    </Section>
  );
}
