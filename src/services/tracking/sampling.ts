import type { Position } from '@/services/device/location';
import { compareText } from '@/shared/format/compareText';

import type { SamplingState } from './trackingSlice';

export const MAX_ACCURACY_M = 100;
/** The fraction of the interval by which a position may be early and still count. */
const JITTER_FRACTION = 0.2;
const MIN_GAP_MS = 10 * 60_000;
const MIN_GAP_INTERVAL_COUNT = 3;

interface SamplingOptions {
  intervalSec: number;
  /** False while a pause is expected, as without the background permission. */
  shouldDetectGaps: boolean;
}

/** Keeps one accurate position per interval, and records a long pause between any two positions. */
export function samplePositions(
  previous: SamplingState,
  positions: Position[],
  { intervalSec, shouldDetectGaps }: SamplingOptions,
): SamplingState & { samples: Position[] } {
  const intervalMs = intervalSec * 1000;
  const minGapMs = Math.max(MIN_GAP_MS, MIN_GAP_INTERVAL_COUNT * intervalMs);
  let { lastPingTime, lastPositionAt, gap } = previous;
  const samples: Position[] = [];

  const sortedPositions = [...positions].sort((first, second) => compareText(first.at, second.at));
  for (const position of sortedPositions) {
    const time = Date.parse(position.at);
    if (shouldDetectGaps && lastPositionAt && time - Date.parse(lastPositionAt) > minGapMs) {
      gap = { startAt: lastPositionAt, endAt: position.at };
    }
    lastPositionAt = position.at;

    // A time far before the last ping means that the phone's clock was turned back.
    const dueTime =
      lastPingTime === null || time < lastPingTime - intervalMs ? time : lastPingTime + intervalMs;
    const isDue = time >= dueTime - intervalMs * JITTER_FRACTION;
    if (!isDue || position.accuracyM > MAX_ACCURACY_M) continue;
    // An early position counts at its due time, so that the average rate does not rise.
    lastPingTime = Math.max(time, dueTime);
    samples.push(position);
  }
  return { lastPingTime, lastPositionAt, gap, samples };
}
