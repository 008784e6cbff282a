import { i18n } from '@/i18n';
import type { Coordinates } from '@/services/device/location';

const EARTH_RADIUS_M = 6_371_000;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance in metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const scale = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(latitudeTerm + scale * longitudeTerm));
}

/** `150 m`, `1.2 km`. */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return `${roundedM} m`;
  const kilometres = (roundedM / 1000).toFixed(1);
  return `${i18n.language === 'id' ? kilometres.replace('.', ',') : kilometres} km`;
}

/** Returns the pin of a record whose `lat` and `lng` are optional. */
export function getCoordinates(record: {
  lat?: number | null;
  lng?: number | null;
}): Coordinates | null {
  const { lat, lng } = record;
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}
