import type { TestServer } from './testUsers';
import { createApiClient } from '@/services/api/apiClient';

export function connectToDevServer(apiUrl: string): TestServer {
  return {
    createClient: () => createApiClient(apiUrl),
    async getMailedCode(email) {
      const client = createApiClient(apiUrl);
      const response = await client.get<{ code: string }[]>('/dev/mail', { params: { to: email } });
      return response.data.at(-1)?.code ?? '';
    },
  };
}
