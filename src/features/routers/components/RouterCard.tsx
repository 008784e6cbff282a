import { useTranslation } from 'react-i18next';

import type { RouterResponse } from '@/services/api';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

import { AreaChart } from './AreaChart';
import { CreateTicketButton } from './CreateTicketButton';
import { RouterSummary } from './RouterSummary';
import { isCpuLoadHigh, MAX_CPU_LOAD } from '../routerAppearance';

const SPARKLINE_HEIGHT = 44;

interface RouterCardProps {
  router: RouterResponse;
  onPress: () => void;
}

export function RouterCard({ router, onPress }: RouterCardProps) {
  const { t } = useTranslation();
  const { lastStatus, failureReason, recentCpuLoads, subscriberCount } = router;
  return (
    <Card
      onPress={onPress}
      footer={
        lastStatus === 'offline' && <CreateTicketButton variant="secondary" router={router} />
      }
    >
      <RouterSummary router={router} />
      {failureReason && (
        <Text variant="caption">
          {t(`routers.reasons.${failureReason}`)}
          {subscriberCount > 0 && ` ${t('routers.affectedCount', { count: subscriberCount })}`}
        </Text>
      )}
      {lastStatus === 'online' && recentCpuLoads.length > 1 && (
        <AreaChart
          values={recentCpuLoads}
          maxValue={MAX_CPU_LOAD}
          height={SPARKLINE_HEIGHT}
          tone={isCpuLoadHigh(router.cpuLoad) ? 'warning' : 'brand'}
        />
      )}
    </Card>
  );
}
