import type { Region } from 'react-native-maps';

import type { Coordinates } from '@/services/device/location';

const INDONESIA: Region = { latitude: -2.5, longitude: 118, latitudeDelta: 20, longitudeDelta: 48 };
/** About 550 m, so that a single point shows its surrounding streets. */
const MIN_DELTA_DEGREES = 0.005;
const PADDING_RATIO = 1.5;

function fitAxis(values: number[], maxDelta: number): { center: number; delta: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const delta = Math.max((maximum - minimum) * PADDING_RATIO, MIN_DELTA_DEGREES);
  return { center: (minimum + maximum) / 2, delta: Math.min(delta, maxDelta) };
}

export function fitRegion(points: Coordinates[]): Region {
  if (points.length === 0) return INDONESIA;
  const latitudes = points.map(point => point.lat);
  const longitudes = points.map(point => point.lng);
  const lat = fitAxis(latitudes, 180);
  const lng = fitAxis(longitudes, 360);
  return {
    latitude: lat.center,
    longitude: lng.center,
    latitudeDelta: lat.delta,
    longitudeDelta: lng.delta,
  };
}
