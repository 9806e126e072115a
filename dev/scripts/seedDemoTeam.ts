import { retry } from 'es-toolkit';
import { createApiClient } from '@/services/api/apiClient';
import { seedDemoTeam } from '../demo/demoTeam';

const [apiUrl = ''] = process.argv.slice(2);

async function main(): Promise<void> {
  await retry(() => createApiClient(apiUrl).get('/health'), { retries: 240, delay: 500 });
  if (await seedDemoTeam(apiUrl)) {
    console.log('Added the demo records to the workspace of the test logins.');
  }
}

// The app works without demo records, so a failure must not stop the other dev processes.
main().catch((error: unknown) => console.warn(`Demo records were not added: ${error}`));
