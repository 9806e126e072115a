import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { getPythonPath, SERVER_DIRECTORY } from '../../../dev/scripts/python';

const HOST = '127.0.0.1';
const HEALTH_POLL_INTERVAL_MS = 100;

export const SHARED_DATABASE_SUFFIX = 'sync';

export interface DevServer {
  apiUrl: string;
  getProcessId: () => number | undefined;
  killProcess: () => Promise<void>;
  /** Starts a killed server again, on the same port and database. */
  restartProcess: () => Promise<void>;
}

/** Returns the address of the server that all test files share. */
export function getApiUrl(): string {
  const apiUrl = process.env.SYNC_TEST_API_URL;
  if (!apiUrl) {
    throw new Error('SYNC_TEST_API_URL is not set: run the tests with npm run test:sync');
  }
  return apiUrl;
}

/**
 * Starts the dev server on a free port, with a database named after `databaseSuffix`. The database
 * is emptied unless `keepsData` is set.
 */
export async function startDevServer(
  databaseSuffix: string,
  { keepsData = false } = {},
): Promise<DevServer> {
  const port = await findFreePort();
  const apiUrl = `http://${HOST}:${port}`;

  async function startProcess(...extraArguments: string[]): Promise<ChildProcess> {
    const serverArguments = ['-m', 'dev.main', '--scratch-database', databaseSuffix];
    const child = spawn(getPythonPath(), [...serverArguments, ...extraArguments], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, HOST, PORT: String(port), GEOCODER_URL: '', ROUTER_URL: '' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await waitUntilHealthy(child, apiUrl);
    return child;
  }

  let serverProcess = await (keepsData ? startProcess('--keep-data') : startProcess());
  return {
    apiUrl,
    getProcessId: () => serverProcess.pid,
    async killProcess() {
      if (serverProcess.kill('SIGKILL')) {
        await once(serverProcess, 'exit');
      }
    },
    async restartProcess() {
      serverProcess = await startProcess('--keep-data');
    },
  };
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function waitUntilHealthy(child: ChildProcess, apiUrl: string): Promise<void> {
  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
  throw new Error(`the dev server exited with ${child.exitCode ?? child.signalCode}`);
}
