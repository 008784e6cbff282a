import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import logins from '../../dev/logins.json';
import { getPythonPath, PYTHON_OPTIONS } from '../../scripts/serverEnvironment';

export interface ServerOptions {
  /** Seeds the demo ISP. Otherwise only the administrator exists. */
  demo: boolean;
  /** Overrides the size of the demo ISP. */
  subscriberCount: number | undefined;
  /** The time at which the clocks of the server and the phones start. */
  startTime: string;
}

/** Sends a request and returns its JSON. An error status throws. */
export type ApiCall = (method: string, path: string, body?: unknown) => Promise<any>;

function createApiCall(serverUrl: string, token?: string): ApiCall {
  return async (method, path, body) => {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        Connection: 'close',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  };
}

/** Starts the development server on a free loopback port, with a database of its own. */
export async function startServer({ demo, subscriberCount, startTime }: ServerOptions) {
  const options = ['--port', '0', '--time', startTime, ...(demo ? [] : ['--empty'])];
  if (subscriberCount) options.push('--subscribers', String(subscriberCount));
  const child = spawn(getPythonPath(), ['-m', 'dev.server', ...options], {
    ...PYTHON_OPTIONS,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [url]: string[] = await once(createInterface(child.stdout), 'line');
  const call = createApiCall(url);
  await call('GET', '/health');

  let clockOffsetMs = 0;
  async function setTime(time: string) {
    await call('PUT', '/dev/clock', { time });
    clockOffsetMs = Date.parse(time) - Date.now();
  }
  await setTime(startTime);

  return {
    url,
    /** Calls the server without a session, for the controls under `/dev`. */
    call,
    setTime,
    getTime: () => Date.now() + clockOffsetMs,
    async signIn(username = logins.admin, password = logins.password) {
      const { token } = await call('POST', '/auth/login', { username, password });
      return createApiCall(url, token);
    },
    async stop() {
      child.kill();
      await exit;
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
