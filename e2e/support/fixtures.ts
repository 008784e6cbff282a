import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { test as base, type BrowserContext, expect } from '@playwright/test';
import sirv from 'sirv';

import { Phone } from './phone';
import { type ApiCall, type Server, type ServerOptions, startServer } from './server';
import { postponeTimersWhileCapturing } from './timers';
import { ROOT_DIRECTORY } from '../../scripts/serverEnvironment';

export { default as logins } from '../../dev/logins.json';
export { expect };

// Chromium logs these itself for a refusal or a lost connection, which the flows cause on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures extends ServerOptions {
  server: Server;
  /** Calls the API as the administrator. */
  adminApi: ApiCall;
  /** Opens the app on a new phone, at the sign-in screen. */
  openPhone: () => Promise<Phone>;
  phone: Phone;
}

export const test = base.extend<Fixtures, { previewUrl: string }>({
  demo: [false, { option: true }],
  subscriberCount: [undefined, { option: true }],
  startTime: ['2027-01-12T09:41:00+07:00', { option: true }],

  previewUrl: [
    async ({}, provide) => {
      // Cached files let the app restart while the phone is offline.
      const serveFile = sirv(path.join(ROOT_DIRECTORY, 'dev', 'dist'), { maxAge: 3600 });
      const listener = createServer(serveFile).listen(0, '127.0.0.1');
      await once(listener, 'listening');
      await provide(`http://127.0.0.1:${(listener.address() as AddressInfo).port}`);
      listener.close();
    },
    { scope: 'worker' },
  ],

  server: async ({ demo, subscriberCount, startTime }, provide) => {
    const server = await startServer({ demo, subscriberCount, startTime });
    await provide(server);
    await server.stop();
  },

  adminApi: async ({ server }, provide) => provide(await server.signIn()),

  openPhone: async ({ browser, server, previewUrl }, provide, { project }) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.clock.install({ time: server.getTime() });
      if (project.name === 'screenshots') await context.addInitScript(postponeTimersWhileCapturing);
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(String(error.stack)));
      page.on('console', message => {
        const text = message.text();
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(text)) errors.push(text);
      });
      const phone = new Phone(page, `${previewUrl}/?server=${server.url}`);
      await phone.launch();
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'console errors').toEqual([]);
  },

  phone: async ({ openPhone }, provide) => provide(await openPhone()),
});
