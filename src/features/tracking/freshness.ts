import { LIVE_POSITION_MAX_AGE_SEC } from '@/config';
import type { StaffLocation } from '@/services/api';
import type { Tone } from '@/theme';

export type Freshness = 'live' | 'stale' | 'noPosition';

export interface TrackedPerson extends StaffLocation {
  id: string;
  freshness: Freshness;
}

export const FRESHNESS_TONES: Record<Freshness, Tone> = {
  live: 'success',
  stale: 'neutral',
  noPosition: 'warning',
};

/** `serverNow` is on the server's clock, as the position's time is. */
export function getFreshness({ position }: StaffLocation, serverNow: number): Freshness {
  if (!position) return 'noPosition';
  return serverNow - Date.parse(position.at) < LIVE_POSITION_MAX_AGE_SEC * 1000 ? 'live' : 'stale';
}
