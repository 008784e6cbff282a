import type { AttendanceBoardState, AttendanceRecordResponse } from '@/services/api';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Card } from '@/shared/ui/Card';
import { Summary, type SummaryProps } from '@/shared/ui/ListRow';

import { RecordMarks } from './RecordMarks';
import { StateBadge } from './StateBadge';

interface RecordCardProps extends Pick<SummaryProps, 'leading' | 'title' | 'subtitle'> {
  userId: string;
  date: string;
  state: AttendanceBoardState;
  record: AttendanceRecordResponse | null;
}

/** One person's date in a list. It opens that date. */
export function RecordCard({ userId, date, state, record, ...summary }: RecordCardProps) {
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('AttendanceDay', { userId, date })}>
      <Summary {...summary} badge={<StateBadge state={state} />} />
      <RecordMarks record={record} />
    </Card>
  );
}
