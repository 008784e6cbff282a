import { useTranslation } from 'react-i18next';

import { formatRelativeTime, formatTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { Badge } from '@/shared/ui/Badge';
import { Avatar } from '@/shared/ui/IconSquare';
import { Summary } from '@/shared/ui/ListRow';

import { FRESHNESS_TONES, type TrackedPerson } from '../freshness';

export interface PersonProps {
  person: TrackedPerson;
  serverNow: number;
}

export function PersonSummary({ person, serverNow }: PersonProps) {
  const { t } = useTranslation();
  const { displayName, freshness, position } = person;
  const tone = FRESHNESS_TONES[freshness];
  const time = position
    ? `${formatTime(position.at)}, ${formatRelativeTime(position.at, serverNow)}`
    : t('attendance.checkedInAt', { time: formatTime(person.checkInAt) });
  return (
    <Summary
      leading={<Avatar name={displayName} tone={tone} />}
      title={displayName}
      subtitle={joinDetails(t(`common.roles.${person.role}`), time)}
      badge={<Badge tone={tone} label={t(`tracking.freshness.${freshness}`)} />}
    />
  );
}
