import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import { DEFAULT_API_PORT } from '../devApiUrl';
import { getPythonPath, SERVER_DIRECTORY } from './python';

const DEVICE_PORT = 8081;
const PREVIEW_PORT = 8082;

const pythonPath = getPythonPath();
const apiPort = process.env.PORT ?? DEFAULT_API_PORT;
const expoEnvironment = {
  EXPO_PUBLIC_API_PORT: apiPort,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  BROWSER: 'none',
};
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;

console.log(`
Pinroute
  Browser preview   http://localhost:${PREVIEW_PORT}
  Tablet or phone   enter http://${lanAddress ?? 'localhost'}:${DEVICE_PORT} in a development build (docs/development.md)
  API               http://localhost:${apiPort}
`);

concurrently(
  [
    {
      name: 'api',
      command: `"${pythonPath}" -u -m dev.main`,
      cwd: SERVER_DIRECTORY,
      // Metro listens on every interface; a device reaches the API on the same host.
      env: { HOST: process.env.HOST ?? '0.0.0.0' },
    },
    {
      name: 'demo',
      command: `tsx dev/scripts/seedDemoTeam.ts http://${process.env.HOST ?? '127.0.0.1'}:${apiPort}`,
    },
    {
      name: 'device',
      command: `expo start dev/device --dev-client --port ${DEVICE_PORT}`,
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `expo start dev/browser --web --port ${PREVIEW_PORT}`,
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
).result.catch(() => process.exit(1));
