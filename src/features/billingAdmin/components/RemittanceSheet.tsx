import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import {
  type CashBalanceResponse,
  fieldLimits,
  useCreateCashRemittanceMutation,
} from '@/services/api';
import { MoneyField, SwitchField, TextField } from '@/shared/form/fields';
import { FormSheet } from '@/shared/form/FormSheet';
import { textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { useToast } from '@/shared/overlay/ToastProvider';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { ListGroup } from '@/shared/ui/ListRow';
import { spacing } from '@/theme';

import { CollectorSummary } from './CollectorSummary';
import { describeRemittanceOutcome } from '../cash';
import { positiveMoneyRule } from '../limits';

const schema = z.object({
  amount: positiveMoneyRule(fieldLimits.CashRemittanceCreate.amount),
  note: textRule(fieldLimits.CashRemittanceCreate.note),
  acceptSurplus: z.boolean(),
});

export interface CashSheetProps {
  balance: CashBalanceResponse;
  onClose: () => void;
}

export function RemittanceSheet({ balance, onClose }: CashSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [createRemittance] = useCreateCashRemittanceMutation();
  const { collectorId, cashBalance } = balance;
  const form = useAppForm({
    schema,
    // `amount` starts empty so that the cash is counted, not assumed.
    defaultValues: { amount: '', note: '', acceptSurplus: false },
    async onSubmit(values, { idempotencyKey }) {
      const acceptSurplus = values.acceptSurplus && values.amount > cashBalance;
      const { balanceAfter } = await createRemittance({
        'Idempotency-Key': idempotencyKey,
        cashRemittanceCreate: { ...values, acceptSurplus, collectorId },
      }).unwrap();
      const { kind, amount } = describeRemittanceOutcome(balanceAfter);
      toast.showSuccess(t(`billingAdmin.cash.saved.${kind}`, { amount }));
      onClose();
    },
  });
  const { control } = form;
  const countedAmount = Number(useWatch({ control, name: 'amount' }));
  const outcome = describeRemittanceOutcome(cashBalance - countedAmount);

  function fillExpectedAmount() {
    form.setValue('amount', String(cashBalance), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      title={t('billingAdmin.cash.receive')}
      submitLabel={t('billingAdmin.cash.confirm')}
      form={form}
      onClose={onClose}
    >
      <CollectorSummary balance={balance} />
      <MoneyField
        isLarge
        control={control}
        name="amount"
        label={t('billingAdmin.cash.countedAmount')}
        accessory={
          cashBalance > 0 &&
          countedAmount === 0 && (
            <View style={{ marginRight: spacing.md }}>
              <Button
                variant="link"
                label={t('billingAdmin.cash.allThere')}
                onPress={fillExpectedAmount}
              />
            </View>
          )
        }
      />
      {countedAmount > 0 && (
        <Banner
          tone={outcome.tone}
          icon={outcome.icon}
          message={t(`billingAdmin.cash.preview.${outcome.kind}`, { amount: outcome.amount })}
        />
      )}
      {countedAmount > 0 && outcome.kind === 'surplus' && (
        <ListGroup>
          <SwitchField
            control={control}
            name="acceptSurplus"
            label={t('billingAdmin.cash.acceptSurplus')}
            hint={t('billingAdmin.cash.acceptSurplusHint')}
          />
        </ListGroup>
      )}
      <TextField isOptional control={control} name="note" label={t('billingAdmin.note')} />
    </FormSheet>
  );
}
