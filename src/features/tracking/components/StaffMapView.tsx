import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapMarker, MapProps } from '@/services/device/map';
import { getInitials } from '@/shared/format/text';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { type QueryStatus, StaleDataBanner } from '@/shared/ui/StaleDataBanner';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, radius, spacing } from '@/theme';

import { MapBubble } from './MapBubble';
import { PersonDetails } from './PersonDetails';
import { FRESHNESS_TONES, type TrackedPerson } from '../freshness';

interface StaffMapViewProps {
  MapView: ComponentType<MapProps>;
  people: TrackedPerson[];
  serverNow: number;
  query: QueryStatus;
  /** The camera fits `people` again when this changes. */
  focusKey: string;
}

export function StaffMapView({ MapView, people, serverNow, query, focusKey }: StaffMapViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState<string>();
  const [fitCount, setFitCount] = useState(0);
  const selectedPerson = people.find(person => person.id === selectedId);

  const markers = people.flatMap(({ id, displayName, position, freshness }): MapMarker[] => {
    if (!position) return [];
    const isSelected = id === selectedId;
    const initials = getInitials(displayName);
    return [
      {
        id,
        coordinates: position,
        accessibilityLabel: `${displayName}: ${t(`tracking.freshness.${freshness}`)}`,
        viewKey: [initials, freshness, isSelected].join(),
        view: (
          <MapBubble tone={FRESHNESS_TONES[freshness]} isSelected={isSelected}>
            <Text variant="action" color="onPrimary" maxFontSizeMultiplier={1}>
              {initials}
            </Text>
          </MapBubble>
        ),
        onPress: () => setSelectedId(isSelected ? undefined : id),
      },
    ];
  });

  function showEveryone() {
    setSelectedId(undefined);
    setFitCount(fitCount + 1);
  }

  return (
    <View style={styles.container}>
      <MapView
        markers={markers}
        focus={markers.map(marker => marker.coordinates)}
        focusKey={`${focusKey}:${fitCount}`}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.overlay}>
        <StaleDataBanner query={query} />
      </View>
      <View style={styles.overlay}>
        <View style={styles.controls}>
          {selectedPerson && (
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={() => setSelectedId(undefined)}
            />
          )}
          <IconButton
            icon="fit-to-screen-outline"
            label={t('tracking.map.showEveryone')}
            onPress={showEveryone}
          />
        </View>
        {selectedPerson && (
          <Card>
            <PersonDetails person={selectedPerson} serverNow={serverNow} />
          </Card>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1, justifyContent: 'space-between' },
  overlay: { gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none' },
  controls: {
    flexDirection: 'row-reverse',
    alignSelf: 'flex-end',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
