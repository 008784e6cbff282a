import { useGetPlanSubscriberCountsQuery } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';

export function usePlanList() {
  const plans = usePagedQuery('listPlans', {});
  const countQuery = useGetPlanSubscriberCountsQuery();
  return {
    plans: { ...plans, refetch: () => Promise.all([plans.refetch(), countQuery.refetch()]) },
    countByPlanId: countQuery.data?.countByPlanId,
  };
}
