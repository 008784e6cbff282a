import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { useDeleteHolidayMutation } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { toLocalDate } from '@/shared/format/dates';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Summary } from '@/shared/ui/ListRow';
import { PagedList } from '@/shared/ui/PagedList';

import { DeleteDayOffButton } from './DeleteDayOffButton';

export function HolidayList({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  const [deleteHoliday] = useDeleteHolidayMutation();
  return (
    <PagedList
      query={usePagedQuery('listHolidays', {})}
      renderItem={({ id, name, date }) => (
        <Card>
          <Summary
            icon="calendar-star-outline"
            tone={date < toLocalDate() ? 'neutral' : 'accent'}
            title={name}
            subtitle={moment(date).format('dddd, D MMMM YYYY')}
            trailing={
              <DeleteDayOffButton
                name={name}
                onDelete={() => deleteHoliday({ holidayId: id }).unwrap()}
              />
            }
          />
        </Card>
      )}
      empty={
        <EmptyState
          icon="calendar-star-outline"
          title={t('attendance.holidays.emptyTitle')}
          message={t('attendance.holidays.emptyMessage')}
        >
          <Button icon="plus" label={t('attendance.holidays.add')} onPress={onAdd} />
        </EmptyState>
      }
    />
  );
}
