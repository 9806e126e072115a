import { retry } from 'es-toolkit';
import { createApiClient } from '@/services/api/apiClient';
import type { TestServer } from './testUsers';

export function connectToDevServer(apiUrl: string): TestServer {
  return {
    createClient: () => createApiClient(apiUrl),
    // The server sends a mail after its response.
    getMailedCode: (email) =>
      retry(() => fetchLastCode(apiUrl, email), { retries: 100, delay: 50 }),
  };
}

async function fetchLastCode(apiUrl: string, email: string): Promise<string> {
  const client = createApiClient(apiUrl);
  const response = await client.get<{ code: string }[]>('/dev/mail', { params: { to: email } });
  const mail = response.data.at(-1);
  if (!mail) {
    throw new Error(`no mail has been sent to ${email}`);
  }
  return mail.code;
}
