import { uploadForm } from '@/services/api/uploadForm';
import type { DeviceServices } from '@/services/device/types';
import { createWebSocketPushGateway } from '@/services/push/webSocketPushGateway';

import { createFakeDevice, type FakeDevice } from '../createFakeDevice';
import { createFakeDocumentPicker, createFakePhotoService } from '../pickers';
import { createFakeSharing } from '../sharing';
import { createFakeSecureStore, createFakeStorage } from '../storage';
import { browserFileStorage, downloadFile } from './files';
import { browserDocumentPicker, createBrowserPhotoSource } from './pickers';

export type BrowserDevice = Omit<FakeDevice, 'files' | 'push'> &
  Pick<DeviceServices, 'files' | 'push'>;

function forwardBrowserEvents({ connectivity, lifecycle }: FakeDevice): void {
  const updateOnline = () => connectivity.setOnline(navigator.onLine);
  const updateForeground = () => lifecycle.setForeground(document.visibilityState === 'visible');
  window.addEventListener('online', updateOnline);
  window.addEventListener('offline', updateOnline);
  document.addEventListener('visibilitychange', updateForeground);
  updateOnline();
  updateForeground();
}

/** Returns the preview's device. The token, storage and durable files survive a reload. */
export function createBrowserDevice({ serverUrl }: { serverUrl: string }): BrowserDevice {
  const device = createFakeDevice({
    defaultServerUrl: serverUrl,
    languageCode: navigator.language.slice(0, 2),
    fetch: (url, init) =>
      init.onUploadProgress && init.body instanceof FormData
        ? uploadForm(url, init.body, init)
        : fetch(url, init),
    secureStore: createFakeSecureStore(localStorage),
    storage: createFakeStorage(localStorage),
    photos: createFakePhotoService(createBrowserPhotoSource()),
    documents: createFakeDocumentPicker(browserFileStorage, browserDocumentPicker),
    sharing: createFakeSharing(downloadFile),
  });
  forwardBrowserEvents(device);
  return { ...device, files: browserFileStorage, push: createWebSocketPushGateway() };
}
