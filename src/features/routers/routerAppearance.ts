import type { RouterStatus } from '@/services/api';
import { joinDetails, preventLineBreaks } from '@/shared/format/text';
import type { Tone } from '@/theme';

const HIGH_CPU_LOAD = 80;

export const MAX_CPU_LOAD = 100;

export const ROUTER_STATUS_TONES: Record<RouterStatus, Tone> = {
  online: 'success',
  offline: 'danger',
  unknown: 'neutral',
};

export function isCpuLoadHigh(cpuLoad: number | null): boolean {
  return cpuLoad !== null && cpuLoad >= HIGH_CPU_LOAD;
}

/** `RB4011iGS+ · RouterOS 6.49.17`, without the release channel that follows the version. */
export function formatHardware(boardName: string, version: string): string {
  return joinDetails(boardName, preventLineBreaks(`RouterOS ${version.split(' ')[0]}`));
}
