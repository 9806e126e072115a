import { once } from 'node:events';
import { createServer } from 'node:http';
import { buildAddress } from '@dev/testing/testStore';
import { createApiClient } from './apiClient';
import { geocodeAddress } from './geocoding';

async function geocodeAgainst(handleRequest) {
  const server = createServer((_, response) => handleRequest(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = createApiClient(`http://127.0.0.1:${server.address().port}`);
  return geocodeAddress(client, buildAddress()).finally(() => server.close());
}

test('returns null for address_not_found', async () => {
  const body = JSON.stringify({ code: 'address_not_found', message: 'no match' });

  expect(await geocodeAgainst((response) => response.writeHead(404).end(body))).toBeNull();
});

test('rejects a 404 that does not come from the API', async () => {
  const request = geocodeAgainst((response) => response.writeHead(404).end('<h1>Not found</h1>'));

  await expect(request).rejects.toMatchObject({ code: 'invalid_response' });
});

test('rejects the page of a captive portal', async () => {
  const request = geocodeAgainst((response) => response.end('<h1>Hotel Wi-Fi</h1>'));

  await expect(request).rejects.toMatchObject({ code: 'invalid_response' });
});

test('reports Retry-After in milliseconds', async () => {
  const request = geocodeAgainst((response) => response.writeHead(429, { 'Retry-After': 7 }).end());

  await expect(request).rejects.toMatchObject({ status: 429, retryAfterMs: 7000 });
});

test('reports a dropped connection as a network error', async () => {
  const request = geocodeAgainst((response) => response.destroy());

  await expect(request).rejects.toMatchObject({ code: 'network_error' });
});
