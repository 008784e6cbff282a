import { useTranslation } from 'react-i18next';

import type { LocalRecord } from '@/services/tracking/attendanceState';
import { formatTime, formatTimeSpan } from '@/shared/format/dates';
import { EMPTY_VALUE } from '@/shared/format/text';
import { Stats } from '@/shared/ui/Stats';

interface RecordStatsProps {
  record: LocalRecord | null;
  /** The end of the worked time while the record is open. */
  now: number;
}

export function RecordStats({ record, now }: RecordStatsProps) {
  const { t } = useTranslation();
  const { checkInAt, checkOutAt } = record ?? {};
  return (
    <Stats
      items={[
        {
          label: t('attendance.record.checkIn'),
          value: checkInAt ? formatTime(checkInAt) : EMPTY_VALUE,
        },
        {
          label: t('attendance.record.checkOut'),
          value: checkOutAt ? formatTime(checkOutAt) : EMPTY_VALUE,
        },
        {
          label: t('attendance.record.worked'),
          value: checkInAt ? formatTimeSpan(checkInAt, checkOutAt ?? now) : EMPTY_VALUE,
        },
      ]}
    />
  );
}
