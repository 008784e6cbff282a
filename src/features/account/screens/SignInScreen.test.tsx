import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createErrorResponse } from '../../../../test/fakeApi';
import { buildUser, fill, press, renderApp } from '../../../../test/renderApp';

async function submitSignIn(logIn: () => unknown) {
  const app = await renderApp({ handlers: { 'POST /auth/login': logIn } });
  await fill('Username', 'agus');
  await fill('Password', 'secret-password');
  await press('Sign in');
  return app;
}

async function submitServerAddress(handlers: Record<string, object>) {
  const app = await renderApp({ handlers });
  await press('Change');
  await fill('Server address', 'localhost:9000');
  await press('Connect');
  return app;
}

describe('signing in', () => {
  it('shows Invalid credentials for a wrong password', async () => {
    await submitSignIn(() => createErrorResponse(401, 'invalid_credentials'));

    expect(await screen.findByText('Invalid credentials')).toBeOnTheScreen();
  });

  it('announces a refusal to a screen reader', async () => {
    await submitSignIn(() => createErrorResponse(401, 'invalid_credentials'));

    await screen.findByText('Invalid credentials');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Invalid credentials',
    );
  });

  it('says how long to wait after too many attempts', async () => {
    await submitSignIn(() => createErrorResponse(429, 'too_many_attempts', { retryAfterSec: 541 }));

    expect(await screen.findByText(/Try again in 10 min/)).toBeOnTheScreen();
  });

  it('keeps the token in the secure store and out of the Redux state', async () => {
    const { device, store } = await submitSignIn(() => ({
      token: 'issued-token',
      user: buildUser('admin'),
    }));

    await screen.findByRole('tab', { name: 'More' });
    expect(await device.secureStore.getToken()).toBe('issued-token');
    expect(JSON.stringify(store.getState())).not.toContain('issued-token');
  });
});

describe('the session check', () => {
  it('signs a deactivated user out when the app returns to the foreground', async () => {
    const handlers = { 'GET /auth/session': { user: buildUser('admin') } };
    const { device, fakeApi } = await renderApp({ role: 'admin', handlers });
    await act(async () => device.lifecycle.setForeground(false));
    fakeApi.handlers['GET /auth/session'] = () => createErrorResponse(403, 'account_disabled');

    await act(async () => device.lifecycle.setForeground(true));

    expect(await screen.findByText(/^Account disabled/)).toBeOnTheScreen();
  });

  it('deletes the token of an expired session', async () => {
    const handlers = { 'GET /auth/session': () => createErrorResponse(401, 'session_expired') };
    const { device } = await renderApp({ role: 'admin', handlers });

    await screen.findByText('Your session has ended. Sign in again.');

    expect(await device.secureStore.getToken()).toBeNull();
  });
});

describe('changing the server', () => {
  it('saves an address that answers as a Sambung server', async () => {
    await submitServerAddress({ 'GET /health': { service: 'sambung', status: 'ok' } });

    expect(await screen.findByText('Server: localhost:9000')).toBeOnTheScreen();
  });

  it('refuses an address where another site answers', async () => {
    await submitServerAddress({ 'GET /health': { status: 'ok' } });

    expect(await screen.findByText(/it is not a Sambung server/)).toBeOnTheScreen();
  });

  it('refuses an address that does not answer', async () => {
    await submitServerAddress({});

    expect(await screen.findByText(/Nothing answers at this address/)).toBeOnTheScreen();
  });
});
