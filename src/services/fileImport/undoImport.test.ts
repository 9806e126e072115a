import { omit } from 'es-toolkit';
import { buildGeocodedPosition } from '@/domain/contacts/position';
import { findRecord, listActiveRecords } from '@/services/database/recordReads';
import {
  applyGeocodeResults,
  listPendingAddresses,
} from '@/services/database/repositories/contactPositions';
import { updateContact } from '@/services/database/repositories/contacts';
import { listImportRuns } from '@/services/database/repositories/importRuns';
import { findOrCreateTag, listTags } from '@/services/database/repositories/tags';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { importFile } from '@dev/testing/importFiles';
import { addContact, buildAddress, createTestStore } from '@dev/testing/testStore';
import { undoImport } from './undoImport';

const GEOCODE_MATCH = { lat: 52.5, lng: 13.4, precision: 'address' } as const;

let store: WorkspaceStore;
beforeEach(async () => {
  store = await createTestStore();
});

test.each(['deal', 'contact', 'tag'] as const)(
  'removes the %s that the import created',
  async (entity) => {
    await undoImport(
      store,
      await importFile(store, 'Deal,Value,Company,Tags\nRollout,500,Acme,Retail'),
    );
    expect(await listActiveRecords(store, entity)).toEqual([]);
  },
);

test('marks the run as undone', async () => {
  await undoImport(store, await importFile(store, 'Name\nOkoro'));
  expect(await listImportRuns(store)).toMatchObject([{ isUndone: true }]);
});

test('restores a contact that the import changed', async () => {
  const contact = await addContact(store);
  await undoImport(
    store,
    await importFile(
      store,
      'Name,Company,Phone,City,Lat,Lng,Tags,Weeks between visits\nDana Reyes,Acme,415 555 0142,Oakland,37.8,-122.3,Retail,6',
    ),
  );
  expect(await findRecord(store, 'contact', contact.id)).toMatchObject(
    omit(contact, ['updatedAt']),
  );
});

test('removes the pin that was geocoded from an imported address', async () => {
  const { id } = await addContact(store);
  const runId = await importFile(store, 'Name,City\nDana Reyes,Berlin');
  const pendingAddresses = await listPendingAddresses(store, 1);
  await applyGeocodeResults(
    store,
    pendingAddresses.map((pending) => ({ ...pending, match: GEOCODE_MATCH })),
  );
  await undoImport(store, runId);
  expect(await findRecord(store, 'contact', id)).toMatchObject({
    address: null,
    lat: null,
    geocodeStatus: null,
  });
});

test('restores the pin of an address that the import completed', async () => {
  const address = buildAddress({ postalCode: '' });
  const contact = await addContact(store, {
    company: 'Acme',
    address,
    ...buildGeocodedPosition(address, GEOCODE_MATCH),
  });
  await undoImport(
    store,
    await importFile(store, 'Name,Company,Postal code\nDana Reyes,Acme,10969'),
  );
  expect(await findRecord(store, 'contact', contact.id)).toMatchObject(
    omit(contact, ['updatedAt']),
  );
});

test('keeps a field that was edited after the import', async () => {
  const { id } = await addContact(store);
  const runId = await importFile(store, 'Name,Company,Phone\nDana Reyes,Acme,415 555 0142');
  await updateContact(store, { id, changes: { company: 'Globex' } });
  await undoImport(store, runId);
  expect(await findRecord(store, 'contact', id)).toMatchObject({ company: 'Globex', phones: [] });
});

test('keeps the imported company of a contact whose name was removed', async () => {
  const { id } = await addContact(store);
  const runId = await importFile(store, 'Name,Company\nDana Reyes,Acme');
  await updateContact(store, { id, changes: { firstName: '', lastName: '' } });
  await undoImport(store, runId);
  expect(await findRecord(store, 'contact', id)).toMatchObject({ company: 'Acme' });
});

test('keeps an imported tag that another contact has been given', async () => {
  const runId = await importFile(store, 'Name,Tags\nOkoro,Retail');
  await addContact(store, { tagIds: [(await findOrCreateTag(store, 'Retail')).id] });
  await undoImport(store, runId);
  expect(await listTags(store)).toMatchObject([{ name: 'Retail' }]);
});
