import { omit } from 'es-toolkit';
import type { MergeField } from '@/domain/duplicates/mergeRules';
import { buildRouteFields, buildStop, toStoredStops } from '@/domain/routes/route';
import { listDuplicatePairs } from '@/services/duplicates/listDuplicatePairs';
import { createTestDevice } from '@dev/testing/testDevice';
import {
  addActivity,
  addContact,
  addDeal,
  buildAddress,
  createTestStore,
} from '@dev/testing/testStore';
import { ENTITY_NAMES } from '../entityTables';
import { findRecord, listRecords } from '../recordReads';
import { createRecord, deleteRecords } from '../recordWrites';
import type { WorkspaceStore } from '../workspaceStore';
import { mergeContacts, previewMerge, undoMerge } from './contactMerges';
import { setManualPosition } from './contactPositions';
import { deleteContacts } from './contacts';
import { findWriteBackLink } from './deviceLinks';

let store: WorkspaceStore;
let targetId: string;
let sourceId: string;

beforeEach(async () => {
  store = await createTestStore();
  const emails = ['dana@acme.example'];
  targetId = (await addContact(store, { company: 'Acme', emails, tagIds: ['a'] })).id;
  sourceId = (
    await addContact(store, {
      company: 'Globex',
      emails,
      phones: ['110'],
      address: buildAddress(),
      tagIds: ['b'],
    })
  ).id;
});

function mergePair(sourceFields: MergeField[] = []) {
  return mergeContacts(store, { targetId, sourceId, sourceFields });
}

function addRoute(contactIds: string[], ownerId = store.userId) {
  const stops = toStoredStops(contactIds.map((contactId) => buildStop(contactId)));
  return createRecord(store, 'route', buildRouteFields({ ownerId, date: '2027-03-01', stops }));
}

it('combines the details and tags', async () => {
  await mergePair();

  expect(await findRecord(store, 'contact', targetId)).toMatchObject({
    company: 'Acme',
    emails: ['dana@acme.example'],
    phones: ['110'],
    address: buildAddress(),
    geocodeStatus: 'pending',
    tagIds: ['a', 'b'],
  });
});

it('takes a chosen field from the source', async () => {
  await mergePair(['company']);

  expect(await findRecord(store, 'contact', targetId)).toMatchObject({ company: 'Globex' });
});

it('keeps the manual pin of the source', async () => {
  await setManualPosition(store, { id: sourceId, coordinates: { lat: 52.5, lng: 13.4 } });

  await mergePair();

  expect(await findRecord(store, 'contact', targetId)).toMatchObject({
    lat: 52.5,
    geocodeStatus: 'manual',
  });
});

it('removes the pair from the duplicates', async () => {
  expect(await listDuplicatePairs(store)).toMatchObject([
    { original: { id: targetId }, reason: 'email' },
  ]);

  await mergePair();

  expect(await listDuplicatePairs(store)).toEqual([]);
});

it('moves deals and activities', async () => {
  await addDeal(store, { contactId: sourceId });
  await addActivity(store, { contactId: sourceId });

  await mergePair();

  expect(await listRecords(store, 'deal')).toMatchObject([{ contactId: targetId }]);
  expect(await listRecords(store, 'activity')).toMatchObject([{ contactId: targetId }]);
});

it('moves a stop', async () => {
  await addRoute([sourceId]);

  await mergePair();

  expect(await listRecords(store, 'route')).toMatchObject([{ stops: [{ contactId: targetId }] }]);
});

it('moves the stop of a deleted route', async () => {
  await deleteRecords(store, 'route', [(await addRoute([sourceId])).id]);

  await mergePair();

  expect(await listRecords(store, 'route')).toMatchObject([{ stops: [{ contactId: targetId }] }]);
});

it('keeps one stop on a route that visits both contacts', async () => {
  await addRoute([sourceId, targetId]);

  await mergePair();

  expect(await listRecords(store, 'route')).toMatchObject([
    { stops: [{ contactId: targetId, order: 0 }] },
  ]);
});

it('moves the device link', async () => {
  const device = await createTestDevice();
  await device.importAll();
  store = device.store;
  sourceId = (await device.getContact()).id;
  targetId = (await addContact(store)).id;

  await mergePair();

  expect(await findWriteBackLink(store, targetId)).toMatchObject({ deviceContactId: '17' });
});

it('keeps the contact that is on the route of a teammate', async () => {
  await addRoute([sourceId], 'teammate');

  expect(await previewMerge(store, targetId, sourceId)).toMatchObject({
    target: { id: sourceId },
    teammateRouteCount: 0,
  });
});

it('refuses to merge into a deleted contact', async () => {
  await deleteContacts(store, [targetId]);

  await expect(mergePair()).rejects.toThrow('must both exist');
});

it('restores every record on undo', async () => {
  async function readAllRecords() {
    const recordLists = await Promise.all(ENTITY_NAMES.map((entity) => listRecords(store, entity)));
    return new Set(recordLists.flat().map((record) => omit(record, ['updatedAt'])));
  }
  await addDeal(store, { contactId: sourceId });
  await addActivity(store, { contactId: sourceId });
  await addRoute([sourceId, targetId]);
  const expectedRecords = await readAllRecords();

  await undoMerge(store, await mergePair(['company']));

  expect(await readAllRecords()).toEqual(expectedRecords);
});
