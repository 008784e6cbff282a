import { useTranslation } from 'react-i18next';

import type { AttendanceRecordResponse } from '@/services/api';
import { Badge } from '@/shared/ui/Badge';
import { Row } from '@/shared/ui/Layout';

/** Whatever is unusual about a record. Renders nothing for an ordinary one. */
export function RecordMarks({ record }: { record: AttendanceRecordResponse | null }) {
  const { t } = useTranslation();
  if (!record) return null;
  const marks = (
    [
      ['clockTurnedBack', record.needsReview && record.clockTurnedBack, 'danger', 'flag-outline'],
      ['positionMocked', record.needsReview && record.positionMocked, 'danger', 'flag-outline'],
      [
        'positionMissing',
        record.needsReview && record.positionMissing,
        'warning',
        'map-marker-off-outline',
      ],
      [
        'offline',
        [record.checkInSource, record.checkOutSource].includes('offline'),
        'neutral',
        'cloud-off-outline',
      ],
      ['automatic', record.checkOutSource === 'automatic', 'warning', 'timer-alert-outline'],
      ['corrected', record.correctedAt !== null, 'accent', 'pencil-outline'],
    ] as const
  ).filter(([, isSet]) => isSet);
  if (marks.length === 0) return null;
  return (
    <Row wrap>
      {marks.map(([name, , tone, icon]) => (
        <Badge key={name} tone={tone} icon={icon} label={t(`attendance.marks.${name}`)} />
      ))}
    </Row>
  );
}
