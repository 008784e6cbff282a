import { useTranslation } from 'react-i18next';

import type { RouterResponse } from '@/services/api';
import { formatDuration, formatTimeOrDateTime } from '@/shared/format/dates';
import { formatInteger } from '@/shared/format/money';
import { Badge } from '@/shared/ui/Badge';
import { Summary } from '@/shared/ui/ListRow';
import { Stats } from '@/shared/ui/Stats';

import { formatHardware, isCpuLoadHigh, ROUTER_STATUS_TONES } from '../routerAppearance';

/** A router's name and status, with the measurements of its last poll if that succeeded. */
export function RouterSummary({ router }: { router: RouterResponse }) {
  const { t } = useTranslation();
  const { lastStatus, offlineSince, boardName, version, cpuLoad } = router;
  const tone = ROUTER_STATUS_TONES[lastStatus];

  function getSubtitle(): string {
    if (offlineSince)
      return t('routers.offlineSince', { time: formatTimeOrDateTime(offlineSince) });
    return boardName && version ? formatHardware(boardName, version) : router.host;
  }

  return (
    <>
      <Summary
        icon="router-network"
        tone={tone}
        title={router.name}
        subtitle={getSubtitle()}
        badge={<Badge tone={tone} label={t(`routers.statuses.${lastStatus}`)} />}
      />
      {cpuLoad !== null && (
        <Stats
          items={[
            {
              label: t('routers.cpuLoad'),
              value: `${cpuLoad}%`,
              tone: isCpuLoadHigh(cpuLoad) ? 'warning' : undefined,
            },
            { label: t('routers.uptime'), value: formatDuration(router.uptimeSec ?? 0) },
            {
              label: t('routers.activeSessions'),
              value: formatInteger(router.activeSessions ?? 0),
            },
          ]}
        />
      )}
    </>
  );
}
