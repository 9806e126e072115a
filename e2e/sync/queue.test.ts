import { range } from 'es-toolkit';
import { ApiError } from '@/services/api/apiError';
import { deleteRecords } from '@/services/database/recordWrites';
import { listPendingOps } from '@/services/sync/opQueue';
import { listRejections } from '@/services/sync/rejections';
import { addActivity } from '@dev/testing/testStore';
import {
  dropRequest,
  dropResponse,
  interceptRequestAt,
  recordRequests,
} from './support/interceptors';
import {
  addContacts,
  createOwner,
  createTeam,
  editContact,
  joinWorkspace,
  syncInOrder,
} from './support/team';
import type { SyncInterceptor } from './support/TestDevice';

function limitBodySize(maxByteCount: number): SyncInterceptor {
  return async (forwardRequest, request) => {
    if (JSON.stringify(request).length > maxByteCount) {
      throw new ApiError('invalid_response', 'Request Entity Too Large', 413);
    }
    return forwardRequest();
  };
}

describe('pushing', () => {
  test('keeps an op queued and increments its attempts after each failed request', async () => {
    const { owner, contactId } = await createTeam();
    await editContact(owner, contactId, { company: 'Harbor Tools' });
    owner.interceptSync = dropRequest;

    await owner.attemptSync();
    await owner.attemptSync();

    expect(await listPendingOps(owner.store)).toMatchObject([{ attempts: 2 }]);
  });

  test('does not apply an op again after its response was lost', async () => {
    const { owner, member, contactId } = await createTeam();
    await editContact(owner, contactId, { company: 'First' });
    owner.interceptSync = interceptRequestAt(0, dropResponse);
    await owner.attemptSync();
    await member.syncWorkspace();
    await editContact(member, contactId, { company: 'Second' });

    await syncInOrder(member, owner);

    expect(await owner.readRecord('contact', contactId)).toMatchObject({ company: 'Second' });
  });

  test('sends an op again when the response does not name it', async () => {
    const { owner, contactId } = await createTeam();
    await editContact(owner, contactId, { company: 'Harbor Tools' });
    owner.interceptSync = async (forwardRequest) => {
      owner.interceptSync = dropRequest;
      return { ...(await forwardRequest()), results: [] };
    };

    await owner.attemptSync();

    expect(await listPendingOps(owner.store)).toMatchObject([{ attempts: 1 }]);
  });

  test('splits the queue at 1,000 ops', async () => {
    const owner = await createOwner();
    const ids = (await addContacts(owner, 1001)).map((contact) => contact.id);
    await owner.syncWorkspace();
    const requests = recordRequests(owner);

    await deleteRecords(owner.store, 'contact', ids);
    await owner.syncWorkspace();

    expect(requests.map((request) => request.ops.length)).toEqual([1000, 1]);
  });

  test('splits the queue by its size in bytes', async () => {
    const { owner, contactId } = await createTeam();
    const note = '語'.repeat(2000);
    await Promise.all(range(100).map(() => addActivity(owner.store, { contactId, note })));
    const requests = recordRequests(owner);

    await owner.syncWorkspace();

    expect(requests).toHaveLength(2);
  });

  test('shrinks its batches until they pass the body limit of a proxy', async () => {
    const { owner, member } = await createTeam();
    await addContacts(owner, 50);
    owner.interceptSync = limitBodySize(8000);

    await syncInOrder(owner, member);

    expect(await member.readAllRecords()).toEqual(await owner.readAllRecords());
  });

  test('rejects a single op that exceeds the body limit, and sends the next', async () => {
    const { owner, member, contactId } = await createTeam();
    await addActivity(owner.store, { contactId, note: 'x'.repeat(2000) });
    await editContact(owner, contactId, { company: 'Harbor Tools' });
    owner.interceptSync = limitBodySize(1000);

    await syncInOrder(owner, member);

    expect(await listRejections(owner.store)).toMatchObject([{ code: 'body_too_large' }]);
    expect(await member.readRecord('contact', contactId)).toMatchObject({
      company: 'Harbor Tools',
    });
  });
});

describe('pulling', () => {
  test('receives every record of a workspace that was last edited before the last sync', async () => {
    const { owner } = await createTeam();
    const joiner = await createOwner();

    await joinWorkspace(joiner, owner);
    await joiner.syncWorkspace();

    expect(await joiner.readAllRecords()).toEqual(await owner.readAllRecords());
  });

  test('receives an offline edit that is older than the last sync', async () => {
    const { owner, member, contactId } = await createTeam();
    await editContact(member, contactId, { company: 'Harbor Tools' });

    await syncInOrder(owner, member, owner);

    expect(await owner.readRecord('contact', contactId)).toMatchObject({ company: 'Harbor Tools' });
  });
});
