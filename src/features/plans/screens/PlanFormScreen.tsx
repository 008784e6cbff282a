import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { type PlanResponse, useDeletePlanMutation, useGetPlanQuery } from '@/services/api';
import { MoneyField, SwitchField, TextField } from '@/shared/form/fields';
import { FormScreen } from '@/shared/form/FormScreen';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { useToast } from '@/shared/overlay/ToastProvider';
import { IconButton } from '@/shared/ui/IconButton';
import { ListGroup } from '@/shared/ui/ListRow';
import { QueryGate } from '@/shared/ui/QueryContent';

import { usePlanForm } from '../hooks/usePlanForm';

export function PlanFormScreen({ route }: StackScreenProps<'PlanForm'>) {
  const { t } = useTranslation();
  const query = useGetPlanQuery(route.params ?? skipToken);
  if (!route.params) return <PlanForm />;
  return (
    <QueryGate title={t('plans.editTitle')} query={query}>
      {plan => <PlanForm plan={plan} />}
    </QueryGate>
  );
}

function PlanForm({ plan }: { plan?: PlanResponse }) {
  const { t } = useTranslation();
  const form = usePlanForm(plan);
  const { control } = form;
  return (
    <FormScreen
      title={t(plan ? 'plans.editTitle' : 'plans.addTitle')}
      form={form}
      actions={plan?.subscriberCount === 0 && <DeletePlanButton plan={plan} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('plans.name')}
        placeholder={t('plans.namePlaceholder')}
        autoCapitalize="words"
      />
      <TextField control={control} name="speedMbps" label={t('plans.speed')} inputMode="numeric" />
      <MoneyField
        control={control}
        name="monthlyPrice"
        label={t('plans.monthlyPrice')}
        hint={plan && t('plans.priceHint')}
      />
      {plan && (
        <ListGroup>
          <SwitchField
            control={control}
            name="active"
            label={t('plans.offered')}
            hint={t('plans.offeredHint')}
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}

function DeletePlanButton({ plan }: { plan: PlanResponse }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const [deletePlan] = useDeletePlanMutation();

  function confirmDeletion() {
    confirm({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('plans.deleteTitle', { name: plan.name }),
      message: t('plans.deleteMessage'),
      confirmLabel: t('common.delete'),
      async onConfirm() {
        await deletePlan({ planId: plan.id }).unwrap();
        toast.showSuccess(t('plans.deleted'));
        navigation.goBack();
      },
    });
  }

  return (
    <IconButton icon="trash-can-outline" label={t('plans.delete')} onPress={confirmDeletion} />
  );
}
