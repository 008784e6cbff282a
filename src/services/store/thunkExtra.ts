import type { DeviceServices, SecureStore } from '@/services/device/types';
import type { QueueControl } from '@/services/sync/queueControl';

/** The collaborators that thunks, listeners and the API client receive. */
export interface ThunkExtra {
  device: DeviceServices;
  tokens: SecureStore;
  queueControl: QueueControl;
}
