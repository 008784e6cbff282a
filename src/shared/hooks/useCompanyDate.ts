import { getOfflineData } from '@/services/offline/useOfflineData';
import { useAppSelector } from '@/services/store/hooks';
import { toCompanyDate } from '@/shared/format/companyDate';

export function useCompanyTimeZone(): string | undefined {
  return useAppSelector(state => getOfflineData(state, 'companySettings')?.timeZone);
}

/** Today as `YYYY-MM-DD` in the company's time zone, as of this render. */
export function useCompanyDate(): string {
  return toCompanyDate(undefined, useCompanyTimeZone());
}
