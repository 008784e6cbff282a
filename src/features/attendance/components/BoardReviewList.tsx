import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import { formatDate } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Avatar } from '@/shared/ui/IconSquare';
import { PagedList } from '@/shared/ui/PagedList';

import { RecordCard } from './RecordCard';
import { describeTimes } from '../appearance';

export function BoardReviewList() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePagedQuery('listAttendance', { needsReview: true })}
      renderItem={record => (
        <RecordCard
          userId={record.userId}
          date={record.date}
          state={record.status}
          record={record}
          leading={<Avatar name={record.displayName} />}
          title={record.displayName}
          subtitle={joinDetails(formatDate(record.date), describeTimes(record))}
        />
      )}
      empty={
        <EmptyState
          icon="shield-check-outline"
          tone="success"
          title={t('attendance.review.emptyTitle')}
          message={t('attendance.review.emptyMessage')}
        />
      }
    />
  );
}
