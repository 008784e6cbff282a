import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import { joinDetails } from '@/shared/format/text';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Icon } from '@/shared/ui/Icon';
import { Avatar } from '@/shared/ui/IconSquare';
import { Summary } from '@/shared/ui/ListRow';
import { PagedList } from '@/shared/ui/PagedList';

import { MonthTotals } from './MonthTotals';
import { formatWorkedHours } from '../appearance';

export function BoardMonthList({ month }: { month: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePagedQuery('getAttendanceSummary', { month });
  const items = query.items?.map(item => ({ ...item, id: item.user.id }));
  return (
    <PagedList
      query={{ ...query, items }}
      scrollResetKey={month}
      renderItem={({ user, counts }) => (
        <Card onPress={() => navigation.navigate('StaffAttendance', { userId: user.id, month })}>
          <Summary
            leading={<Avatar name={user.displayName} tone={user.active ? 'brand' : 'neutral'} />}
            title={user.displayName}
            subtitle={joinDetails(
              t(`common.roles.${user.role}`),
              t('attendance.month.workedFor', {
                duration: formatWorkedHours(counts.workedMinutes),
              }),
            )}
            trailing={<Icon name="chevron-right" color="secondaryText" />}
          />
          <MonthTotals counts={counts} />
        </Card>
      )}
      empty={<EmptyState icon="calendar-blank-outline" title={t('attendance.month.empty')} />}
    />
  );
}
