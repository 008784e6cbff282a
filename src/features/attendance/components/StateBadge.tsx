import { useTranslation } from 'react-i18next';

import type { AttendanceBoardState } from '@/services/api';
import { Badge } from '@/shared/ui/Badge';

import { STATE_APPEARANCE } from '../appearance';

export function StateBadge({ state }: { state: AttendanceBoardState }) {
  const { t } = useTranslation();
  return <Badge tone={STATE_APPEARANCE[state].tone} label={t(`attendance.states.${state}`)} />;
}
