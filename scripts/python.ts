/** Runs the server's Python interpreter in `server/` with this script's arguments. */
import { spawnSync } from 'node:child_process';

import { getPythonPath, PYTHON_OPTIONS } from './serverEnvironment';

const result = spawnSync(getPythonPath(), process.argv.slice(2), {
  ...PYTHON_OPTIONS,
  stdio: 'inherit',
});
process.exit(result.status ?? 1);
