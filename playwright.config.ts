import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = BROWSER_NAMES.flatMap(name =>
    directories.map(entry => path.join(entry, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A flow mostly waits for its server, so two cores can run two.
  workers: Math.max(2, availableParallelism() - 1),
  reporter: 'list',
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: 'Asia/Jakarta',
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', timeout: 180_000 },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 900_000 },
    { name: 'benchmark', testDir: 'e2e/benchmark', timeout: 900_000 },
  ],
});
