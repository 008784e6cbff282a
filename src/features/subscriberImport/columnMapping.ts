import type { ImportField } from '@/services/api';
import type { IconName } from '@/shared/ui/Icon';

/** The field of each column in order, or null for an ignored column. */
export type ColumnMapping = (ImportField | null)[];

/** In the order in which the picker offers the fields. */
export const FIELD_ICONS: Record<ImportField, IconName> = {
  name: 'account-outline',
  number: 'pound',
  phone: 'phone-outline',
  address: 'home-outline',
  area: 'map-marker-radius-outline',
  plan: 'speedometer',
  price: 'cash',
  dueDay: 'calendar-clock-outline',
  arrears: 'cash-clock',
  billingStartPeriod: 'calendar-start-outline',
  status: 'account-check-outline',
  paymentStatus: 'cash-check',
  collector: 'account-cash-outline',
  router: 'router-network',
  pppUsername: 'key-outline',
  odp: 'lan',
  coordinates: 'map-marker-outline',
  lat: 'latitude',
  lng: 'longitude',
  notes: 'note-text-outline',
};

/** A field has one column, so the column that had `field` before becomes ignored. */
export function assignField(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field ? null : currentField;
  });
}
