import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocationHistory } from '@/services/api';
import { useDevice } from '@/services/device/DeviceContext';
import type { MapMarker } from '@/services/device/map';
import { Icon } from '@/shared/ui/Icon';
import { useTheme } from '@/theme';

import { MapBubble } from './MapBubble';
import type { TrailEntry } from '../hooks/useTrailEntries';

interface TrailMapProps {
  history: LocationHistory;
  entries: TrailEntry[];
  /** The camera moves to this entry. Without it, it fits the whole trail. */
  selectedEntry: TrailEntry | undefined;
  onPressEntry: (entry: TrailEntry) => void;
}

/** Renders nothing in a build without a map key. */
export function TrailMap({ history, entries, selectedEntry, onPressEntry }: TrailMapProps) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const color = useTheme().tones.brand.graphic;
  if (!MapView) return null;

  // The first position is drawn over a stop at the same location.
  const markers = [...entries.slice(1), ...entries.slice(0, 1)].map((entry): MapMarker => {
    const isSelected = entry.id === selectedEntry?.id;
    return {
      id: entry.id,
      coordinates: entry.coordinates,
      accessibilityLabel: t('tracking.trail.markerLabel', { title: entry.title, time: entry.time }),
      viewKey: `${entry.icon}:${isSelected}`,
      view: (
        <MapBubble tone={entry.tone} size={32} isSelected={isSelected}>
          <Icon name={entry.icon} size={16} color="onPrimary" />
        </MapBubble>
      ),
      onPress: () => onPressEntry(entry),
    };
  });
  return (
    <MapView
      markers={markers}
      path={{ points: history.points, color }}
      focus={selectedEntry ? [selectedEntry.coordinates] : history.points}
      focusKey={`${history.date}:${selectedEntry?.id}`}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
