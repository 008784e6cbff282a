import moment from 'moment';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type BilledSubscriber, fieldLimits } from '@/services/api';
import { useAppDispatch } from '@/services/store/hooks';
import { enqueueAction } from '@/services/sync';
import { DateField, SegmentedField, TextField } from '@/shared/form/fields';
import { FormSheet } from '@/shared/form/FormSheet';
import { textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { addDays } from '@/shared/format/dates';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import { useToast } from '@/shared/overlay/ToastProvider';
import { Chips } from '@/shared/ui/Chips';

const OUTCOMES = ['not_home', 'promised'] as const;
const SUGGESTED_DAY_COUNTS = [1, 3, 7];

const schema = z.object({
  outcome: z.enum(OUTCOMES),
  promisedDate: z.string(),
  note: textRule(fieldLimits.VisitCreate.note),
});

interface VisitFormSheetProps {
  subscriber: BilledSubscriber;
  onClose: () => void;
}

export function VisitFormSheet({ subscriber, onClose }: VisitFormSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const today = useCompanyDate();
  const form = useAppForm({
    schema,
    defaultValues: { outcome: 'not_home', promisedDate: addDays(today, 1), note: '' },
    async onSubmit(values) {
      const payload = {
        ...values,
        promisedDate: values.outcome === 'promised' ? values.promisedDate : null,
        subscriberId: subscriber.id,
        subscriberName: subscriber.name,
      };
      await dispatch(enqueueAction({ kind: 'visit', payload }));
      toast.showSuccess(t('billing.visit.saved'));
      onClose();
    },
  });
  const { control } = form;
  const [outcome, promisedDate] = useWatch({ control, name: ['outcome', 'promisedDate'] });

  return (
    <FormSheet title={t('billing.visit.title')} form={form} onClose={onClose}>
      <SegmentedField
        control={control}
        name="outcome"
        label={t('billing.visit.outcome')}
        options={OUTCOMES.map(value => ({ value, label: t(`billing.visit.outcomes.${value}`) }))}
      />
      {outcome === 'promised' && (
        <>
          <DateField
            control={control}
            name="promisedDate"
            label={t('billing.visit.promisedDate')}
            hint={t('billing.visit.promisedHint')}
            minimumDate={moment(today).toDate()}
          />
          <Chips
            wrap
            accessibilityLabel={t('billing.visit.promisedDate')}
            options={SUGGESTED_DAY_COUNTS.map(count => ({
              value: addDays(today, count),
              label:
                count === 1 ? t('billing.visit.tomorrow') : t('billing.visit.inDays', { count }),
            }))}
            value={promisedDate}
            onChange={date => form.setValue('promisedDate', date, { shouldDirty: true })}
          />
        </>
      )}
      <TextField
        control={control}
        name="note"
        label={t('billing.visit.note')}
        isOptional
        multiline
      />
    </FormSheet>
  );
}
