import type { DeviceServices } from '@/services/device/types';

/** Returns a rejection handler for work that has no caller to show its failure. */
export function reportFailure(device: DeviceServices): (error: unknown) => void {
  return error =>
    device.crashReporter.reportError(
      error instanceof Error ? error : new Error(JSON.stringify(error)),
    );
}
