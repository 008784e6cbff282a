import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker, Polyline } from 'react-native-maps';

import type { Coordinates } from '@/services/device/location';
import type { MapMarker, MapProps } from '@/services/device/map';
import { useTheme } from '@/theme';

import { fitRegion } from './mapRegion';

const MARKER_RENDER_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertCoordinates({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

type NativeMarkerProps = { marker: MapMarker };

function NativeMarker({ marker }: NativeMarkerProps) {
  // Android redraws a tracked marker's bitmap continuously, so tracking ends after the first draw.
  const [isRendered, setIsRendered] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsRendered(true), MARKER_RENDER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={convertCoordinates(marker.coordinates)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!isRendered}
      accessibilityRole="button"
      accessibilityLabel={marker.accessibilityLabel}
      onPress={marker.onPress}
    >
      <View collapsable={false}>{marker.view}</View>
    </Marker>
  );
}

export function NativeMap(props: MapProps) {
  const { focus, focusKey, markers = [], path, isInteractive = true, onCenterChange } = props;
  const { bottomInset = 0 } = props;
  const { isDark } = useTheme();
  const map = useRef<MapView>(null);
  const isMovedByUser = useRef(false);
  const mapWidth = useRef(0);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => fitRegion(focus));

  const fitFocus = useEffectEvent(() => {
    isMovedByUser.current = false;
    map.current?.animateToRegion(fitRegion(focus));
  });
  useEffect(() => {
    if (isReady) fitFocus();
  }, [isReady, focusKey, bottomInset]);

  return (
    <View
      style={[styles.container, props.style]}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={event => {
        mapWidth.current = event.nativeEvent.layout.width;
      }}
      // Only Google Maps reports whether a gesture caused a region change.
      onTouchStart={() => {
        isMovedByUser.current = true;
      }}
    >
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={({ latitude, longitude, longitudeDelta }, { isGesture }) => {
          if (mapWidth.current > 0 && longitudeDelta > 0)
            props.onScaleChange?.(mapWidth.current / longitudeDelta);
          if (isGesture || isMovedByUser.current)
            onCenterChange?.({ lat: latitude, lng: longitude });
        }}
      >
        {path && path.points.length > 1 && (
          <Polyline
            coordinates={path.points.map(convertCoordinates)}
            strokeColor={path.color}
            strokeWidth={4}
          />
        )}
        {markers.map(marker => (
          <NativeMarker key={[marker.id, marker.viewKey, isDark].join()} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
