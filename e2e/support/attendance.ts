import { logins } from './fixtures';
import type { Phone } from './phone';
import type { ApiCall, Server } from './server';
import type { LocationAccess } from '../../src/services/device/location';

export const OFFICE_POSITION = { lat: -6.9312, lng: 107.7178, accuracyM: 8 };
export const LONG_STAFF_NAME = 'Raden Mas Muhammad Abdurrahman Wiryodiningrat Kusumawardhana';

export function createTechnician(adminApi: ApiCall, fields = {}) {
  return adminApi('POST', '/users', {
    username: logins.technician,
    displayName: 'Agus Pratama',
    role: 'technician',
    password: logins.password,
    ...fields,
  });
}

/** Advances the clocks of the server and `phone`, whose due timers fire once. */
export async function advanceClocks(server: Server, phone: Phone, seconds: number) {
  await server.setTime(new Date(server.getTime() + seconds * 1000).toISOString());
  await phone.page.clock.fastForward(seconds * 1000);
}

/** Changes the access as a visit to the system's settings does. */
export async function changeLocationAccess(phone: Phone, changes: Partial<LocationAccess>) {
  await phone.page.evaluate(access => {
    const { lifecycle, location } = window.fakeDevice;
    lifecycle.setForeground(false);
    location.setAccess(access);
    lifecycle.setForeground(true);
  }, changes);
}

export async function pickDateOrTime(phone: Phone, label: string, value: string) {
  await phone.tap(new RegExp(`^${label}:`));
  await phone.fill(value.includes(':') ? 'Picker time' : 'Picker date', value);
  await phone.tap('OK');
}

export async function checkIn(phone: Phone) {
  await phone.openTab('Attendance');
  await phone.tap('Check in');
  await phone.expectText('You are checked in');
}

/** Checks out before the end of the shift, which asks first. */
export async function checkOutEarly(phone: Phone) {
  await phone.tap('Check out');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Check out' }).click();
  await phone.expectText('Your working day is complete');
}
