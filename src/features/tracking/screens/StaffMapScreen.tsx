import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import { NobodyInFilter } from '@/shared/attendance/NobodyInFilter';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Chips } from '@/shared/ui/Chips';
import { EmptyState } from '@/shared/ui/EmptyState';
import { IconButton } from '@/shared/ui/IconButton';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';

import { PersonCard } from '../components/PersonCard';
import { PersonSheet } from '../components/PersonSheet';
import { StaffMapView } from '../components/StaffMapView';
import { useStaffMap } from '../hooks/useStaffMap';

function NobodyCheckedIn() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="map-marker-account-outline"
      title={t('tracking.map.emptyTitle')}
      message={t('tracking.map.emptyMessage')}
    >
      <Button
        variant="secondary"
        icon="clock-check-outline"
        label={t('tracking.map.openAttendance')}
        onPress={() => navigation.navigate('AttendanceBoard')}
      />
    </EmptyState>
  );
}

export function StaffMapScreen() {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const { query, people = [], serverNow, filter, setFilter, filterCounts } = useStaffMap();
  const [isListPreferred, setIsListPreferred] = useState(false);
  const [openPersonId, setOpenPersonId] = useState<string>();
  const openPerson = people.find(person => person.id === openPersonId);
  const canShowMap = MapView !== null && query.items?.some(person => person.position);

  return (
    <Screen
      title={t('common.tabs.StaffMap')}
      actions={
        canShowMap && (
          <IconButton
            variant="filled"
            icon={isListPreferred ? 'map-outline' : 'format-list-bulleted'}
            label={t(isListPreferred ? 'tracking.map.showMap' : 'tracking.map.showList')}
            onPress={() => setIsListPreferred(!isListPreferred)}
          />
        )
      }
      toolbar={
        people.length > 0 && (
          <Chips
            accessibilityLabel={t('common.filters')}
            value={filter}
            onChange={setFilter}
            options={filterCounts.map(({ value, count }) => ({
              value,
              label: `${t(value === 'all' ? 'common.all' : `tracking.freshness.${value}`)} ${count}`,
            }))}
          />
        )
      }
    >
      {canShowMap && !isListPreferred ? (
        <StaffMapView
          MapView={MapView}
          people={query.items ?? []}
          serverNow={serverNow}
          query={query}
          focusKey={filter}
        />
      ) : (
        <PagedList
          query={query}
          scrollResetKey={filter}
          header={
            !MapView &&
            people.length > 0 && (
              <Banner tone="info" icon="map-outline" message={t('tracking.map.noMap')} />
            )
          }
          renderItem={person => (
            <PersonCard
              person={person}
              serverNow={serverNow}
              onPress={() => setOpenPersonId(person.id)}
            />
          )}
          empty={
            people.length > 0 ? (
              <NobodyInFilter onClearFilter={() => setFilter('all')} />
            ) : (
              <NobodyCheckedIn />
            )
          }
        />
      )}
      {openPerson && (
        <PersonSheet
          person={openPerson}
          serverNow={serverNow}
          onClose={() => setOpenPersonId(undefined)}
        />
      )}
    </Screen>
  );
}
