import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  fieldLimits,
  type PlanResponse,
  useCreatePlanMutation,
  useUpdatePlanMutation,
} from '@/services/api';
import { integerRule, moneyRule, textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useToast } from '@/shared/overlay/ToastProvider';

const limits = fieldLimits.PlanCreate;
const schema = z.object({
  name: textRule(limits.name),
  speedMbps: integerRule(limits.speedMbps),
  monthlyPrice: moneyRule(limits.monthlyPrice),
  active: z.boolean(),
});

/** Edits `plan`, or creates a plan without it. */
export function usePlanForm(plan?: PlanResponse) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [createPlan] = useCreatePlanMutation();
  const [updatePlan] = useUpdatePlanMutation();

  return useAppForm({
    schema,
    defaultValues: {
      name: plan?.name ?? '',
      speedMbps: String(plan?.speedMbps ?? ''),
      monthlyPrice: String(plan?.monthlyPrice ?? ''),
      active: plan?.active ?? true,
    },
    async onSubmit(values, { idempotencyKey, changes }) {
      const request = plan
        ? updatePlan({ planId: plan.id, planUpdate: changes })
        : createPlan({ 'Idempotency-Key': idempotencyKey, planCreate: values });
      await request.unwrap();
      toast.showSuccess(t('plans.saved'));
      navigation.goBack();
    },
  });
}
