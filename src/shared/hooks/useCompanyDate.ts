import { selectCompanyTimeZone } from '@/services/calendar/watchCompanyDate';
import { selectCompanyDate } from '@/services/store/deviceStatusSlice';
import { useAppSelector } from '@/services/store/hooks';

export function useCompanyTimeZone(): string | undefined {
  return useAppSelector(selectCompanyTimeZone);
}

/** Today as `YYYY-MM-DD` in the company's time zone. The component renders again at midnight. */
export function useCompanyDate(): string {
  return useAppSelector(selectCompanyDate);
}
