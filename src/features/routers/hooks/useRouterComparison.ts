import { useEffect, useState } from 'react';

import {
  type ListRouterMismatchesApiArg,
  useDiscardRouterComparisonMutation,
} from '@/services/api';

import { useMismatches } from './useMismatches';

/**
 * Lists the mismatches of a comparison that is new when the screen opens and at each `refetch`.
 * A failure to discard the previous comparison shows as the list's error, or as its `comparedAt`.
 */
export function useRouterComparison(args: ListRouterMismatchesApiArg) {
  const { routerId } = args;
  const [discardComparison] = useDiscardRouterComparisonMutation();
  const [isStarted, setIsStarted] = useState(false);
  const query = useMismatches(args, { skip: !isStarted, refetchOnMountOrArgChange: true });
  useEffect(() => {
    void discardComparison({ routerId }).then(() => setIsStarted(true));
  }, [discardComparison, routerId]);

  async function refetch() {
    if (!isStarted) return;
    await discardComparison({ routerId });
    await query.refetch();
  }

  // The previous result may list what a fix has just corrected, so it does not outlast a failure.
  if (query.isOutdated && query.error) {
    return { ...query, items: undefined, firstPage: undefined, refetch };
  }
  return { ...query, refetch };
}
