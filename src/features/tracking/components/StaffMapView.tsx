import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { MapMarker, MapProps } from '@/services/device/map';
import { getInitials } from '@/shared/format/text';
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

  const selectedPosition = selectedPerson?.position;

  // The card is below the map, since on a small phone it would cover its own marker.
  return (
    <>
      <View style={styles.map}>
        <MapView
          markers={markers}
          focus={selectedPosition ? [selectedPosition] : markers.map(marker => marker.coordinates)}
          focusKey={[focusKey, fitCount, selectedPerson?.id].join()}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.banner}>
          <StaleDataBanner query={query} />
        </View>
        <View style={styles.control}>
          <IconButton
            icon={selectedPerson ? 'close' : 'fit-to-screen-outline'}
            label={t('tracking.map.showEveryone')}
            onPress={() => (selectedPerson ? setSelectedId(undefined) : setFitCount(fitCount + 1))}
          />
        </View>
      </View>
      {selectedPerson && (
        <ScrollView style={styles.card} contentContainerStyle={styles.cardContent}>
          <PersonDetails person={selectedPerson} serverNow={serverNow} />
        </ScrollView>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  map: { flex: 1, justifyContent: 'space-between' },
  banner: { padding: spacing.md, pointerEvents: 'box-none' },
  control: {
    alignSelf: 'flex-end',
    margin: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  card: {
    flexGrow: 0,
    maxHeight: '65%',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  cardContent: { gap: spacing.md, padding: spacing.lg },
}));
