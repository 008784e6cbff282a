import { useTranslation } from 'react-i18next';

import type { AttendanceCounts } from '@/services/api';
import { Badge } from '@/shared/ui/Badge';
import { Row } from '@/shared/ui/Layout';

import { STATE_APPEARANCE } from '../appearance';

const STATES_BY_COUNT = [
  ['onTimeCount', 'on_time'],
  ['lateCount', 'late'],
  ['absentCount', 'absent'],
  ['leaveCount', 'on_leave'],
] as const;

/** A month's counts, which are also the calendar's legend. */
export function MonthTotals({ counts }: { counts: AttendanceCounts }) {
  const { t } = useTranslation();
  const presentStates = STATES_BY_COUNT.filter(([name]) => counts[name] > 0);
  if (presentStates.length === 0 && counts.needsReviewCount === 0) return null;
  return (
    <Row wrap>
      {presentStates.map(([name, state]) => (
        <Badge
          key={name}
          tone={STATE_APPEARANCE[state].tone}
          icon={STATE_APPEARANCE[state].mark}
          label={t(`attendance.counts.${name}`, { count: counts[name] })}
        />
      ))}
      {counts.needsReviewCount > 0 && (
        <Badge
          tone="danger"
          icon="flag-outline"
          label={t('attendance.counts.needsReviewCount', { count: counts.needsReviewCount })}
        />
      )}
    </Row>
  );
}
