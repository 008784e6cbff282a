import { buildWhatsAppUrl } from '@/shared/contact/links';
import { getDistanceM } from '@/shared/location/getDistanceM';

import { formatDuration, formatRelativeTime, formatTimeSpan } from './dates';
import { formatDistance } from './distance';
import { getErrorMessage } from './errors';
import { formatRupiah } from './money';
import { formatPhone, getInitials } from './text';

it.each([
  [0, 'Rp0'],
  [200_000, 'Rp200.000'],
  [34_250_000, 'Rp34.250.000'],
  [-5_000, '−Rp5.000'],
])('formats %d rupiah as %s', (amount, expectedText) => {
  expect(formatRupiah(amount)).toBe(expectedText);
});

it.each([
  [20, '0\u00a0min'],
  [5100, '1\u00a0h 25\u00a0min'],
  [273_600, '3\u00a0d 4\u00a0h'],
  [3_542_400, '41\u00a0d'],
])('formats %d seconds as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

it('formats a time span as the difference of the displayed times', () => {
  expect(formatTimeSpan('2027-01-12T00:56:50Z', '2027-01-12T01:10:05Z')).toBe('14\u00a0min');
});

it('formats a time slightly in the future as just now', () => {
  expect(formatRelativeTime(Date.now() + 120_000)).toBe('just now');
});

it('formats one hundredth of a degree of latitude as 1.1 km', () => {
  const distanceM = getDistanceM({ lat: -6.93, lng: 107.7 }, { lat: -6.94, lng: 107.7 });

  expect(formatDistance(distanceM)).toBe('1.1 km');
});

it('shows an Indonesian phone number in its local form', () => {
  expect(formatPhone('+6281234567890')).toBe('0812-3456-7890');
});

it('takes initials from the first two words', () => {
  expect(getInitials(' klinik  Sehat Sentosa')).toBe('KS');
});

it('keeps punctuation in a WhatsApp message as text', () => {
  expect(buildWhatsAppUrl('+628123', 'A&B #1?')).toBe('https://wa.me/628123?text=A%26B%20%231%3F');
});

it('translates the reason of a frozen router error', () => {
  const details = Object.freeze({ reason: 'login_rejected' });
  const error = { status: 504, code: 'router_unreachable', fieldErrors: {}, details };

  expect(getErrorMessage(error)).toMatch(/^Router unreachable\. .*password/);
});
