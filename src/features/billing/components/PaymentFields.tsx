import moment from 'moment';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '@/services/session/useCurrentUser';
import { DateField, MoneyField, SegmentedField, SelectField } from '@/shared/form/fields';
import { formatRupiah } from '@/shared/format/money';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import { CollectorPicker } from '@/shared/pickers/StaffPicker';
import { Button } from '@/shared/ui/Button';
import { spacing } from '@/theme';

import { ProofInput } from './ProofInput';
import type { PaymentFormState } from '../hooks/usePaymentForm';

const METHODS = ['cash', 'transfer'] as const;
const MAX_TRANSFER_AGE_DAYS = 366;

export function PaymentFields({ state }: { state: PaymentFormState }) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const today = useCompanyDate();
  const { form, balance, selectedInvoices } = state;
  const { control } = form;
  const [amount, method, photoUri] = useWatch({
    control,
    name: ['amount', 'method', 'transfer.photoUri'],
  });
  const remainder = balance - Number(amount);

  function getAmountHint(): string | undefined {
    if (remainder <= 0) return undefined;
    const hint = t('billing.form.remainder', { amount: formatRupiah(remainder) });
    return selectedInvoices.length > 1 ? `${hint} ${t('billing.form.oldestFirst')}` : hint;
  }

  return (
    <>
      <MoneyField
        control={control}
        name="amount"
        label={t('billing.form.amount')}
        hint={getAmountHint()}
        isLarge
        selectTextOnFocus
        accessory={
          remainder !== 0 && (
            <View style={{ paddingRight: spacing.md }}>
              <Button
                variant="link"
                label={t('billing.form.payRest')}
                onPress={state.fillBalance}
              />
            </View>
          )
        }
      />
      <SegmentedField
        control={control}
        name="method"
        label={t('billing.form.method')}
        options={METHODS.map(value => ({ value, label: t(`billing.methods.${value}`) }))}
      />
      {method === 'transfer' && (
        <ProofInput
          photoUri={photoUri}
          onChange={uri => form.setValue('transfer.photoUri', uri, { shouldDirty: true })}
        />
      )}
      {isAdmin && method === 'transfer' && (
        <DateField
          control={control}
          name="transfer.date"
          label={t('billing.form.transferDate')}
          placeholder={t('billing.form.today')}
          minimumDate={moment(today).subtract(MAX_TRANSFER_AGE_DAYS, 'days').toDate()}
          maximumDate={moment(today).endOf('day').toDate()}
        />
      )}
      {isAdmin && (
        <SelectField
          control={control}
          name="collectorId"
          label={t('billing.form.receivedBy')}
          placeholder={t('billing.form.office')}
          Picker={CollectorPicker}
          isClearable
        />
      )}
    </>
  );
}
