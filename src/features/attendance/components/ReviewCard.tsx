import { useTranslation } from 'react-i18next';

import { type AttendanceRecordResponse, useReviewAttendanceMutation } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { formatDateTime } from '@/shared/format/dates';
import { useAction } from '@/shared/hooks/useAction';
import { useToast } from '@/shared/overlay/ToastProvider';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

const MARKS = [
  { name: 'clockTurnedBack', icon: 'clock-alert-outline' },
  { name: 'positionMocked', icon: 'map-marker-question-outline' },
  { name: 'positionMissing', icon: 'map-marker-off-outline' },
] as const;

interface ReviewCardProps {
  record: AttendanceRecordResponse;
  reviewedByName: string | null;
}

/** Why a record was marked for review. Renders nothing if it never was. */
export function ReviewCard({ record, reviewedByName }: ReviewCardProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isAdmin = useCurrentUser().role === 'admin';
  const [reviewAttendance] = useReviewAttendanceMutation();
  const review = useAction(async () => {
    await reviewAttendance({ recordId: record.id }).unwrap();
    toast.showSuccess(t('attendance.review.saved'));
  });
  const marks = MARKS.filter(({ name }) => record[name]);
  if (marks.length === 0) return null;

  return (
    <Card>
      {marks.map(({ name, icon }) => (
        <Summary
          key={name}
          icon={icon}
          tone={record.needsReview ? 'danger' : 'neutral'}
          title={t(`attendance.review.${name}.title`)}
          subtitle={t(`attendance.review.${name}.message`)}
        />
      ))}
      {record.needsReview && isAdmin && (
        <Button
          variant="secondary"
          icon="check"
          label={t('attendance.review.accept')}
          isLoading={review.isRunning}
          onPress={review.run}
        />
      )}
      {!record.needsReview && reviewedByName && (
        <Text variant="label" tone="success">
          {t('attendance.review.reviewedBy', {
            name: reviewedByName,
            time: formatDateTime(record.reviewedAt),
          })}
        </Text>
      )}
    </Card>
  );
}
