import { useTranslation } from 'react-i18next';

import { type LeaveResponse, useDeleteLeaveMutation } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { formatDate, toLocalDate } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Avatar } from '@/shared/ui/IconSquare';
import { Summary } from '@/shared/ui/ListRow';
import { PagedList } from '@/shared/ui/PagedList';
import { Text } from '@/shared/ui/Text';

import { DeleteDayOffButton } from './DeleteDayOffButton';
import { countLeaveDays } from '../hooks/useLeaveForm';

function LeaveCard({ leave }: { leave: LeaveResponse }) {
  const { t } = useTranslation();
  const [deleteLeave] = useDeleteLeaveMutation();
  const { displayName, startDate, endDate } = leave;
  return (
    <Card>
      <Summary
        leading={<Avatar name={displayName} tone={endDate < toLocalDate() ? 'neutral' : 'info'} />}
        title={displayName}
        subtitle={joinDetails(
          t(`attendance.leaveTypes.${leave.type}`),
          [...new Set([startDate, endDate])].map(formatDate).join(' – '),
          t('attendance.leave.dayCount', { count: countLeaveDays(leave) }),
        )}
        trailing={
          <DeleteDayOffButton
            name={t('attendance.leave.ofPerson', { name: displayName })}
            onDelete={() => deleteLeave({ leaveId: leave.id }).unwrap()}
          />
        }
      />
      {leave.note !== '' && <Text color="secondaryText">{leave.note}</Text>}
    </Card>
  );
}

export function LeaveList({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePagedQuery('listLeaves', {})}
      renderItem={leave => <LeaveCard leave={leave} />}
      empty={
        <EmptyState
          icon="beach"
          title={t('attendance.leave.emptyTitle')}
          message={t('attendance.leave.emptyMessage')}
        >
          <Button icon="plus" label={t('attendance.leave.add')} onPress={onAdd} />
        </EmptyState>
      }
    />
  );
}
