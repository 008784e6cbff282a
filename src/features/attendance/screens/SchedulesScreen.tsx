import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/shared/navigation/types';
import { Button } from '@/shared/ui/Button';
import { Screen } from '@/shared/ui/Screen';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';

import { HolidayList } from '../components/HolidayList';
import { HolidaySheet } from '../components/HolidaySheet';
import { LeaveList } from '../components/LeaveList';
import { ScheduleList } from '../components/ScheduleList';

const SEGMENTS = ['shifts', 'holidays', 'leave'] as const;

export function SchedulesScreen({ navigation }: StackScreenProps<'Schedules'>) {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('shifts');
  const [isHolidaySheetOpen, setIsHolidaySheetOpen] = useState(false);

  function openForm() {
    if (segment === 'holidays') setIsHolidaySheetOpen(true);
    else navigation.navigate('LeaveForm');
  }

  return (
    <Screen
      title={t('attendance.schedules.title')}
      actions={
        segment !== 'shifts' && (
          <Button variant="pill" icon="plus" label={t('common.add')} onPress={openForm} />
        )
      }
      toolbar={
        <SegmentedControl
          value={segment}
          onChange={setSegment}
          options={SEGMENTS.map(value => ({
            value,
            label: t(`attendance.schedules.segments.${value}`),
          }))}
        />
      }
    >
      {segment === 'shifts' && <ScheduleList />}
      {segment === 'holidays' && <HolidayList onAdd={openForm} />}
      {segment === 'leave' && <LeaveList onAdd={openForm} />}
      {isHolidaySheetOpen && <HolidaySheet onClose={() => setIsHolidaySheetOpen(false)} />}
    </Screen>
  );
}
