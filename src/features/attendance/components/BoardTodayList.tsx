import { useTranslation } from 'react-i18next';

import type { AttendanceBoard } from '@/services/api';
import { describeDayOff } from '@/shared/attendance/describeAttendance';
import { NobodyInFilter } from '@/shared/attendance/NobodyInFilter';
import { formatLongDate } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { Card } from '@/shared/ui/Card';
import { Avatar } from '@/shared/ui/IconSquare';
import { PagedList } from '@/shared/ui/PagedList';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { SectionHeader } from '@/shared/ui/Section';

import { NoFieldStaff } from './NoFieldStaff';
import { RecordCard } from './RecordCard';
import { describeLateness, describeTimes, STATE_APPEARANCE } from '../appearance';
import type { AttendanceBoardModel } from '../hooks/useAttendanceBoard';

function PresenceCard({ board: { date, counts } }: { board: AttendanceBoard }) {
  const { t } = useTranslation();
  const count = counts.onTime + counts.late;
  const total = count + counts.notYet + counts.absent;
  const label = t(total > 0 ? 'attendance.board.presence' : 'attendance.board.nobodyExpected', {
    count,
    total,
  });
  return (
    <Card>
      <SectionHeader title={formatLongDate(date)} caption={label} />
      {total > 0 && <ProgressBar fraction={count / total} label={label} />}
    </Card>
  );
}

export function BoardTodayList({ model }: { model: AttendanceBoardModel }) {
  const { t } = useTranslation();
  const { query, board, hasStaff, filter, setFilter } = model;
  return (
    <PagedList
      query={query}
      scrollResetKey={filter}
      header={board && hasStaff && <PresenceCard board={board} />}
      renderItem={({ user, state, record, dayOff }) => (
        <RecordCard
          userId={user.id}
          date={record?.date ?? board?.date ?? ''}
          state={state}
          record={record}
          leading={<Avatar name={user.displayName} tone={STATE_APPEARANCE[state].tone} />}
          title={user.displayName}
          subtitle={joinDetails(
            t(`common.roles.${user.role}`),
            describeTimes(record) ?? (dayOff && describeDayOff(dayOff)),
            describeLateness(record),
          )}
        />
      )}
      empty={
        hasStaff ? <NobodyInFilter onClearFilter={() => setFilter('all')} /> : <NoFieldStaff />
      }
    />
  );
}
