import { Linking, Platform } from 'react-native';

import type { Links } from '@/services/device/types';

export const links: Links = {
  // `canOpenURL` is not consulted: from Android 11, it denies schemes that `openURL` can open.
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to the system's location switch.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
