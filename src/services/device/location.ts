export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyM: number;
  /** ISO 8601, on the phone's clock. */
  at: string;
  /** Only Android reports a mock location provider. */
  isMocked: boolean;
}

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface LocationAccess {
  isServiceEnabled: boolean;
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** False when the user allowed only an approximate location. */
  isPrecise: boolean;
}

export interface TrackingOptions {
  intervalSec: number;
  /** `foreground` delivers positions only while the app is open. */
  mode: 'foreground' | 'background';
  /** The text of Android's foreground service notification. */
  notification: { title: string; body: string };
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<LocationAccess>;
  requestBackgroundPermission(): Promise<LocationAccess>;
  /** Resolves to null when there is no GPS fix within the adapter's timeout. */
  getCurrentPosition(): Promise<Position | null>;
  /** Replaces any tracking that is already running. */
  startTracking(options: TrackingOptions): Promise<void>;
  stopTracking(): Promise<void>;
  /** Positions may arrive more often than `intervalSec`. A background task awaits `listener`. */
  onPositions(listener: (positions: Position[]) => Promise<void>): () => void;
}
