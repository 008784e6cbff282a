import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

/** The working directory and environment in which `sambung`, `tests` and `dev` are importable. */
export const PYTHON_OPTIONS = {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, PYTHONPATH: ROOT_DIRECTORY },
};

/** Returns the server's interpreter, or exits with the command that installs its packages. */
export function getPythonPath(): string {
  const binDirectory = path.join(SERVER_DIRECTORY, '.venv', 'bin');
  if (!existsSync(path.join(binDirectory, 'uvicorn'))) {
    console.error(`The server's packages are not installed. Run:\n\n  ${INSTALL_COMMAND}\n`);
    process.exit(1);
  }
  return path.join(binDirectory, 'python');
}
