import { api, useGetSubscriberQuery } from '@/services/api';
import { useAppDispatch } from '@/services/store/hooks';

/** Returns the subscriber's query, whose `refetch` also refreshes the sections that load their own data. */
export function useSubscriberDetail(subscriberId: string) {
  const dispatch = useAppDispatch();
  const query = useGetSubscriberQuery({ subscriberId });
  return {
    ...query,
    refetch() {
      dispatch(api.util.invalidateTags(['subscribers']));
      return query.refetch();
    },
  };
}
