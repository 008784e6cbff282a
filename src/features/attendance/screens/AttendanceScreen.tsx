import { useTranslation } from 'react-i18next';

import { TrackingWarnings } from '@/shared/attendance/TrackingWarnings';
import { SyncBanner } from '@/shared/sync/SyncBanner';
import { Card } from '@/shared/ui/Card';
import { MonthPicker } from '@/shared/ui/MonthPicker';
import { QueryContent, QueryFallback } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';
import { spacing } from '@/theme';

import { ClockCard } from '../components/ClockCard';
import { MonthCalendar } from '../components/MonthCalendar';
import { MonthTotals } from '../components/MonthTotals';
import { TodayCard } from '../components/TodayCard';
import { useOwnAttendance } from '../hooks/useOwnAttendance';

export function AttendanceScreen() {
  const { t } = useTranslation();
  const { todayQuery, monthQuery, month, currentMonth, setMonth } = useOwnAttendance();
  const monthData = monthQuery.currentData;
  return (
    <Screen title={t('attendance.title')}>
      <QueryContent query={todayQuery} banner={<SyncBanner />}>
        {attendance => (
          <>
            {attendance.phase === 'checkedIn' && <TrackingWarnings />}
            <ClockCard attendance={attendance} />
            <TodayCard attendance={attendance} />
            <Card style={{ paddingTop: spacing.xs }}>
              <MonthPicker value={month} maxPeriod={currentMonth} onChange={setMonth} />
              {monthData ? (
                <>
                  <MonthCalendar month={monthData} />
                  <MonthTotals counts={monthData.counts} />
                </>
              ) : (
                <QueryFallback compact query={monthQuery} />
              )}
            </Card>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
