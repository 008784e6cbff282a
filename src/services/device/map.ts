import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from './location';

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** Drawn centred on `coordinates`. */
  view: ReactElement;
  /** Must change whenever `view` looks different: Android draws a marker from a cached bitmap. */
  viewKey?: string;
  onPress?: () => void;
}

export interface MapProps {
  /** The camera fits these points on mount, and again whenever `focusKey` changes. */
  focus: Coordinates[];
  focusKey?: string;
  /** The height that an overlay covers. The camera fits `focus` above it. */
  bottomInset?: number;
  markers?: MapMarker[];
  path?: { points: Coordinates[]; color: string };
  /** False for a static preview. Defaults to true. */
  isInteractive?: boolean;
  /** Called after the user has moved the map. */
  onCenterChange?: (center: Coordinates) => void;
  /** Called once the camera rests, with the screen width of one degree of longitude. */
  onScaleChange?: (pixelsPerDegree: number) => void;
  style?: StyleProp<ViewStyle>;
}
