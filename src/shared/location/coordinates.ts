import type { Coordinates } from '@/services/device/location';

const DECIMAL_PLACE_COUNT = 6;
const POINT_DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
const COMMA_DECIMAL = String.raw`(-?\d{1,3},\d+)`;
const LINK_PAIR = String.raw`${POINT_DECIMAL}(?:,|%2C)(?:\+|%20|\s)*${POINT_DECIMAL}`;
const SEXAGESIMAL = String.raw`(\d{1,3})°\s*(\d{1,2})['′’]\s*(\d{1,2}(?:[.,]\d+)?)["″”]\s*`;

// In order of precedence: a link's `@` pair is only the centre of the sender's view.
const DECIMAL_PATTERNS = [
  String.raw`!3d${POINT_DECIMAL}!4d${POINT_DECIMAL}`,
  String.raw`[?&](?:q|query|ll|coordinate|daddr|destination)=(?:loc:)?${LINK_PAIR}`,
  String.raw`(?:/place/|/search/|geo:)${LINK_PAIR}`,
  String.raw`/@${LINK_PAIR}`,
  String.raw`^\(?${POINT_DECIMAL}[,;\s]+${POINT_DECIMAL}\)?$`,
  String.raw`^\(?${COMMA_DECIMAL}[,;\s]+${COMMA_DECIMAL}\)?$`,
].map(source => new RegExp(source, 'i'));
const SEXAGESIMAL_PATTERN = new RegExp(
  String.raw`^${SEXAGESIMAL}([NS])[,\s]*${SEXAGESIMAL}([EW])$`,
);

function parseDecimal(text = ''): number {
  return Number(text.replace(',', '.'));
}

function parseSexagesimal([degrees, minutes, seconds, hemisphere]: string[]): number {
  const magnitude = Number(degrees) + Number(minutes) / 60 + parseDecimal(seconds) / 3600;
  return hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

function findCoordinates(text: string): Coordinates | null {
  const decimals = DECIMAL_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  if (decimals) return { lat: parseDecimal(decimals[1]), lng: parseDecimal(decimals[2]) };
  const parts = SEXAGESIMAL_PATTERN.exec(text);
  if (!parts) return null;
  return { lat: parseSexagesimal(parts.slice(1, 5)), lng: parseSexagesimal(parts.slice(5)) };
}

/** Rounds to about 10 cm. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Number(lat.toFixed(DECIMAL_PLACE_COUNT)),
    lng: Number(lng.toFixed(DECIMAL_PLACE_COUNT)),
  };
}

/** Reads a latitude and longitude, or a maps link that contains them. Null for any other text. */
export function parseCoordinates(text: string): Coordinates | null {
  const coordinates = findCoordinates(text.trim().replaceAll('−', '-'));
  if (!coordinates || Math.abs(coordinates.lat) > 90 || Math.abs(coordinates.lng) > 180)
    return null;
  return roundCoordinates(coordinates);
}

/** `-6.931200, 107.717800`, which every map app accepts. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(DECIMAL_PLACE_COUNT)}, ${lng.toFixed(DECIMAL_PLACE_COUNT)}`;
}

/** Returns the pin of a record whose `lat` and `lng` are optional. */
export function getCoordinates(record: {
  lat?: number | null;
  lng?: number | null;
}): Coordinates | null {
  const { lat, lng } = record;
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}
