import { useTranslation } from 'react-i18next';

import type { SubscriberStatus } from '@/services/api';
import { Badge } from '@/shared/ui/Badge';
import type { Tone } from '@/theme';

const TONES: Record<SubscriberStatus, Tone> = {
  active: 'success',
  isolated: 'danger',
  terminated: 'neutral',
};

export function SubscriberStatusBadge({ status }: { status: SubscriberStatus }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`common.subscriberStatuses.${status}`)} />;
}
