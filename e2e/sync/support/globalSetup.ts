import { type DevServer, startDevServer } from './devServer';

declare global {
  var sharedDevServer: DevServer | undefined;
}

export default async function startSharedDevServer() {
  globalThis.sharedDevServer = await startDevServer('sync');
  process.env.SYNC_TEST_API_URL = globalThis.sharedDevServer.apiUrl;
}
