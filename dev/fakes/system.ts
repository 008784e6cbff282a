import { createEmitter } from '@/services/device/createEmitter';
import type { AppLifecycle, Connectivity, CrashReporter, Links } from '@/services/device/types';

export interface FakeConnectivity extends Connectivity {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(_probeUrl, listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      void changes.emit(value);
    },
  };
}

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
  /** Resolves when every background fetch task has finished. */
  triggerBackgroundFetch(): Promise<void>;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  const backgroundFetches = createEmitter();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onForegroundChange: changes.subscribe,
    onBackgroundFetch: backgroundFetches.subscribe,
    setForeground(value) {
      if (value === isForeground) return;
      isForeground = value;
      void changes.emit(value);
    },
    triggerBackgroundFetch: () => backgroundFetches.emit(),
  };
}

export interface FakeLinks extends Links {
  openedUrls: string[];
  openedSettings: ('app' | 'location')[];
  /** Makes `openUrl` reject for URLs that start with one of `prefixes`, such as `geo:`. */
  setUnsupportedPrefixes(prefixes: string[]): void;
}

export function createFakeLinks(): FakeLinks {
  const openedUrls: string[] = [];
  const openedSettings: FakeLinks['openedSettings'] = [];
  let unsupportedPrefixes: string[] = [];
  return {
    openedUrls,
    openedSettings,
    async openUrl(url) {
      if (unsupportedPrefixes.some(prefix => url.startsWith(prefix))) {
        throw new Error(`No app can open ${url}`);
      }
      openedUrls.push(url);
    },
    openAppSettings: async () => void openedSettings.push('app'),
    openLocationSettings: async () => void openedSettings.push('location'),
    setUnsupportedPrefixes(prefixes) {
      unsupportedPrefixes = prefixes;
    },
  };
}

export interface FakeCrashReporter extends CrashReporter {
  reportedErrors: Error[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reportedErrors: Error[] = [];
  return { reportedErrors, reportError: error => void reportedErrors.push(error) };
}
