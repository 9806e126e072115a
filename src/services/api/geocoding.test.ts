import { requestFromStubServer, type ResponseWriter } from '@dev/testing/httpServer';
import { buildAddress } from '@dev/testing/testStore';
import { geocodeAddress } from './geocoding';

function requestGeocode(writeResponse: ResponseWriter) {
  return requestFromStubServer((client) => geocodeAddress(client, buildAddress()), writeResponse);
}

test('returns null for address_not_found', async () => {
  const body = JSON.stringify({ code: 'address_not_found', message: 'no match' });

  expect(await requestGeocode((response) => response.writeHead(404).end(body))).toBeNull();
});

test('rejects a 404 that does not come from the API', async () => {
  const request = requestGeocode((response) => response.writeHead(404).end('<h1>Not found</h1>'));

  await expect(request).rejects.toMatchObject({ code: 'invalid_response' });
});

test.each(['<h1>Hotel Wi-Fi</h1>', '{"captive":true}'])(
  'rejects %s from a captive portal',
  async (body) => {
    const request = requestGeocode((response) => response.end(body));

    await expect(request).rejects.toMatchObject({ code: 'invalid_response' });
  },
);

test('reports Retry-After in milliseconds', async () => {
  const request = requestGeocode((response) => response.writeHead(429, { 'Retry-After': 7 }).end());

  await expect(request).rejects.toMatchObject({ status: 429, retryAfterMs: 7000 });
});

test('reports a dropped connection as a network error', async () => {
  const request = requestGeocode((response) => response.destroy());

  await expect(request).rejects.toMatchObject({ code: 'network_error' });
});
