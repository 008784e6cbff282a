import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { MapMarker, MapProps } from '@/services/device/map';
import { useAndroidBack } from '@/shared/hooks/useAndroidBack';
import { CARD_PADDING } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { type QueryStatus, StaleDataBanner } from '@/shared/ui/StaleDataBanner';
import { createStyleHook, radius, spacing } from '@/theme';

import { ClusterSheet } from './ClusterSheet';
import { PersonDetails } from './PersonDetails';
import { StaffMarker } from './StaffMarker';
import { buildClusters, type Cluster } from '../clusters';
import type { TrackedPerson } from '../freshness';

/** Street level, which applies until the map reports its scale. */
const INITIAL_PIXELS_PER_DEGREE = 60_000;
const CARD_MARGIN = spacing.md;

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
  const [pixelsPerDegree, setPixelsPerDegree] = useState(INITIAL_PIXELS_PER_DEGREE);
  const [openClusterIds, setOpenClusterIds] = useState<string[]>();
  const [cardHeight, setCardHeight] = useState(0);
  useAndroidBack(selectedPerson !== undefined, () => setSelectedId(undefined));

  function buildMarker({ coordinates, members }: Cluster<TrackedPerson>): MapMarker {
    const [person, ...others] = members;
    const isSelected = person === selectedPerson;
    return {
      id: person.id,
      coordinates,
      accessibilityLabel: members
        .map(member => `${member.displayName}: ${t(`tracking.freshness.${member.freshness}`)}`)
        .join(', '),
      viewKey: [person.displayName, isSelected, ...members.map(member => member.freshness)].join(),
      view: <StaffMarker person={person} others={others} isSelected={isSelected} />,
      onPress() {
        if (others.length > 0) setOpenClusterIds(members.map(member => member.id));
        else setSelectedId(isSelected ? undefined : person.id);
      },
    };
  }

  // A marker shows its first member, so the selected person comes first.
  const otherPeople = people.filter(person => person !== selectedPerson);
  const orderedPeople = selectedPerson ? [selectedPerson, ...otherPeople] : people;
  const markers = buildClusters(orderedPeople, pixelsPerDegree).map(buildMarker);
  const focusedPeople = selectedPerson ? [selectedPerson] : people;

  return (
    <>
      <View style={styles.map}>
        <MapView
          markers={markers}
          focus={focusedPeople.flatMap(person => person.position ?? [])}
          focusKey={[focusKey, fitCount, selectedPerson?.id].join()}
          bottomInset={selectedPerson ? cardHeight + CARD_MARGIN : 0}
          onScaleChange={setPixelsPerDegree}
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
        {selectedPerson && (
          <ScrollView
            onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
            style={styles.card}
            contentContainerStyle={styles.cardContent}
          >
            <PersonDetails person={selectedPerson} serverNow={serverNow} />
          </ScrollView>
        )}
      </View>
      {openClusterIds && (
        <ClusterSheet
          people={people.filter(person => openClusterIds.includes(person.id))}
          serverNow={serverNow}
          onSelect={setSelectedId}
          onClose={() => setOpenClusterIds(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  map: { flex: 1 },
  banner: { flexGrow: 1, padding: spacing.md, pointerEvents: 'box-none' },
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
    marginHorizontal: CARD_MARGIN,
    marginBottom: CARD_MARGIN,
    borderRadius: radius.card,
    borderWidth: 1,
    // A dark map is about the colour of a card.
    borderColor: isDark ? colors.inputBorder : colors.border,
    backgroundColor: colors.card,
  },
  cardContent: { gap: spacing.md, padding: CARD_PADDING },
}));
