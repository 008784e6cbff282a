import type { DeviceServices } from '@/services/device/types';
import type { AppStore } from '@/services/store/createAppStore';

/** Runs once per runtime, after the persisted state has loaded. Returns a function that stops it. */
export function startTracking(_store: AppStore, _device: DeviceServices): () => void {
  return () => undefined;
}
