import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type AttendanceDay, useGetAttendanceDayQuery } from '@/services/api';
import { describeShift } from '@/shared/attendance/describeAttendance';
import { DateField, SegmentedField, SwitchField, TextField } from '@/shared/form/fields';
import { FormScreen } from '@/shared/form/FormScreen';
import { formatLongDate } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Card } from '@/shared/ui/Card';
import { Avatar } from '@/shared/ui/IconSquare';
import { ListGroup, Summary } from '@/shared/ui/ListRow';
import { QueryGate } from '@/shared/ui/QueryContent';

import { useCorrectionForm } from '../hooks/useCorrectionForm';

function CorrectionForm({ day }: { day: AttendanceDay }) {
  const { t } = useTranslation();
  const form = useCorrectionForm(day);
  const { control } = form;
  const [wasAtWork, checkInTime, checkOutTime] = useWatch({
    control,
    name: ['wasAtWork', 'checkInAt', 'checkOutAt'],
  });

  function getCheckOutHint(): string | undefined {
    if (checkOutTime === '') return t('attendance.correction.openHint');
    return checkOutTime < checkInTime ? t('attendance.correction.nextDayHint') : undefined;
  }

  return (
    <FormScreen title={t('attendance.correction.title')} form={form}>
      <Card>
        <Summary
          leading={<Avatar name={day.user.displayName} />}
          title={day.user.displayName}
          subtitle={joinDetails(formatLongDate(day.date), describeShift(day))}
        />
      </Card>
      <SegmentedField
        control={control}
        name="wasAtWork"
        label={t('attendance.correction.presence')}
        options={[
          { value: true, label: t('attendance.correction.atWork') },
          { value: false, label: t('attendance.correction.notAtWork') },
        ]}
      />
      {wasAtWork && (
        <>
          <DateField
            control={control}
            name="checkInAt"
            mode="time"
            label={t('attendance.record.checkIn')}
          />
          <DateField
            isOptional
            control={control}
            name="checkOutAt"
            mode="time"
            label={t('attendance.record.checkOut')}
            hint={getCheckOutHint()}
          />
          <ListGroup>
            <SwitchField
              control={control}
              name="latenessExcused"
              label={t('attendance.correction.excuse')}
              hint={t('attendance.correction.excuseHint')}
            />
          </ListGroup>
        </>
      )}
      <TextField
        multiline
        control={control}
        name="reason"
        label={t('common.reason')}
        hint={t('attendance.correction.reasonHint')}
      />
    </FormScreen>
  );
}

export function AttendanceCorrectionScreen({ route }: StackScreenProps<'AttendanceCorrection'>) {
  const { t } = useTranslation();
  const query = useGetAttendanceDayQuery(route.params);
  return (
    <QueryGate title={t('attendance.correction.title')} query={query}>
      {day => <CorrectionForm day={day} />}
    </QueryGate>
  );
}
