import { i18n } from '@/i18n';

/** `150 m`, `1.2 km`. */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return `${roundedM} m`;
  const kilometres = (roundedM / 1000).toFixed(1);
  return `${i18n.language === 'id' ? kilometres.replace('.', ',') : kilometres} km`;
}
