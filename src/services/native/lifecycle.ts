import { AppState, type AppStateStatus } from 'react-native';
import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';

import { createEmitter } from '@/services/device/createEmitter';
import type { AppLifecycle, CrashReporter } from '@/services/device/types';

export interface NativeLifecycle extends AppLifecycle {
  registerBackgroundTask(ready: Promise<unknown>): void;
}

const BACKGROUND_FETCH_CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: 15,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

/** iOS reports `inactive` while a system prompt covers the open app. */
function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export function createLifecycle(crashReporter: CrashReporter): NativeLifecycle {
  const foregroundChanges = createEmitter<boolean>();
  const backgroundFetches = createEmitter();
  let isForeground = isForegroundState(AppState.currentState);

  AppState.addEventListener('change', state => {
    if (isForegroundState(state) === isForeground) return;
    isForeground = !isForeground;
    void foregroundChanges.emit(isForeground);
  });

  function registerBackgroundTask(ready: Promise<unknown>): void {
    const finishFetch = (taskId: string) => BackgroundFetch.finish(taskId);
    async function runFetch(taskId: string): Promise<void> {
      await ready.then(() => backgroundFetches.emit()).catch(crashReporter.reportError);
      finishFetch(taskId);
    }

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishFetch(taskId) : runFetch(taskId),
    );
    // Rejects when the user has turned background refresh off, which is not a fault.
    BackgroundFetch.configure(BACKGROUND_FETCH_CONFIG, runFetch, finishFetch).catch(() => {});
  }

  return {
    isForeground: () => isForeground,
    onForegroundChange: foregroundChanges.subscribe,
    onBackgroundFetch: backgroundFetches.subscribe,
    registerBackgroundTask,
  };
}
