import { useTranslation } from 'react-i18next';

import type { AttendanceCorrectionResponse } from '@/services/api';
import { formatDateTime, formatTime } from '@/shared/format/dates';
import { Card } from '@/shared/ui/Card';
import { Summary } from '@/shared/ui/ListRow';
import { Stats } from '@/shared/ui/Stats';
import { Text } from '@/shared/ui/Text';

export function CorrectionCard({ correction }: { correction: AttendanceCorrectionResponse }) {
  const { t } = useTranslation();

  function formatRange(checkInAt: string | null, checkOutAt: string | null): string {
    if (!checkInAt) return t('attendance.correction.notAtWork');
    return [checkInAt, checkOutAt].filter(Boolean).map(formatTime).join('–');
  }

  return (
    <Card>
      <Summary
        icon="pencil-outline"
        tone="accent"
        title={correction.createdByName}
        subtitle={formatDateTime(correction.createdAt)}
      />
      <Stats
        items={[
          {
            label: t('attendance.correction.before'),
            value: formatRange(correction.previousCheckInAt, correction.previousCheckOutAt),
          },
          {
            label: t('attendance.correction.after'),
            value: formatRange(correction.checkInAt, correction.checkOutAt),
          },
        ]}
      />
      {correction.latenessExcused && (
        <Text variant="label" tone="success">
          {t('attendance.correction.excused')}
        </Text>
      )}
      <Text selectable>{correction.reason}</Text>
    </Card>
  );
}
