import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConnectionResponse, SubscriberResponse } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { selectIsOnline } from '@/services/store/deviceStatusSlice';
import { useAppSelector } from '@/services/store/hooks';
import { formatDuration, formatTime } from '@/shared/format/dates';
import { EMPTY_VALUE, joinDetails } from '@/shared/format/text';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Summary } from '@/shared/ui/ListRow';
import { Stats } from '@/shared/ui/Stats';
import { Text } from '@/shared/ui/Text';

import { describeConnection, getConnectionProblem } from './describeConnection';
import { IsolateDialog } from './IsolateDialog';
import { RestoreDialog } from './RestoreDialog';
import { SecretStatus } from './SecretStatus';
import { useConnection } from './useConnection';

interface ConnectionCardProps {
  subscriber: SubscriberResponse;
}

/** The live connection of a subscriber, with an administrator's actions. It loads its own data. */
export function ConnectionCard({ subscriber }: ConnectionCardProps) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const isLinked = Boolean(subscriber.routerId && subscriber.pppUsername);
  const { state, isFetching, refetch } = useConnection(subscriber.id, { isLinked });
  const problem = getConnectionProblem(state);
  const canRetry = state.status === 'unreachable' || state.status === 'failed';
  const isSecretMissing = 'connection' in state && state.connection.secret === null;
  const canIsolate = isLinked && !isSecretMissing;
  const retryLabel = t(isFetching ? 'routers.connection.states.checking' : 'common.retry');

  return (
    <Card>
      <Summary
        {...describeConnection(state)}
        subtitle={joinDetails(subscriber.routerName, subscriber.pppUsername)}
        trailing={isAdmin && <ConnectionAction subscriber={subscriber} canIsolate={canIsolate} />}
      />
      {state.status === 'checking' && <SessionStats />}
      {problem && !canRetry ? <Text variant="caption">{problem}</Text> : null}
      {problem && canRetry ? (
        <Banner tone="warning" message={problem} action={{ label: retryLabel, onPress: refetch }} />
      ) : null}
      {'connection' in state && (
        <>
          <SessionStats
            connection={state.connection}
            checkedAt={isFetching ? undefined : state.checkedAt}
            onRefresh={refetch}
          />
          <SecretStatus subscriber={subscriber} connection={state.connection} />
        </>
      )}
    </Card>
  );
}

interface SessionStatsProps {
  connection?: ConnectionResponse;
  checkedAt?: number;
  onRefresh?: () => void;
}

function SessionStats({ connection, checkedAt, onRefresh }: SessionStatsProps) {
  const { t } = useTranslation();
  const uptimeSec = connection?.uptimeSec ?? null;
  return (
    <Stats
      items={[
        {
          label: t('routers.uptime'),
          value: uptimeSec === null ? EMPTY_VALUE : formatDuration(uptimeSec),
        },
        { label: t('routers.connection.ipAddress'), value: connection?.ip ?? EMPTY_VALUE },
        {
          label: t('routers.connection.checked'),
          value: checkedAt === undefined ? '…' : formatTime(checkedAt),
          onPress: onRefresh,
        },
      ]}
    />
  );
}

function ConnectionAction({
  subscriber,
  canIsolate,
}: ConnectionCardProps & { canIsolate: boolean }) {
  const { t } = useTranslation();
  const isDeviceOnline = useAppSelector(selectIsOnline);
  // The dialog is not derived from `status`, which a live update can change while it is open.
  const [openDialog, setOpenDialog] = useState<'isolate' | 'restore'>();
  const dialogProps = { subscriber, onClose: () => setOpenDialog(undefined) };
  return (
    <>
      {subscriber.status === 'active' && canIsolate && (
        <Button
          variant="dangerLink"
          label={t('routers.isolate.action')}
          disabled={!isDeviceOnline}
          onPress={() => setOpenDialog('isolate')}
        />
      )}
      {subscriber.status === 'isolated' && (
        <Button
          variant="link"
          label={t('routers.restore.action')}
          disabled={!isDeviceOnline}
          onPress={() => setOpenDialog('restore')}
        />
      )}
      {openDialog === 'isolate' && <IsolateDialog {...dialogProps} />}
      {openDialog === 'restore' && <RestoreDialog {...dialogProps} />}
    </>
  );
}
