import { type AxiosAdapter, AxiosError } from 'axios';
import { createStore } from 'zustand/vanilla';
import { getPhotoStatus, PHOTO_MIME_TYPE } from '@/domain/photos/photo';
import { createFakeConnectivity } from '@dev/fakes/fakeConnectivity';
import {
  addPhoto,
  buildJpeg,
  createPhotoTestContext,
  type PhotoTestContext,
} from '@dev/testing/testPhotos';
import { addActivity } from '@dev/testing/testStore';
import { createApiClient } from '../api/apiClient';
import { createRecord } from '../database/recordWrites';
import { deletePhoto, listPhotos, retryFailedUploads } from '../database/repositories/photos';
import { RETRY_INTERVAL_MS } from '../retryingQueue';
import { dequeueOps, listPendingOps } from '../sync/opQueue';
import { MIN_FREE_BYTE_COUNT, startPhotoQueue } from './photoQueue';

const sendRequest = jest.fn<ReturnType<AxiosAdapter>, Parameters<AxiosAdapter>>();
const connectivity = { ...createFakeConnectivity(), isMetered: jest.fn<boolean, []>() };
const displayedActivityIds = createStore<string[]>(() => []);

let context: PhotoTestContext;
let activityId: string;
let stopQueue: () => void;

function buildResponder(status: number, data: unknown = '', headers = {}): AxiosAdapter {
  return async (config) => {
    const response = { status, statusText: '', headers, config, data };
    if (status >= 400) {
      throw new AxiosError(`status ${status}`, undefined, config, undefined, response);
    }
    return response;
  };
}

const respondWithJpeg = buildResponder(200, buildJpeg().buffer, {
  'content-type': PHOTO_MIME_TYPE,
});

beforeEach(async () => {
  jest.useFakeTimers();
  sendRequest.mockReset().mockImplementation(buildResponder(204));
  connectivity.setOnline(true);
  connectivity.isMetered.mockReturnValue(false);
  displayedActivityIds.setState([], true);
  context = await createPhotoTestContext();
  activityId = (await addActivity(context.store)).id;
  const apiClient = createApiClient('');
  apiClient.defaults.adapter = sendRequest;
  stopQueue = startPhotoQueue(context.store, {
    ...context,
    apiClient,
    connectivity,
    displayedActivityIds,
  });
});

afterEach(() => stopQueue());

async function acknowledgeOps() {
  await jest.advanceTimersByTimeAsync(0);
  await dequeueOps(context.store, await listPendingOps(context.store));
  await jest.advanceTimersByTimeAsync(0);
}

async function addSyncedPhoto() {
  await addPhoto(context, { activityId });
  await acknowledgeOps();
}

async function addTeammatePhoto() {
  await createRecord(context.store, 'photo', { activityId, isUploaded: true });
  await acknowledgeOps();
}

async function listStatuses({ afterMs = 0 } = {}) {
  await jest.advanceTimersByTimeAsync(afterMs);
  const photos = await listPhotos(context.store, activityId);
  return photos.map((photo) => getPhotoStatus(photo, { isSolo: false }));
}

it('uploads a photo only after its record has synced', async () => {
  await addPhoto(context, { activityId });
  expect(await listStatuses()).toEqual(['waiting']);

  await acknowledgeOps();

  expect(await listStatuses()).toEqual(['ready']);
});

it('uploads when the connection returns', async () => {
  connectivity.setOnline(false);
  await addSyncedPhoto();
  expect(sendRequest).not.toHaveBeenCalled();

  connectivity.setOnline(true);

  expect(await listStatuses()).toEqual(['ready']);
});

it('does not upload a deleted photo', async () => {
  await deletePhoto(context.store, (await addPhoto(context)).id);

  await acknowledgeOps();

  expect(sendRequest).not.toHaveBeenCalled();
});

it.each([
  ['a server error', buildResponder(503, { code: 'service_unavailable' })],
  ['a missing record', buildResponder(404, { code: 'photo_not_found' })],
  ['a captive portal', buildResponder(200, {})],
])('retries an upload after %s', async (_name, responder) => {
  sendRequest.mockImplementationOnce(responder);

  await addSyncedPhoto();

  expect(await listStatuses()).toEqual(['waiting']);
  expect(await listStatuses({ afterMs: RETRY_INTERVAL_MS })).toEqual(['ready']);
});

it.each([
  [404, 'waiting'],
  [415, 'failed'],
])('continues with the next photo after status %i', async (status, expectedStatus) => {
  await addPhoto(context, { activityId });
  const newestPhoto = await addPhoto(context, { activityId });
  sendRequest.mockImplementation((config) =>
    buildResponder(config.url?.endsWith(newestPhoto.id) ? status : 204)(config),
  );

  await acknowledgeOps();

  expect(await listStatuses()).toEqual(['ready', expectedStatus]);
});

it('sends a refused photo again only when the user retries', async () => {
  sendRequest.mockImplementationOnce(buildResponder(409, { code: 'photo_storage_full' }));
  await addSyncedPhoto();
  expect(await listStatuses({ afterMs: RETRY_INTERVAL_MS })).toEqual(['failed']);

  await retryFailedUploads(context.store);

  expect(await listStatuses()).toEqual(['ready']);
});

it('does not store the page of a captive portal as a photo', async () => {
  sendRequest.mockImplementation(
    buildResponder(200, Buffer.from('<html>'), { 'content-type': 'text/html' }),
  );

  await addTeammatePhoto();

  expect(await listStatuses()).toEqual(['notDownloaded']);
});

it('postpones downloads while free storage is low', async () => {
  sendRequest.mockImplementation(respondWithJpeg);
  jest
    .spyOn(context.photoStorage, 'getFreeByteCount')
    .mockResolvedValueOnce(MIN_FREE_BYTE_COUNT - 1);

  await addTeammatePhoto();

  expect(await listStatuses()).toEqual(['notDownloaded']);
  expect(await listStatuses({ afterMs: RETRY_INTERVAL_MS })).toEqual(['ready']);
});

describe('on a metered connection', () => {
  beforeEach(() => {
    connectivity.isMetered.mockReturnValue(true);
  });

  it('uploads a photo', async () => {
    await addSyncedPhoto();

    expect(await listStatuses()).toEqual(['ready']);
  });

  it('does not download a photo that is not displayed', async () => {
    displayedActivityIds.setState([(await addActivity(context.store)).id], true);

    await addTeammatePhoto();

    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('downloads a photo when it is displayed', async () => {
    sendRequest.mockImplementation(respondWithJpeg);
    await addTeammatePhoto();

    displayedActivityIds.setState([activityId], true);

    expect(await listStatuses()).toEqual(['ready']);
  });

  it('continues with the next displayed photo after status 404', async () => {
    const lostPhoto = await createRecord(context.store, 'photo', { activityId, isUploaded: true });
    const respondWithNotFound = buildResponder(404, { code: 'photo_not_found' });
    sendRequest.mockImplementation((config) =>
      config.url?.endsWith(lostPhoto.id) ? respondWithNotFound(config) : respondWithJpeg(config),
    );
    await addTeammatePhoto();

    displayedActivityIds.setState([activityId], true);

    expect(await listStatuses()).toEqual(['notDownloaded', 'ready']);
  });

  it('downloads the other photos after a change to Wi-Fi', async () => {
    sendRequest.mockImplementation(respondWithJpeg);
    await addTeammatePhoto();

    connectivity.setOnline(false);
    connectivity.isMetered.mockReturnValue(false);
    connectivity.setOnline(true);

    expect(await listStatuses()).toEqual(['ready']);
  });
});
