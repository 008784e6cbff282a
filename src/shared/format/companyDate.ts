import moment, { type MomentInput } from 'moment';

import { toLocalDate } from './dates';

/** Indonesia has no daylight saving time, and Hermes has no reliable time zone database. */
const UTC_OFFSETS: Partial<Record<string, string>> = {
  'Asia/Jakarta': '+07:00',
  'Asia/Pontianak': '+07:00',
  'Asia/Makassar': '+08:00',
  'Asia/Jayapura': '+09:00',
};

/** `YYYY-MM-DD` in `timeZone`, or in the phone's time zone if that is not an Indonesian one. */
export function toCompanyDate(time: MomentInput, timeZone: string | undefined): string {
  const utcOffset = timeZone && UTC_OFFSETS[timeZone];
  return toLocalDate(utcOffset ? moment(time).utcOffset(utcOffset) : time);
}
