import { Platform } from 'react-native';

import { getCoordinates } from '@/shared/location/coordinates';

export interface Destination {
  address: string;
  lat: number | null;
  lng: number | null;
}

export function buildCallUrl(phone: string): string {
  return `tel:${phone}`;
}

/** `phone` is in E.164 form. */
export function buildWhatsAppUrl(phone: string, text?: string): string {
  const query = text ? `?text=${encodeURIComponent(text)}` : '';
  return `https://wa.me/${phone.replace(/\D/g, '')}${query}`;
}

/** Uses the pin, or else lets the map app search for the address. Null without either. */
export function buildNavigationUrl(destination: Destination): string | null {
  const pin = getCoordinates(destination);
  const query = pin ? `${pin.lat},${pin.lng}` : encodeURIComponent(destination.address);
  if (!query) return null;
  return Platform.OS === 'ios' ? `maps:?daddr=${query}` : `geo:0,0?q=${query}`;
}
