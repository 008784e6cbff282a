import { useTranslation } from 'react-i18next';

import {
  fieldLimits,
  type SubscriberResponse,
  useDeleteSubscriberMutation,
  useReactivateSubscriberMutation,
  useTerminateSubscriberMutation,
} from '@/services/api';
import { formatRupiah } from '@/shared/format/money';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { useToast } from '@/shared/overlay/ToastProvider';

/** An administrator's actions that end or resume a subscription. Each opens its dialog. */
export function useSubscriberActions(subscriber: SubscriberResponse) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const [terminateSubscriber] = useTerminateSubscriberMutation();
  const [reactivateSubscriber] = useReactivateSubscriberMutation();
  const [deleteSubscriber] = useDeleteSubscriberMutation();
  const { id: subscriberId, name, status, outstandingBalance } = subscriber;
  const isLinked = Boolean(subscriber.routerId && subscriber.pppUsername);
  const messageKey = isLinked ? 'linkedMessage' : 'message';

  function confirmTermination() {
    confirm({
      icon: 'account-cancel-outline',
      tone: 'danger',
      title: t('subscribers.terminate.title', { name }),
      message: t(`subscribers.terminate.${messageKey}`),
      confirmLabel: t('subscribers.terminate.action'),
      input: {
        label: t('common.reason'),
        placeholder: t('subscribers.terminate.reasonPlaceholder'),
        limits: fieldLimits.TerminateRequest.reason,
      },
      async onConfirm(reason) {
        await terminateSubscriber({ subscriberId, terminateRequest: { reason } }).unwrap();
        toast.showSuccess(t('subscribers.terminate.done'));
      },
    });
  }

  function confirmReactivation() {
    confirm({
      icon: 'account-reactivate-outline',
      tone: 'success',
      title: t('subscribers.reactivate.title', { name }),
      message: t(`subscribers.reactivate.${messageKey}`),
      confirmLabel: t('subscribers.reactivate.action'),
      async onConfirm() {
        await reactivateSubscriber({ subscriberId }).unwrap();
        toast.showSuccess(t('subscribers.reactivate.done'));
      },
    });
  }

  function explainDeletionRefusal() {
    confirm({
      icon: 'cash-lock',
      tone: 'warning',
      title: t('subscribers.delete.refusedTitle', { name }),
      message: t('subscribers.delete.refusedMessage', { amount: formatRupiah(outstandingBalance) }),
      confirmLabel: t('subscribers.delete.seeInvoices'),
      cancelLabel: t('common.close'),
      onConfirm: () =>
        navigation.navigate('InvoiceList', { title: name, filters: { subscriberId } }),
    });
  }

  /** Closes the form and the detail screen below it, which would both show a missing record. */
  function closeSubscriberScreens() {
    const { routes } = navigation.getState();
    const screenCount = [...routes]
      .reverse()
      .findIndex(route => route.name !== 'SubscriberDetail' && route.name !== 'SubscriberForm');
    navigation.pop(screenCount);
  }

  function confirmDeletion() {
    if (outstandingBalance > 0) return explainDeletionRefusal();
    const staysConnected = isLinked && status === 'active';
    confirm({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('subscribers.delete.title', { name }),
      message: t(`subscribers.delete.${staysConnected ? 'connectedMessage' : 'message'}`),
      confirmLabel: t('common.delete'),
      async onConfirm() {
        await deleteSubscriber({ subscriberId }).unwrap();
        toast.showSuccess(t('subscribers.delete.done'));
        closeSubscriberScreens();
      },
    });
  }

  return { confirmTermination, confirmReactivation, confirmDeletion };
}
