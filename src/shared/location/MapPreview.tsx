import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/services/device/DeviceContext';
import type { Coordinates } from '@/services/device/location';
import { Summary } from '@/shared/ui/ListRow';
import { Touchable } from '@/shared/ui/Touchable';
import { createStyleHook, radius, spacing } from '@/theme';

import { formatCoordinates } from './coordinates';
import { MapPin } from './MapPin';

interface MapPreviewProps {
  coordinates: Coordinates;
  height?: number;
  onPress?: () => void;
}

/** A static map with a pin. A build without a map key shows the coordinates instead. */
export function MapPreview({ coordinates, height = 140, onPress }: MapPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useDevice();
  const text = formatCoordinates(coordinates);
  const label = t('subscribers.pin.previewLabel', { coordinates: text });
  const content = MapView ? (
    <View aria-hidden style={[styles.map, { height }]}>
      <MapView
        focus={[coordinates]}
        focusKey={text}
        isInteractive={false}
        style={StyleSheet.absoluteFill}
      />
      <MapPin />
    </View>
  ) : (
    <View style={styles.fallback}>
      <Summary icon="map-marker-outline" title={text} subtitle={t('subscribers.pin.title')} />
    </View>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label}>
      {content}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  map: {
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: colors.fill,
    pointerEvents: 'none',
  },
  fallback: { padding: spacing.md, borderRadius: radius.button, backgroundColor: colors.fill },
}));
