import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationHistory } from '@/services/api';
import type { Coordinates } from '@/services/device/location';
import { formatDuration, formatTime } from '@/shared/format/dates';
import type { IconName } from '@/shared/ui/Icon';
import type { Tone } from '@/theme';

import { summarizeHistory } from '../locationHistory';

/** A row of the timeline, and its marker. */
export interface TrailEntry {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  time: string;
  coordinates: Coordinates;
}

const APPEARANCE = {
  first: { icon: 'flag-outline', tone: 'success' },
  stop: { icon: 'pause', tone: 'accent' },
  gap: { icon: 'crosshairs-off', tone: 'warning' },
  last: { icon: 'account', tone: 'brand' },
} as const;

export function useTrailEntries({ points }: LocationHistory) {
  const { t } = useTranslation();
  const { events, distanceM } = useMemo(() => summarizeHistory(points), [points]);

  function listEndpoints(id: 'first' | 'last'): TrailEntry[] {
    const point = points.at(id === 'first' ? 0 : -1);
    if (!point || (id === 'first' && points.length === 1)) return [];
    const title = t(`tracking.trail.${id}`);
    return [{ ...APPEARANCE[id], id, title, time: formatTime(point.at), coordinates: point }];
  }

  const eventEntries = events.map(({ kind, startAt, endAt, ...coordinates }): TrailEntry => {
    const duration = formatDuration((Date.parse(endAt) - Date.parse(startAt)) / 1000);
    return {
      ...APPEARANCE[kind],
      id: `${kind}:${startAt}`,
      title: t(`tracking.trail.${kind}`, { duration }),
      time: `${formatTime(startAt)}–${formatTime(endAt)}`,
      coordinates,
    };
  });
  const entries = [...listEndpoints('first'), ...eventEntries, ...listEndpoints('last')];
  return { entries, distanceM };
}
