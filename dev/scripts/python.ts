import { existsSync } from 'node:fs';
import path from 'node:path';

// npm runs every script in the repository root.
export const SERVER_DIRECTORY = path.resolve('server');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';

/** Returns the interpreter of the server's virtual environment, or exits with the remedy. */
export function getPythonPath(): string {
  const getExecutablePath = (name: string): string =>
    path.join(
      SERVER_DIRECTORY,
      '.venv',
      process.platform === 'win32' ? `Scripts/${name}.exe` : `bin/${name}`,
    );
  if (!existsSync(getExecutablePath('uvicorn'))) {
    console.error(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  return getExecutablePath('python');
}
