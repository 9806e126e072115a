import { type DevServer, SHARED_DATABASE_SUFFIX, startDevServer } from './devServer';

declare global {
  var sharedDevServer: DevServer | undefined;
}

export default async function startSharedDevServer() {
  globalThis.sharedDevServer = await startDevServer(SHARED_DATABASE_SUFFIX);
  process.env.SYNC_TEST_API_URL = globalThis.sharedDevServer.apiUrl;
}
