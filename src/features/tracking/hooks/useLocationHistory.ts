import { api, type LocationHistory } from '@/services/api';
import { usePollingInterval } from '@/shared/hooks/usePollingInterval';

const POLLING_INTERVAL_MS = 60_000;

const historyApi = api.injectEndpoints({
  endpoints: build => ({
    /** Has no tag: anyone's ping invalidates `tracking`, and a response has up to 3,000 points. */
    pollLocationHistory: build.query<LocationHistory, { userId: string; date: string }>({
      query: ({ userId, date }) => ({
        url: `/staff-locations/${userId}/history`,
        params: { date },
      }),
    }),
  }),
});

export function useLocationHistory(userId: string, date: string) {
  const { currentData } = historyApi.endpoints.pollLocationHistory.useQueryState({ userId, date });
  // The phone's date cannot decide this: a record stays open past midnight, in the company's time zone.
  const isRecordOpen = Boolean(currentData?.checkInAt && !currentData.checkOutAt);
  const pollingInterval = usePollingInterval(isRecordOpen ? POLLING_INTERVAL_MS : 0);
  return historyApi.usePollLocationHistoryQuery(
    { userId, date },
    { refetchOnMountOrArgChange: true, pollingInterval },
  );
}
