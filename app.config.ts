import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import type { BuildConfig } from './src/services/native/buildConfig';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APP_ID = process.env.SAMBUNG_APP_ID || 'id.sambung.app';
const BUILD_NUMBER = Number(process.env.SAMBUNG_BUILD_NUMBER || 1);
const BRAND_COLOR = '#1e40af';
const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };
const ANDROID_MANIFEST = path.join(__dirname, 'android/app/src/main/AndroidManifest.xml');

const IOS_DESCRIPTIONS = {
  en: {
    // The App Store requires this text because expo-location links Core Motion.
    NSMotionUsageDescription: 'Sambung does not use your motion activity.',
    NSCameraUsageDescription: 'Sambung uses the camera to add photos to your work reports.',
    NSPhotoLibraryUsageDescription: 'Sambung adds the photos you choose to your work reports.',
    NSPhotoLibraryAddUsageDescription: 'Sambung saves a receipt to your photos when you ask it to.',
    NSLocationWhenInUseUsageDescription:
      'Sambung records where you check in, and shows your position to the office while you work.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Sambung shows your position to the office from check-in to check-out, even with the screen off.',
  },
  id: {
    NSMotionUsageDescription: 'Sambung tidak memakai data aktivitas gerak Anda.',
    NSCameraUsageDescription:
      'Sambung memakai kamera untuk menambahkan foto ke laporan kerja Anda.',
    NSPhotoLibraryUsageDescription: 'Sambung menambahkan foto pilihan Anda ke laporan kerja.',
    NSPhotoLibraryAddUsageDescription: 'Sambung menyimpan kuitansi ke galeri saat Anda memintanya.',
    NSLocationWhenInUseUsageDescription:
      'Sambung mencatat lokasi absen Anda dan menampilkan posisi Anda ke kantor selama bekerja.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Sambung menampilkan posisi Anda ke kantor dari absen masuk sampai absen pulang, juga saat layar mati.',
  },
};

function hasFirebaseFiles(): boolean {
  const files = Object.values(FIREBASE_FILES);
  const missingFiles = files.filter(file => !existsSync(path.join(__dirname, file)));
  if (missingFiles.length === 1) {
    throw new Error(`Crashlytics needs both Firebase files, but ${missingFiles[0]} is missing`);
  }
  return missingFiles.length === 0;
}

/** Reads the generated project, because a map crashes if the key has not reached the manifest. */
function hasGoogleMapsKey(): boolean {
  return (
    existsSync(ANDROID_MANIFEST) &&
    readFileSync(ANDROID_MANIFEST, 'utf8').includes('com.google.android.geo.API_KEY')
  );
}

const extra: BuildConfig = {
  serverUrl: (process.env.SAMBUNG_SERVER_URL ?? '').replace(/\/+$/, ''),
  hasGoogleMapsKey: hasGoogleMapsKey(),
  hasCrashlytics: hasFirebaseFiles(),
};

const firebasePlugins: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const firebaseIosProperties = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

const plugins: Plugins = [
  [
    'expo-build-properties',
    {
      // Relative to android/app.
      android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
      ios: extra.hasCrashlytics ? firebaseIosProperties : {},
    },
  ],
  [
    'expo-location',
    {
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      isIosBackgroundLocationEnabled: true,
      androidForegroundServiceIcon: './assets/notification-icon.png',
      locationAlwaysPermission: false,
    },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/splash.png',
      imageWidth: 160,
      backgroundColor: BRAND_COLOR,
      dark: { image: './assets/splash.png', backgroundColor: '#0b1220' },
    },
  ],
  ['react-native-maps', { androidGoogleMapsApiKey: process.env.SAMBUNG_GOOGLE_MAPS_API_KEY }],
  '@react-native-vector-icons/material-design-icons',
  './plugins/withReleaseSigning.ts',
  ...(extra.hasCrashlytics ? firebasePlugins : []),
];

const config: ExpoConfig = {
  name: 'Sambung',
  slug: 'sambung',
  version: '1.1.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: { en: { ios: IOS_DESCRIPTIONS.en }, id: { ios: IOS_DESCRIPTIONS.id } },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    googleServicesFile: extra.hasCrashlytics ? FIREBASE_FILES.android : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#ffffff',
    },
    // CAMERA stays undeclared: the system camera app then needs no permission prompt.
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'],
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    googleServicesFile: extra.hasCrashlytics ? FIREBASE_FILES.ios : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...IOS_DESCRIPTIONS.en,
      CFBundleAllowMixedLocalizations: true,
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    },
  },
  plugins,
  extra,
};

export default config;
