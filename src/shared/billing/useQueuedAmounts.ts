import { usePendingActions } from '@/services/sync';

/** Sums a subscriber's queued payments. The server may already count those that are in doubt. */
export function useQueuedAmounts(subscriberId: string) {
  const payments = usePendingActions()
    .filter(action => action.kind === 'payment')
    .filter(({ payload }) => payload.subscriberId === subscriberId);
  const sumAmounts = (actions: typeof payments) =>
    actions.reduce((total, { payload }) => total + payload.amount, 0);
  return {
    unsentAmount: sumAmounts(payments.filter(payment => !payment.isInDoubt)),
    inDoubtAmount: sumAmounts(payments.filter(payment => payment.isInDoubt)),
  };
}
