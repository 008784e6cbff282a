import type { DeviceServices, SecureStore } from '@/services/device/types';

/** The collaborators that thunks, listeners and the API client receive. */
export interface ThunkExtra {
  device: DeviceServices;
  tokens: SecureStore;
}
