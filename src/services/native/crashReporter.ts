import type { CrashReporter } from '@/services/device/types';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

function callCrashlytics(callback: (crashlytics: CrashlyticsModule) => void): void {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Throws when not linked.
    callback(require('@react-native-firebase/crashlytics'));
  } catch {
    // A failure to report must not become a second error.
  }
}

/** Loads Crashlytics only if `isEnabled`: without Firebase files, its module is not linked. */
export function createCrashReporter(isEnabled: boolean): CrashReporter {
  if (!isEnabled) return { reportError: () => {} };
  // Creating the instance installs the handler for uncaught JavaScript errors.
  callCrashlytics(({ getCrashlytics }) => getCrashlytics());
  return {
    reportError: error =>
      callCrashlytics(({ getCrashlytics, recordError }) => recordError(getCrashlytics(), error)),
  };
}
