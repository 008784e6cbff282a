import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type IsolationRunResult,
  type IsolationSummary,
  useCreateIsolationRunMutation,
  useGetIsolationSummaryQuery,
  useUpdateSettingsMutation,
} from '@/services/api';
import { hasErrorCode } from '@/services/api/errors';
import { usePollingInterval } from '@/shared/hooks/usePollingInterval';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { useToast } from '@/shared/overlay/ToastProvider';

const POLLING_INTERVAL_MS = 30_000;

/** After `timeout`, the server may still be running the request. */
export type RunOutcome = IsolationRunResult | { status: 'timeout' };

export function useAutomaticIsolation() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const [updateSettings] = useUpdateSettingsMutation();
  const [createRun] = useCreateIsolationRunMutation();
  const [runOutcome, setRunOutcome] = useState<RunOutcome>();
  const pollingInterval = usePollingInterval(POLLING_INTERVAL_MS);
  const query = useGetIsolationSummaryQuery(undefined, {
    refetchOnMountOrArgChange: true,
    pollingInterval,
  });

  async function saveEnabled(automaticIsolationEnabled: boolean) {
    await updateSettings({ settingsUpdate: { automaticIsolationEnabled } }).unwrap();
    setRunOutcome(undefined);
  }

  function confirmEnabling(
    { dueCount, requiresConfirmation }: IsolationSummary,
    onEnabled?: () => void,
  ) {
    const messageKey = requiresConfirmation ? 'enableHeldMessage' : 'enableMessage';
    confirm({
      icon: 'shield-alert-outline',
      tone: dueCount > 0 ? 'danger' : 'brand',
      title: t('billingAdmin.isolation.enableTitle'),
      message: t(`billingAdmin.isolation.${messageKey}`, { count: dueCount }),
      confirmLabel: t('billingAdmin.isolation.enable'),
      async onConfirm() {
        await saveEnabled(true);
        toast.showSuccess(t('billingAdmin.isolation.enabled'));
        onEnabled?.();
      },
    });
  }

  function confirmDisabling() {
    confirm({
      icon: 'shield-off-outline',
      title: t('billingAdmin.isolation.disableTitle'),
      message: t('billingAdmin.isolation.disableMessage'),
      confirmLabel: t('billingAdmin.isolation.disable'),
      onConfirm: () => saveEnabled(false),
    });
  }

  async function startRun(confirmedCount: number) {
    try {
      setRunOutcome(await createRun({ body: { confirmedCount } }).unwrap());
    } catch (error) {
      if (!hasErrorCode(error, 'timeout')) throw error;
      setRunOutcome({ status: 'timeout' });
    }
  }

  function confirmRun({ dueCount }: IsolationSummary) {
    confirm({
      icon: 'lan-disconnect',
      tone: 'danger',
      title: t('billingAdmin.isolation.runTitle', { count: dueCount }),
      message: t('billingAdmin.isolation.runMessage'),
      confirmLabel: t('billingAdmin.isolation.isolate'),
      onConfirm: () => startRun(dueCount),
    });
  }

  return { query, pollingInterval, runOutcome, confirmEnabling, confirmDisabling, confirmRun };
}
