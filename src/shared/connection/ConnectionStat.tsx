import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { Summary } from '@/shared/ui/ListRow';

import { describeConnection, getConnectionProblem } from './describeConnection';
import { RefreshButton } from './RefreshButton';
import { useConnection } from './useConnection';

interface ConnectionStatProps {
  subscriberId: string;
}

/** One row for a `Card`: online or offline, uptime and IP address. It loads its own data. */
export function ConnectionStat({ subscriberId }: ConnectionStatProps) {
  const { t } = useTranslation();
  const { state, isFetching, refetch } = useConnection(subscriberId);
  const canRefresh = state.status !== 'unlinked' && state.status !== 'deviceOffline';

  function getSubtitle(): string | undefined {
    if (state.status === 'checking') return t('routers.connection.checkingMessage');
    if (state.status === 'offline') {
      const isBlocked = state.connection.secret?.isBlocked;
      return t(isBlocked ? 'routers.connection.blocked' : 'routers.connection.noSession');
    }
    if (state.status !== 'online') return getConnectionProblem(state);
    const { uptimeSec, ip } = state.connection;
    return joinDetails(
      uptimeSec !== null && t('routers.connection.upFor', { duration: formatDuration(uptimeSec) }),
      ip,
    );
  }

  return (
    <Summary
      {...describeConnection(state)}
      subtitle={getSubtitle()}
      trailing={canRefresh && <RefreshButton isRefreshing={isFetching} onPress={refetch} />}
    />
  );
}
