import type { Coordinates } from '@/services/device/location';
import { TOUCH_TARGET_SIZE } from '@/theme';

export interface Cluster<Member> {
  /** The position of the first member. */
  coordinates: Coordinates;
  members: [Member, ...Member[]];
}

/**
 * Groups the members whose markers would overlap at `pixelsPerDegree`, and skips those without a
 * position. Near the equator a degree of latitude is as long on the map as one of longitude.
 */
export function buildClusters<Member extends { position: Coordinates | null }>(
  members: Member[],
  pixelsPerDegree: number,
): Cluster<Member>[] {
  const minDistanceDegrees = TOUCH_TARGET_SIZE / pixelsPerDegree;
  const clusters: Cluster<Member>[] = [];
  for (const member of members) {
    const { position } = member;
    if (!position) continue;
    const cluster = clusters.find(
      ({ coordinates: { lat, lng } }) =>
        Math.hypot(lat - position.lat, lng - position.lng) < minDistanceDegrees,
    );
    if (cluster) cluster.members.push(member);
    else clusters.push({ coordinates: position, members: [member] });
  }
  return clusters;
}
