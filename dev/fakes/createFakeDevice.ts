import type { DeviceServices } from '@/services/device/types';

import { FakeDatePicker } from './FakeDatePicker';
import { createFakeFileStorage } from './files';
import { createFakeLocationService } from './location';
import { FakeMap } from './map/FakeMap';
import { createFakeNotifications } from './notifications';
import {
  createFakeDocumentPicker,
  createFakePhotoService,
  createMemoryPhotoSource,
} from './pickers';
import { createFakePushGateway } from './pushGateway';
import { createFakeSharing } from './sharing';
import { createFakeSecureStore, createFakeStorage } from './storage';
import {
  createFakeConnectivity,
  createFakeCrashReporter,
  createFakeLifecycle,
  createFakeLinks,
} from './system';

type PlainMembers = Pick<
  DeviceServices,
  'defaultServerUrl' | 'languageCode' | 'fetch' | 'MapView' | 'DatePicker'
>;

export type FakeDevice = ReturnType<typeof createFakeServices> & PlainMembers;

function createFakeServices(overrides: Partial<Pick<DeviceServices, 'files' | 'lifecycle'>>) {
  const files = createFakeFileStorage();
  const lifecycle = createFakeLifecycle();
  return {
    secureStore: createFakeSecureStore(),
    storage: createFakeStorage(),
    connectivity: createFakeConnectivity(),
    lifecycle,
    location: createFakeLocationService(overrides.lifecycle ?? lifecycle),
    photos: createFakePhotoService(createMemoryPhotoSource(overrides.files ?? files)),
    documents: createFakeDocumentPicker(overrides.files ?? files),
    files,
    sharing: createFakeSharing(),
    links: createFakeLinks(),
    notifications: createFakeNotifications(),
    push: createFakePushGateway(),
    crashReporter: createFakeCrashReporter(),
  };
}

async function rejectRequest(url: string): Promise<Response> {
  throw new TypeError(`Network request failed: ${url}`);
}

/**
 * Returns in-memory services with controls and recordings. `fetch` rejects while the device is
 * offline, and always unless `overrides.fetch` is given. To simulate a restart, pass the previous
 * device's `storage`, `secureStore` and `files`.
 */
export function createFakeDevice(overrides: Partial<FakeDevice> = {}): FakeDevice {
  const { fetch: sendRequest = rejectRequest, ...otherOverrides } = overrides;
  const device: FakeDevice = {
    defaultServerUrl: 'http://127.0.0.1:8000',
    languageCode: 'en',
    fetch: (url, init) =>
      device.connectivity.isOnline() ? sendRequest(url, init) : rejectRequest(url),
    MapView: FakeMap,
    DatePicker: FakeDatePicker,
    ...createFakeServices(overrides),
    ...otherOverrides,
  };
  return device;
}
