import type { Coordinates } from '@/services/device/location';
import { buildNavigationUrl } from '@/shared/contact/links';
import { useOpenLink } from '@/shared/contact/useOpenLink';

export function useOpenInMapApp(): (coordinates: Coordinates) => void {
  const openLink = useOpenLink();
  return ({ lat, lng }) => {
    const url = buildNavigationUrl({ lat, lng, address: '' });
    if (url) void openLink(url);
  };
}
