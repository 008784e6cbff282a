import { useTranslation } from 'react-i18next';

import type { RouterFailureReason } from '@/services/api';
import { Banner } from '@/shared/ui/Banner';

/** Why a router call failed, and what the administrator should check. */
export function FailureBanner({ reason }: { reason: RouterFailureReason }) {
  const { t } = useTranslation();
  const problem = t('errors.router_unreachable', { reason });
  return <Banner tone="danger" message={`${problem} ${t(`routers.remedies.${reason}`)}`} />;
}
