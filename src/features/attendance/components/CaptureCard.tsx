import { useTranslation } from 'react-i18next';

import type { AttendanceRecordResponse } from '@/services/api';
import { formatDateTime, formatTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { getCoordinates } from '@/shared/location/coordinates';
import { MapPreview } from '@/shared/location/MapPreview';
import { useOpenInMapApp } from '@/shared/location/useOpenInMapApp';
import { Card } from '@/shared/ui/Card';
import { Summary } from '@/shared/ui/ListRow';
import { Stats } from '@/shared/ui/Stats';
import { Text } from '@/shared/ui/Text';

interface CaptureCardProps {
  record: AttendanceRecordResponse;
  kind: 'checkIn' | 'checkOut';
}

/** When, how and where a check-in or check-out was recorded. Renders nothing without one. */
export function CaptureCard({ record, kind }: CaptureCardProps) {
  const { t } = useTranslation();
  const openInMapApp = useOpenInMapApp();
  const at = record[`${kind}At`];
  const source = record[`${kind}Source`];
  const receivedAt = record[`${kind}ReceivedAt`];
  const accuracyM = record[`${kind}AccuracyM`];
  const coordinates = getCoordinates({ lat: record[`${kind}Lat`], lng: record[`${kind}Lng`] });
  if (!at || !source) return null;

  return (
    <Card>
      <Summary
        icon={kind === 'checkIn' ? 'login' : 'logout'}
        tone={source === 'automatic' ? 'warning' : 'brand'}
        title={t(`attendance.record.${kind}`)}
        subtitle={joinDetails(
          t(`attendance.sources.${source}`),
          accuracyM !== null && t('tracking.accuracy', { count: Math.ceil(accuracyM) }),
        )}
        trailing={<Text variant="heading">{formatTime(at)}</Text>}
      />
      {source === 'offline' && receivedAt && (
        <Stats
          items={[
            { label: t('attendance.day.capturedAt'), value: formatDateTime(at) },
            { label: t('attendance.day.receivedAt'), value: formatDateTime(receivedAt) },
          ]}
        />
      )}
      {coordinates && (
        <MapPreview
          coordinates={coordinates}
          height={120}
          onPress={() => openInMapApp(coordinates)}
        />
      )}
    </Card>
  );
}
