import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationHistory } from '@/services/api';
import { useDevice } from '@/services/device/DeviceContext';
import { formatTime, toLocalDate } from '@/shared/format/dates';
import { formatDistance } from '@/shared/format/distance';
import { EMPTY_VALUE, joinDetails } from '@/shared/format/text';
import { formatCoordinates } from '@/shared/location/coordinates';
import { useOpenInMapApp } from '@/shared/location/useOpenInMapApp';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Banner } from '@/shared/ui/Banner';
import { Card } from '@/shared/ui/Card';
import { DayPicker } from '@/shared/ui/DayPicker';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Icon } from '@/shared/ui/Icon';
import { Avatar } from '@/shared/ui/IconSquare';
import { Column } from '@/shared/ui/Layout';
import { ListGroup, ListRow, Summary } from '@/shared/ui/ListRow';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { type QueryStatus, StaleDataBanner } from '@/shared/ui/StaleDataBanner';
import { Stats } from '@/shared/ui/Stats';

import { TrailMap } from '../components/TrailMap';
import { useLocationHistory } from '../hooks/useLocationHistory';
import { type TrailEntry, useTrailEntries } from '../hooks/useTrailEntries';

function TrailSummary({ history, distanceM }: { history: LocationHistory; distanceM: number }) {
  const { t } = useTranslation();
  const { displayName, role, checkInAt, checkOutAt, points } = history;
  const formatOptionalTime = (time: string | null) => (time ? formatTime(time) : EMPTY_VALUE);
  return (
    <Card>
      <Summary
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={joinDetails(
          t(`common.roles.${role}`),
          t('tracking.trail.positionCount', { count: points.length }),
        )}
      />
      <Stats
        items={[
          { label: t('attendance.record.checkIn'), value: formatOptionalTime(checkInAt) },
          { label: t('attendance.record.checkOut'), value: formatOptionalTime(checkOutAt) },
          { label: t('tracking.trail.distance'), value: formatDistance(distanceM) },
        ]}
      />
    </Card>
  );
}

function Trail({ history, query }: { history: LocationHistory; query: QueryStatus }) {
  const { t } = useTranslation();
  const hasMap = useDevice().MapView !== null;
  const openInMapApp = useOpenInMapApp();
  const { entries, distanceM } = useTrailEntries(history);
  const [selectedId, setSelectedId] = useState<string>();

  function handlePressEntry({ id, coordinates }: TrailEntry) {
    if (hasMap) setSelectedId(id === selectedId ? undefined : id);
    else openInMapApp(coordinates);
  }

  return (
    <>
      <TrailMap
        history={history}
        entries={entries}
        selectedEntry={entries.find(entry => entry.id === selectedId)}
        onPressEntry={handlePressEntry}
      />
      <Column grow>
        <ScrollContent onRefresh={query.refetch}>
          <StaleDataBanner query={query} />
          {history.points.some(point => point.mocked) && (
            <Banner tone="warning" message={t('tracking.trail.mocked')} />
          )}
          <TrailSummary history={history} distanceM={distanceM} />
          <ListGroup>
            {entries.map(entry => (
              <ListRow
                key={entry.id}
                icon={entry.icon}
                tone={entry.tone}
                title={entry.title}
                subtitle={
                  hasMap ? entry.time : `${entry.time}\n${formatCoordinates(entry.coordinates)}`
                }
                trailing={
                  <Icon
                    name={entry.id === selectedId ? 'map-marker' : 'map-marker-outline'}
                    color={entry.id === selectedId ? 'link' : 'secondaryText'}
                  />
                }
                onPress={() => handlePressEntry(entry)}
              />
            ))}
          </ListGroup>
        </ScrollContent>
      </Column>
    </>
  );
}

export function StaffTrailScreen({ route }: StackScreenProps<'StaffTrail'>) {
  const { t } = useTranslation();
  const [date, setDate] = useState(route.params.date ?? toLocalDate());
  const query = useLocationHistory(route.params.userId, date);
  const history = query.currentData;
  return (
    <Screen
      title={t('tracking.trail.title')}
      toolbar={<DayPicker value={date} onChange={setDate} />}
    >
      {history?.points.length ? (
        <Trail key={date} history={history} query={query} />
      ) : (
        <QueryContent query={query}>
          {({ checkInAt, displayName: name }) => (
            <EmptyState
              icon="map-marker-path"
              title={t('tracking.trail.emptyTitle')}
              message={
                checkInAt
                  ? t('tracking.trail.emptyWithCheckIn', { name, time: formatTime(checkInAt) })
                  : t('tracking.trail.emptyWithoutCheckIn', { name })
              }
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
