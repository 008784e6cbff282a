import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type IsolationPolicyResponse, useUpdateIsolationPolicyMutation } from '@/services/api';
import { DateField, SwitchField } from '@/shared/form/fields';
import { FormSheet } from '@/shared/form/FormSheet';
import { optionalRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import { useToast } from '@/shared/overlay/ToastProvider';
import { ListGroup } from '@/shared/ui/ListRow';

const schema = z.object({
  isolationDeferredUntil: optionalRule(z.string()),
  isolationExempt: z.boolean(),
});

interface IsolationPolicySheetProps {
  subscriberId: string;
  policy: IsolationPolicyResponse;
  onClose: () => void;
}

export function IsolationPolicySheet({ subscriberId, policy, onClose }: IsolationPolicySheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [updatePolicy] = useUpdateIsolationPolicyMutation();
  const today = useCompanyDate();
  const form = useAppForm({
    schema,
    defaultValues: {
      isolationDeferredUntil: policy.isolationDeferredUntil ?? '',
      isolationExempt: policy.isolationExempt,
    },
    async onSubmit(_values, { changes }) {
      await updatePolicy({ subscriberId, isolationPolicyUpdate: changes }).unwrap();
      toast.showSuccess(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet title={t('billingAdmin.isolation.title')} form={form} onClose={onClose}>
      <DateField
        isOptional
        control={form.control}
        name="isolationDeferredUntil"
        label={t('billingAdmin.policy.promise')}
        hint={t('billingAdmin.policy.promiseHint')}
        minimumDate={moment(today).toDate()}
        maximumDate={moment(today).add(1, 'year').toDate()}
      />
      <ListGroup>
        <SwitchField
          control={form.control}
          name="isolationExempt"
          label={t('billingAdmin.policy.exempt')}
          hint={t('billingAdmin.policy.exemptHint')}
        />
      </ListGroup>
    </FormSheet>
  );
}
