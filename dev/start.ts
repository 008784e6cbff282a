/** `npm run dev`: the server with demo data, Metro for a phone, and the browser preview. */
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { EXPO_ENVIRONMENT } from './expoEnvironment';
import logins from './logins.json';
import { getPythonPath, PYTHON_OPTIONS, ROOT_DIRECTORY } from '../scripts/serverEnvironment';

const { values: options } = parseArgs({
  options: {
    empty: { type: 'boolean', default: false },
    host: { type: 'string', default: '127.0.0.1' },
    'server-port': { type: 'string', default: '8000' },
    'metro-port': { type: 'string', default: '8081' },
    'preview-port': { type: 'string', default: '8082' },
  },
});
const serverUrl = `http://${options.host}:${options['server-port']}`;
const serverCommand = [
  `"${getPythonPath()}" -m dev.server`,
  `--host ${options.host} --port ${options['server-port']}`,
  options.empty ? '--empty' : '',
].join(' ');
const usernames = options.empty
  ? `${logins.admin} (administrator)`
  : `${logins.admin} (administrator), ${logins.collector} (collector), ${logins.technician} (technician)`;

console.log(`
  Preview    http://localhost:${options['preview-port']}
  Server     ${serverUrl}
  Metro      http://localhost:${options['metro-port']}
  Usernames  ${usernames}
  Password   ${logins.password}

  The data is temporary. Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    { name: 'server', command: serverCommand, ...PYTHON_OPTIONS },
    {
      name: 'metro',
      command: `expo start --port ${options['metro-port']}`,
      env: EXPO_ENVIRONMENT,
    },
    {
      name: 'preview',
      command: `expo start dev --port ${options['preview-port']}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: serverUrl },
    },
  ],
  { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'], prefix: 'name' },
);
result.catch(() => process.exit(1));
