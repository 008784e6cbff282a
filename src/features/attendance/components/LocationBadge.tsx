import { useTranslation } from 'react-i18next';

import type { Position } from '@/services/device/location';
import { MAX_ACCURACY_M } from '@/services/tracking/sampling';
import { formatDistance } from '@/shared/format/distance';
import { Badge } from '@/shared/ui/Badge';

/** `fix` is undefined while the search runs, and null when it found nothing. */
export function LocationBadge({ fix }: { fix: Position | null | undefined }) {
  const { t } = useTranslation();
  if (fix === undefined) {
    return <Badge tone="neutral" icon="crosshairs" label={t('attendance.location.searching')} />;
  }
  if (fix === null) {
    return <Badge tone="warning" icon="crosshairs-off" label={t('attendance.location.notFound')} />;
  }
  if (fix.accuracyM > MAX_ACCURACY_M) {
    const label = t('attendance.location.rough', { distance: formatDistance(fix.accuracyM) });
    return <Badge tone="warning" icon="crosshairs-question" label={label} />;
  }
  const label = t('attendance.location.found', { count: Math.ceil(fix.accuracyM) });
  return <Badge tone="success" icon="crosshairs-gps" label={label} />;
}
