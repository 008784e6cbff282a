import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toPeriod } from '@/shared/format/dates';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Chips } from '@/shared/ui/Chips';
import { IconButton } from '@/shared/ui/IconButton';
import { MonthPicker } from '@/shared/ui/MonthPicker';
import { Screen } from '@/shared/ui/Screen';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';

import { BoardMonthList } from '../components/BoardMonthList';
import { BoardReviewList } from '../components/BoardReviewList';
import { BoardTodayList } from '../components/BoardTodayList';
import { ExportButton } from '../components/ExportButton';
import { useAttendanceBoard } from '../hooks/useAttendanceBoard';

type Segment = 'today' | 'month' | 'review';

export function AttendanceBoardScreen({ navigation, route }: StackScreenProps<'AttendanceBoard'>) {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<Segment>(route.params?.segment ?? 'today');
  const [selectedMonth, setMonth] = useState<string>();
  const model = useAttendanceBoard(route.params?.filter);
  const { board } = model;
  const currentMonth = toPeriod(board?.date);
  const month = selectedMonth ?? currentMonth;
  const reviewLabel = [t('attendance.board.review'), board?.needsReviewCount];

  const toolbar = (
    <>
      <SegmentedControl<Segment>
        value={segment}
        onChange={setSegment}
        options={[
          { value: 'today', label: t('attendance.today') },
          { value: 'month', label: t('attendance.board.month') },
          { value: 'review', label: reviewLabel.filter(Boolean).join(' ') },
        ]}
      />
      {segment === 'today' && model.hasStaff && (
        <Chips
          accessibilityLabel={t('common.filters')}
          value={model.filter}
          onChange={model.setFilter}
          options={model.filterCounts.map(({ value, count }) => ({
            value,
            label: `${t(value === 'all' ? 'common.all' : `attendance.states.${value}`)} ${count}`,
          }))}
        />
      )}
      {segment === 'month' && (
        <MonthPicker value={month} maxPeriod={currentMonth} onChange={setMonth} />
      )}
    </>
  );

  return (
    <Screen
      title={t('attendance.title')}
      toolbar={toolbar}
      actions={
        <>
          {segment === 'month' && <ExportButton month={month} />}
          <IconButton
            icon="calendar-clock-outline"
            label={t('attendance.schedules.title')}
            onPress={() => navigation.navigate('Schedules')}
          />
        </>
      }
    >
      {segment === 'today' && <BoardTodayList model={model} />}
      {segment === 'month' && <BoardMonthList month={month} />}
      {segment === 'review' && <BoardReviewList />}
    </Screen>
  );
}
