import { useMemo } from 'react';

import { useOfflineData } from '@/services/offline/useOfflineData';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { useActionsSince } from '@/services/sync';

import { listLocalInvoices } from '../localInvoices';

/** The offline cache's accounts. `data` is undefined for an administrator, who has none. */
export function useCachedAccounts() {
  const { role } = useCurrentUser();
  return useOfflineData('collectionAccounts', { skip: role !== 'collector' });
}

export function useLocalInvoices() {
  const accounts = useCachedAccounts();
  const actions = useActionsSince(0);
  const invoices = useMemo(
    () => accounts.data && listLocalInvoices(accounts.data, actions),
    [accounts.data, actions],
  );
  return { accounts, invoices };
}
