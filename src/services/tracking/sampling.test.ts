import { samplePositions } from './sampling';

function createPosition(second: number, accuracyM = 8) {
  return { lat: 0, lng: 0, accuracyM, isMocked: false, at: new Date(second * 1000).toISOString() };
}

function sampleAtSeconds(
  seconds: number[],
  { lastPingTime = null as number | null, accuracyM = 8 } = {},
) {
  const { samples, gap } = samplePositions(
    { lastPingTime, lastPositionAt: null, gap: null },
    seconds.map(second => createPosition(second, accuracyM)),
    { intervalSec: 60, shouldDetectGaps: true },
  );
  return { gap, seconds: samples.map(({ at }) => Date.parse(at) / 1000) };
}

it('keeps a position that is a moment early', () => {
  expect(sampleAtSeconds([0, 59, 118, 180]).seconds).toEqual([0, 59, 118, 180]);
});

it('keeps one position per interval when they arrive every second', () => {
  const { seconds } = sampleAtSeconds(Array.from({ length: 3600 }, (_, index) => index));

  expect(seconds).toHaveLength(61);
});

it.each([
  [100, 1],
  [101, 0],
])('given an accuracy of %d m, keeps %d', (accuracyM, expectedCount) => {
  expect(sampleAtSeconds([0], { accuracyM }).seconds).toHaveLength(expectedCount);
});

it('continues after the clock was turned back', () => {
  expect(sampleAtSeconds([0, 60], { lastPingTime: 3_600_000 }).seconds).toEqual([0, 60]);
});

it('records a pause of over ten minutes as a gap', () => {
  expect(sampleAtSeconds([0, 601]).gap).toEqual({
    startAt: createPosition(0).at,
    endAt: createPosition(601).at,
  });
});

it('does not take inaccurate positions for a gap', () => {
  expect(sampleAtSeconds([0, 400, 800], { accuracyM: 500 }).gap).toBeNull();
});
