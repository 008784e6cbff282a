import { parseServerAddress } from './serverAddress';

it.each([
  ['isp.example.net', 'https://isp.example.net'],
  [' HTTPS://ISP.example.net/ ', 'https://isp.example.net'],
  ['http://127.0.0.1:8000', 'http://127.0.0.1:8000'],
  ['isp.example.net/Sambung/', 'https://isp.example.net/Sambung'],
])('reads %j as %s', (text, expectedUrl) => {
  expect(parseServerAddress(text)).toBe(expectedUrl);
});

it.each(['', 'two words', 'ftp://isp.example.net', 'user@isp.example.net'])('refuses %j', text => {
  expect(parseServerAddress(text)).toBeNull();
});
