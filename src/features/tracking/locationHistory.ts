import type { LocationHistoryPoint } from '@/services/api';
import type { Coordinates } from '@/services/device/location';
import { getDistanceM } from '@/shared/location/getDistanceM';

/** Positions this close together are one location: the worst accuracy that the server accepts. */
const STOP_RADIUS_M = 100;
const MIN_STOP_MS = 10 * 60_000;
/** Longer than the longest GPS interval. */
const MIN_GAP_MS = 15 * 60_000;

export interface HistoryEvent extends Coordinates {
  kind: 'stop' | 'gap';
  startAt: string;
  endAt: string;
}

interface Cluster {
  first: LocationHistoryPoint;
  last: LocationHistoryPoint;
}

function getElapsedMs(from: LocationHistoryPoint, to: LocationHistoryPoint): number {
  return Date.parse(to.at) - Date.parse(from.at);
}

/** Groups consecutive points that are at one location, with no gap between them. */
function clusterPoints(points: LocationHistoryPoint[]): Cluster[] {
  const clusters: Cluster[] = [];
  for (const point of points) {
    const cluster = clusters.at(-1);
    const isSameLocation = cluster && getDistanceM(cluster.first, point) <= STOP_RADIUS_M;
    if (isSameLocation && getElapsedMs(cluster.last, point) < MIN_GAP_MS) cluster.last = point;
    else clusters.push({ first: point, last: point });
  }
  return clusters;
}

function createEvent(
  kind: HistoryEvent['kind'],
  from: LocationHistoryPoint,
  to: LocationHistoryPoint,
): HistoryEvent {
  return { kind, lat: from.lat, lng: from.lng, startAt: from.at, endAt: to.at };
}

/** Returns the stops and gaps in order, and the distance without the GPS noise of standing still. */
export function summarizeHistory(points: LocationHistoryPoint[]) {
  const clusters = clusterPoints(points);
  const events: HistoryEvent[] = [];
  let distanceM = 0;
  clusters.forEach(({ first, last }, index) => {
    if (getElapsedMs(first, last) >= MIN_STOP_MS) events.push(createEvent('stop', first, last));
    const next = clusters[index + 1]?.first;
    if (!next) return;
    if (getElapsedMs(last, next) >= MIN_GAP_MS) events.push(createEvent('gap', last, next));
    distanceM += getDistanceM(first, next);
  });
  return { events, distanceM };
}
