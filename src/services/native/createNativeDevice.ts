import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceServices } from '@/services/device/types';
import { createWebSocketPushGateway } from '@/services/push/webSocketPushGateway';

import { AndroidDatePicker } from './AndroidDatePicker';
import { buildConfig } from './buildConfig';
import { connectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { IosDatePicker } from './IosDatePicker';
import { createLifecycle } from './lifecycle';
import { links } from './links';
import { createLocationService } from './location';
import { nativeFetch } from './nativeFetch';
import { NativeMap } from './NativeMap';
import { createNotifications } from './notifications';
import { photoService } from './photos';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

interface NativeDevice {
  device: DeviceServices;
  /**
   * Must be called while the entry module loads, because the system can start the app without a
   * screen. The tasks call their listeners after `ready` has resolved.
   */
  registerBackgroundTasks(ready: Promise<unknown>): void;
}

export function createNativeDevice(): NativeDevice {
  const isAndroid = Platform.OS === 'android';
  const crashReporter = createCrashReporter(buildConfig.hasCrashlytics);
  const lifecycle = createLifecycle(crashReporter);
  const location = createLocationService(lifecycle, crashReporter);
  const notifications = createNotifications(crashReporter);
  return {
    device: {
      defaultServerUrl: buildConfig.serverUrl,
      // Android's own language code for Indonesian is the obsolete `in`; the tag has `id`.
      languageCode: getLocales()[0].languageTag.replace(/-.*/, ''),
      fetch: nativeFetch,
      secureStore,
      storage: AsyncStorage,
      connectivity,
      lifecycle,
      location,
      photos: photoService,
      documents: documentPicker,
      files: fileStorage,
      sharing,
      links,
      notifications,
      push: createWebSocketPushGateway(),
      crashReporter,
      MapView: isAndroid && !buildConfig.hasGoogleMapsKey ? null : NativeMap,
      DatePicker: isAndroid ? AndroidDatePicker : IosDatePicker,
    },
    registerBackgroundTasks(ready) {
      location.registerBackgroundTask(ready);
      lifecycle.registerBackgroundTask(ready);
      notifications.registerEventHandlers();
    },
  };
}
