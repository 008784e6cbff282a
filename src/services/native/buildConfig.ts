import Constants from 'expo-constants';

/** The `extra` section of app.config.ts, evaluated when the app is built. */
export interface BuildConfig {
  serverUrl: string;
  hasGoogleMapsKey: boolean;
  hasCrashlytics: boolean;
}

export const buildConfig = Constants.expoConfig?.extra as BuildConfig;
