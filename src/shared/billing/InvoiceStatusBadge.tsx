import { useTranslation } from 'react-i18next';

import type { InvoiceStatus } from '@/services/api';
import { Badge } from '@/shared/ui/Badge';
import type { Tone } from '@/theme';

const TONES: Record<InvoiceStatus, Tone> = {
  unpaid: 'info',
  partial: 'warning',
  paid: 'success',
  void: 'neutral',
};

interface InvoiceStatusBadgeProps {
  status: InvoiceStatus;
  /** Turns an unpaid invoice's badge red. */
  isOverdue?: boolean;
}

export function InvoiceStatusBadge({ status, isOverdue }: InvoiceStatusBadgeProps) {
  const { t } = useTranslation();
  const tone = status === 'unpaid' && isOverdue ? 'danger' : TONES[status];
  return <Badge tone={tone} label={t(`billing.statuses.${status}`)} />;
}
