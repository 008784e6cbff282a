import { createEmitter } from '@/services/device/createEmitter';
import type {
  LocationAccess,
  LocationService,
  Position,
  TrackingOptions,
} from '@/services/device/location';
import type { AppLifecycle } from '@/services/device/types';

type Fix = Omit<Position, 'at'>;
type PromptAnswers = Record<'foreground' | 'background', 'granted' | 'denied'>;

export interface FakeLocationService extends LocationService {
  setAccess(changes: Partial<LocationAccess>): void;
  /** Sets the user's answers to the permission prompts. Both default to `granted`. */
  setPromptAnswers(answers: Partial<PromptAnswers>): void;
  /** Omitted fields take their values from `DEFAULT_FIX`. Null removes the GPS fix. */
  setPosition(fix: Partial<Fix> | null): void;
  /** Null while tracking is stopped. */
  getTrackingOptions(): TrackingOptions | null;
  /** Delivers `positions` even while tracking is stopped, as a late system batch would. */
  emitPositions(positions: Position[]): Promise<void>;
}

export const DEFAULT_FIX: Fix = { lat: -6.9312, lng: 107.7178, accuracyM: 8, isMocked: false };

/** While tracking, emits the current position after each `intervalSec`, using timers and `Date`. */
export function createFakeLocationService(lifecycle: AppLifecycle): FakeLocationService {
  const positions = createEmitter<Position[]>();
  let access: LocationAccess = {
    isServiceEnabled: true,
    foreground: 'granted',
    background: 'granted',
    isPrecise: true,
  };
  let promptAnswers: PromptAnswers = { foreground: 'granted', background: 'granted' };
  let currentFix: Fix | null = DEFAULT_FIX;
  let trackingOptions: TrackingOptions | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;

  function readPosition(): Position | null {
    if (!currentFix || !access.isServiceEnabled || access.foreground !== 'granted') return null;
    return { ...currentFix, at: new Date().toISOString() };
  }

  function emitCurrentPosition(): void {
    const position = readPosition();
    const canDeliver = trackingOptions?.mode === 'background' || lifecycle.isForeground();
    if (position && canDeliver) void positions.emit([position]);
  }

  async function requestPermission(scope: keyof PromptAnswers): Promise<LocationAccess> {
    if (access[scope] !== 'granted') access = { ...access, [scope]: promptAnswers[scope] };
    return access;
  }

  return {
    getAccess: async () => access,
    requestForegroundPermission: () => requestPermission('foreground'),
    requestBackgroundPermission: () => requestPermission('background'),
    getCurrentPosition: async () => readPosition(),
    async startTracking(options) {
      clearInterval(timer);
      trackingOptions = options;
      timer = setInterval(emitCurrentPosition, options.intervalSec * 1000);
    },
    async stopTracking() {
      clearInterval(timer);
      trackingOptions = null;
    },
    onPositions: positions.subscribe,
    setAccess(changes) {
      access = { ...access, ...changes };
    },
    setPromptAnswers(answers) {
      promptAnswers = { ...promptAnswers, ...answers };
    },
    setPosition(fix) {
      currentFix = fix && { ...DEFAULT_FIX, ...fix };
    },
    getTrackingOptions: () => trackingOptions,
    emitPositions: positions.emit,
  };
}
