import { useAppSelector } from '@/services/store/hooks';
import { selectPendingActions } from '@/services/sync';

/** True while a payment for one of `invoiceIds` is on this phone but not yet on the server. */
export function useHasPendingPayment(invoiceIds: string[]): boolean {
  return useAppSelector(state =>
    selectPendingActions(state).some(
      action => action.kind === 'payment' && invoiceIds.includes(action.payload.invoiceId),
    ),
  );
}
