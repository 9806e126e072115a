import type { ServerResponse } from 'node:http';
import { requestFromStubServer } from '@dev/testing/httpServer';
import { fetchPhoto, putPhoto } from './photos';

const REQUEST = { workspaceId: 'north', photoId: 'shelf', signal: new AbortController().signal };

function writePortalPage(response: ServerResponse) {
  response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Hotel Wi-Fi</h1>');
}

test('the page of a captive portal is not a downloaded photo', async () => {
  const download = requestFromStubServer((client) => fetchPhoto(client, REQUEST), writePortalPage);

  await expect(download).rejects.toMatchObject({ code: 'invalid_response' });
});

test('JSON from a captive portal does not confirm an upload', async () => {
  const upload = requestFromStubServer(
    (client) => putPhoto(client, REQUEST, new FormData()),
    (response) => response.end('{"captive":true}'),
  );

  await expect(upload).rejects.toMatchObject({ code: 'invalid_response' });
});
