import { formatCoordinates, parseCoordinates } from './coordinates';

const PIN = { lat: -6.9312, lng: 107.7178 };

it.each([
  '-6.9312, 107.7178',
  ' (-6.9312,107.7178) ',
  '−6.9312 107.7178',
  '-6,9312, 107,7178',
  '-6,9312; 107,7178',
  `6°55'52.32"S 107°43'04.08"E`,
  'geo:-6.9312,107.7178',
  'Lokasi: https://maps.google.com/maps?q=-6.9312%2C107.7178&z=17',
  'https://maps.apple.com/?ll=-6.9312,107.7178',
  'https://www.google.com/maps/search/-6.9312,+107.7178',
  'https://www.google.com/maps/@-6.9312,107.7178,17z',
])('parses %s', text => {
  expect(parseCoordinates(text)).toEqual(PIN);
});

it("prefers a link's marker to the centre of its view", () => {
  const link = 'https://www.google.com/maps/place/Toko/@-6.9,107.6,15z/data=!3d-6.9312!4d107.7178';

  expect(parseCoordinates(link)).toEqual(PIN);
});

it.each(['', 'Jl. Melati 12, 3', '-6,9312', '107.7178, -6.9312', 'https://maps.app.goo.gl/aB3dE'])(
  'returns null for "%s"',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

it('parses its own format', () => {
  expect(parseCoordinates(formatCoordinates({ lat: 0, lng: 109 }))).toEqual({ lat: 0, lng: 109 });
});
