import { summarizeHistory } from './locationHistory';

const DEGREES_PER_METRE = 1 / 111_195;

function createPoints(...samples: [minute: number, northM: number][]) {
  return samples.map(([minute, northM]) => ({
    at: new Date(minute * 60_000).toISOString(),
    lat: northM * DEGREES_PER_METRE,
    lng: 0,
    accuracyM: 10,
    mocked: false,
    ticketId: null,
  }));
}

it('counts no distance for the noise of standing still', () => {
  expect(summarizeHistory(createPoints([0, 0], [1, 30], [2, -20], [3, 25])).distanceM).toBe(0);
});

it('adds up the distance of a journey', () => {
  expect(summarizeHistory(createPoints([0, 0], [1, 500], [2, 0])).distanceM).toBeCloseTo(1000, 0);
});

it('reports ten minutes at one location as a stop', () => {
  const points = createPoints([0, 0], [1, 500], [6, 510], [11, 490], [12, 1000]);

  expect(summarizeHistory(points).events).toMatchObject([
    { kind: 'stop', startAt: points[1]?.at, endAt: points[3]?.at },
  ]);
});

it('reports a long pause as a gap, also at one location', () => {
  expect(summarizeHistory(createPoints([0, 0], [40, 0])).events).toMatchObject([{ kind: 'gap' }]);
});
