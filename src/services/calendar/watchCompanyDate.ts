import { api } from '@/services/api';
import { TAGS } from '@/services/api/tags';
import { getOfflineData } from '@/services/offline/useOfflineData';
import type { AppStore } from '@/services/store/createAppStore';
import {
  companyDateChanged,
  selectCompanyDate,
  selectIsForeground,
} from '@/services/store/deviceStatusSlice';
import type { RootState } from '@/services/store/types';
import { watchState } from '@/services/store/watchState';
import { toCompanyDate } from '@/shared/format/companyDate';

const CHECK_INTERVAL_MS = 10_000;
/** How far the phone's clock may be ahead of the server's, whose date then changes later. */
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

export function selectCompanyTimeZone(state: RootState): string | undefined {
  return getOfflineData(state, 'companySettings')?.timeZone;
}

/** Keeps `companyDate` current, and refetches every query when midnight passes in the foreground. */
export function watchCompanyDate(store: AppStore): () => void {
  let skewTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns whether the date changed. */
  function updateDate(): boolean {
    const date = toCompanyDate(undefined, selectCompanyTimeZone(store.getState()));
    if (date === selectCompanyDate(store.getState())) return false;
    store.dispatch(companyDateChanged(date));
    return true;
  }

  function refetchQueries(): void {
    store.dispatch(api.util.invalidateTags([...TAGS]));
  }

  function checkForMidnight(): void {
    if (!updateDate()) return;
    refetchQueries();
    clearTimeout(skewTimer);
    skewTimer = setTimeout(refetchQueries, MAX_CLOCK_SKEW_MS);
  }

  const stopFunctions = [
    watchState(store, selectCompanyTimeZone, () => void updateDate()),
    watchState(store, selectIsForeground, isForeground => {
      if (!isForeground) return;
      // The return to the foreground refetches every query already.
      updateDate();
      const checkTimer = setInterval(checkForMidnight, CHECK_INTERVAL_MS);
      return () => {
        clearInterval(checkTimer);
        clearTimeout(skewTimer);
      };
    }),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
