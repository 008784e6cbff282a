import type { Coordinates } from '@/services/device/location';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An equirectangular projection, which matches Mercator near the equator. */
export interface Camera {
  center: Coordinates;
  pixelsPerDegree: number;
}

const MAX_PIXELS_PER_DEGREE = 60_000;
const FOCUS_FILL_RATIO = 0.65;
const DEFAULT_CENTER: Coordinates = { lat: -6.9312, lng: 107.7178 };

function getRange(values: number[]): { middle: number; span: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { middle: (minimum + maximum) / 2, span: maximum - minimum };
}

export function fitCamera(focus: Coordinates[], size: Size): Camera {
  const points = focus.length > 0 ? focus : [DEFAULT_CENTER];
  const lat = getRange(points.map(point => point.lat));
  const lng = getRange(points.map(point => point.lng));
  return {
    center: { lat: lat.middle, lng: lng.middle },
    pixelsPerDegree: Math.min(
      MAX_PIXELS_PER_DEGREE,
      (size.width * FOCUS_FILL_RATIO) / lng.span,
      (size.height * FOCUS_FILL_RATIO) / lat.span,
    ),
  };
}

/** Returns the camera after its map has been dragged by `offset` pixels. */
export function panCamera({ center, pixelsPerDegree }: Camera, offset: Point): Camera {
  return {
    center: {
      lat: center.lat + offset.y / pixelsPerDegree,
      lng: center.lng - offset.x / pixelsPerDegree,
    },
    pixelsPerDegree,
  };
}

export function projectCoordinates(coordinates: Coordinates, camera: Camera, size: Size): Point {
  return {
    x: size.width / 2 + (coordinates.lng - camera.center.lng) * camera.pixelsPerDegree,
    y: size.height / 2 - (coordinates.lat - camera.center.lat) * camera.pixelsPerDegree,
  };
}
