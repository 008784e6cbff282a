import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { MAX_PAGE_SIZE } from '@/config';
import { type HolidayResponse, useDeleteHolidayMutation } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { toLocalDate } from '@/shared/format/dates';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Summary } from '@/shared/ui/ListRow';
import { PagedList } from '@/shared/ui/PagedList';

import { DateTile } from './DateTile';
import { DeleteDayOffButton } from './DeleteDayOffButton';

/** Given `holidays` latest first, returns the upcoming ones soonest first, then the past ones. */
function sortUpcomingFirst(holidays: HolidayResponse[]): HolidayResponse[] {
  const today = toLocalDate();
  const upcomingHolidays = holidays.filter(({ date }) => date >= today).reverse();
  return [...upcomingHolidays, ...holidays.filter(({ date }) => date < today)];
}

export function HolidayList({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  const [deleteHoliday] = useDeleteHolidayMutation();
  // The largest page, so that the first one holds every upcoming holiday.
  const query = usePagedQuery('listHolidays', { limit: MAX_PAGE_SIZE });
  return (
    <PagedList
      query={{ ...query, items: query.items && sortUpcomingFirst(query.items) }}
      renderItem={({ id, name, date }) => (
        <Card>
          <Summary
            leading={<DateTile date={date} tone={date < toLocalDate() ? 'neutral' : 'accent'} />}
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
