/** Exports the preview to `dev/dist`, where the end-to-end tests load it from. */
import { execFileSync } from 'node:child_process';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
  cwd: __dirname,
  env: { ...process.env, ...EXPO_ENVIRONMENT },
  stdio: 'inherit',
});
