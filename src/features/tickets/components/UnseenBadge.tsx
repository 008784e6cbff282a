import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/ui/Badge';

export function UnseenBadge() {
  const { t } = useTranslation();
  return <Badge tone="warning" icon="eye-off-outline" label={t('tickets.assignment.unseen')} />;
}
