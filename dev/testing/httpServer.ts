import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { type ApiClient, createApiClient } from '@/services/api/apiClient';

export type ResponseWriter = (response: ServerResponse) => void;

/** Runs `sendRequest` against a loopback server that answers through `writeResponse`. */
export async function requestFromStubServer<Result>(
  sendRequest: (client: ApiClient) => Promise<Result>,
  writeResponse: ResponseWriter,
): Promise<Result> {
  const server = createServer((_request, response) => writeResponse(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return sendRequest(createApiClient(`http://127.0.0.1:${port}`)).finally(() => server.close());
}
