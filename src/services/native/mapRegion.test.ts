import { fitRegion } from './mapRegion';

it('centres the region between the outermost points, with padding', () => {
  const points = [
    { lat: -7, lng: 107 },
    { lat: -6, lng: 109 },
    { lat: -6.9, lng: 107.1 },
  ];

  expect(fitRegion(points)).toEqual({
    latitude: -6.5,
    longitude: 108,
    latitudeDelta: 1.5,
    longitudeDelta: 3,
  });
});

it('shows the streets around a single point', () => {
  expect(fitRegion([{ lat: -7, lng: 107 }]).latitudeDelta).toBe(0.005);
});

it('shows Indonesia without any point', () => {
  expect(fitRegion([])).toMatchObject({ latitude: -2.5, longitude: 118 });
});
