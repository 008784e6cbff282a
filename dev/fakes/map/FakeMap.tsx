import { useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import type { Coordinates } from '@/services/device/location';
import type { MapProps } from '@/services/device/map';

import { fitCamera, panCamera, type Point, projectCoordinates, type Size } from './camera';
import { MapTiles } from './MapTiles';

// Jest never reports a layout.
const INITIAL_SIZE: Size = { width: 390, height: 500 };
const NO_OFFSET: Point = { x: 0, y: 0 };
const MARKER_FRAME_SIZE = 160;

/** Tests find the map by the test ID `map`, and a marker as a button with its label. */
export function FakeMap(props: MapProps) {
  return <FocusedMap key={props.focusKey} {...props} />;
}

function FocusedMap(props: MapProps) {
  const { markers = [], path, isInteractive = true, onCenterChange, onScaleChange, style } = props;
  const [focus] = useState(props.focus);
  const [size, setSize] = useState(INITIAL_SIZE);
  const [offset, setOffset] = useState(NO_OFFSET);
  const dragOrigin = useRef(NO_OFFSET);

  const viewport = { width: size.width, height: size.height - (props.bottomInset ?? 0) };
  const fittedCamera = fitCamera(focus, viewport);
  const camera = panCamera(fittedCamera, offset);
  const project = (coordinates: Coordinates) => projectCoordinates(coordinates, camera, viewport);
  useEffect(() => onScaleChange?.(camera.pixelsPerDegree), [camera.pixelsPerDegree, onScaleChange]);

  function startDrag({ nativeEvent }: GestureResponderEvent) {
    dragOrigin.current = { x: nativeEvent.pageX - offset.x, y: nativeEvent.pageY - offset.y };
  }

  function getDragOffset({ nativeEvent }: GestureResponderEvent): Point {
    const { x, y } = dragOrigin.current;
    return { x: nativeEvent.pageX - x, y: nativeEvent.pageY - y };
  }

  // The release can arrive before the last move has been rendered.
  function endDrag(event: GestureResponderEvent) {
    onCenterChange?.(panCamera(fittedCamera, getDragOffset(event)).center);
  }

  return (
    <View
      testID="map"
      style={[styles.map, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen reports an empty layout.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
      onStartShouldSetResponder={() => isInteractive}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={event => setOffset(getDragOffset(event))}
      onResponderRelease={endDrag}
    >
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <MapTiles origin={{ x: offset.x - 120, y: offset.y - 30 }} size={size} />
        {path && (
          <Polyline
            points={path.points.map(project).flatMap(({ x, y }) => [x, y])}
            fill="none"
            stroke={path.color}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
      {markers.map(marker => {
        const { x, y } = project(marker.coordinates);
        return (
          <View key={marker.id} style={[styles.markerFrame, { left: x, top: y }]}>
            <Pressable
              role="button"
              aria-label={marker.accessibilityLabel}
              onPress={marker.onPress}
            >
              {marker.view}
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none' },
  markerFrame: {
    position: 'absolute',
    width: MARKER_FRAME_SIZE,
    height: MARKER_FRAME_SIZE,
    margin: -MARKER_FRAME_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
