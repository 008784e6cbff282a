import { useTranslation } from 'react-i18next';

import { type LeaveResponse, useDeleteLeaveMutation } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { toLocalDate } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Avatar } from '@/shared/ui/IconSquare';
import { Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { PagedList } from '@/shared/ui/PagedList';
import { Text } from '@/shared/ui/Text';

import { DeleteDayOffButton } from './DeleteDayOffButton';
import { formatDateRange } from '../appearance';
import { countLeaveDays } from '../hooks/useLeaveForm';

function LeaveCard({ leave }: { leave: LeaveResponse }) {
  const { t } = useTranslation();
  const [deleteLeave] = useDeleteLeaveMutation();
  const { displayName, startDate, endDate } = leave;
  const tone = endDate < toLocalDate() ? 'neutral' : 'info';
  const duration = t('attendance.leave.dayCount', { count: countLeaveDays(leave) });
  return (
    <Card>
      <Summary
        leading={<Avatar name={displayName} tone={tone} />}
        title={displayName}
        subtitle={formatDateRange(startDate, endDate)}
        trailing={
          <DeleteDayOffButton
            name={t('attendance.leave.ofPerson', { name: displayName })}
            onDelete={() => deleteLeave({ leaveId: leave.id }).unwrap()}
          />
        }
      />
      <Row wrap>
        <Badge
          tone={tone}
          label={joinDetails(t(`attendance.leaveTypes.${leave.type}`), duration)}
        />
        {leave.note !== '' && (
          <Text variant="caption" style={{ flexShrink: 1 }}>
            {leave.note}
          </Text>
        )}
      </Row>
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
