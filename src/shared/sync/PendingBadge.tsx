import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/ui/Badge';

/** Marks something that is on this phone but not yet on the server. */
export function PendingBadge() {
  const { t } = useTranslation();
  return <Badge tone="warning" icon="cloud-upload-outline" label={t('sync.pending')} />;
}
