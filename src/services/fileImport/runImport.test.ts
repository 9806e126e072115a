import { findRecord, listActiveRecords } from '@/services/database/recordReads';
import { getGeocodeProgress } from '@/services/database/repositories/importChanges';
import { listImportRuns } from '@/services/database/repositories/importRuns';
import { findOrCreateTag, listTags } from '@/services/database/repositories/tags';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { importFile } from '@dev/testing/importFiles';
import { addContact, createTestStore } from '@dev/testing/testStore';

let store: WorkspaceStore;
beforeEach(async () => {
  store = await createTestStore();
});

test('adds no duplicate when a file without e-mails is imported three times', async () => {
  const content =
    'Name,Company,City,Region,Phone\nDana Reyes,Acme,,,\nOkoro,,,,\n,Harbor Tools,,,\nKofi Mensah,,Accra,,\nWei Tan,,,Bavaria,\nIngrid Larsen,,,,112';
  await importFile(store, content);
  await importFile(store, content);
  await importFile(store, content);
  expect(await listActiveRecords(store, 'contact')).toHaveLength(6);
});

test('merges rows of one file that describe the same contact', async () => {
  await importFile(store, 'Name,Company,Phone\nDana Reyes,Acme,\nDana Reyes,Acme,415 555 0142');
  expect(await listActiveRecords(store, 'contact')).toMatchObject([{ phones: ['415 555 0142'] }]);
});

test('fills the empty fields of a match and overwrites none', async () => {
  const { id } = await addContact(store, { company: 'Acme', emails: ['dana@acme.example'] });
  await importFile(store, 'Name,Email,Company,City\nDana Reyes,dana@acme.example,Globex,Oakland');
  expect(await findRecord(store, 'contact', id)).toMatchObject({
    company: 'Acme',
    address: { city: 'Oakland' },
    geocodeStatus: 'pending',
  });
});

test.each([
  [null, 6],
  [2, 2],
])(
  'a match with the visit interval %s has %i after importing 6',
  async (visitIntervalWeeks, expected) => {
    const { id } = await addContact(store, { visitIntervalWeeks });

    await importFile(store, 'Name,Weeks between visits\nDana Reyes,6');

    expect(await findRecord(store, 'contact', id)).toMatchObject({ visitIntervalWeeks: expected });
  },
);

test('keeps the pin of a match', async () => {
  const { id } = await addContact(store, {
    company: 'Acme',
    lat: 1,
    lng: 2,
    geocodeStatus: 'manual',
  });
  await importFile(store, 'Name,Company,Lat,Lng\nDana Reyes,Acme,37.8,-122.4');
  expect(await findRecord(store, 'contact', id)).toMatchObject({ lat: 1, lng: 2 });
});

test('stores each branch once when only coordinates tell them apart', async () => {
  const content = 'Company,Lat,Lng\nHarbor Tools,37.8,-122.4\nHarbor Tools,37.3,-121.9';
  await importFile(store, content);
  await importFile(store, content);
  expect(await listActiveRecords(store, 'contact')).toHaveLength(2);
});

test('creates only the tags that do not exist in any letter case', async () => {
  await findOrCreateTag(store, 'Retail');
  await importFile(store, 'Name,Tags\nOkoro,RETAIL; Key account\nMensah,key account');
  expect((await listTags(store)).map(({ name }) => name)).toEqual(['Key account', 'Retail']);
});

test('counts what became of each row', async () => {
  await importFile(store, 'Name\nOkoro\nMensah');
  await importFile(store, 'Name,City\nOkoro,\nMensah,Accra\nReyes,Oakland\n,Berlin');
  const [latestRun] = await listImportRuns(store);
  expect(latestRun).toMatchObject({
    unchangedCount: 1,
    updatedCount: 1,
    createdCount: 1,
    skippedCount: 1,
  });
});

test('queues only addresses without coordinates for geocoding', async () => {
  const runId = await importFile(
    store,
    'Name,City,Lat,Lng\nOkoro,Oakland,37.8,-122.3\nMensah,Accra,,\nReyes,,,',
  );
  expect(await getGeocodeProgress(store, runId)).toEqual({
    placedCount: 1,
    pendingCount: 1,
    failedCount: 0,
  });
});

describe('deals', () => {
  test('are linked to a matching contact', async () => {
    const { id } = await addContact(store, { company: 'Acme' });
    await importFile(store, 'Deal,Value,Contact\nRollout,500,Dana Reyes');
    expect(await listActiveRecords(store, 'deal')).toMatchObject([
      { title: 'Rollout', contactId: id },
    ]);
  });

  test('share the one contact that they create', async () => {
    await importFile(store, 'Deal,Value,Company\nRollout,500,Acme\nRenewal,900,Acme');
    const [contact] = await listActiveRecords(store, 'contact');
    expect((await listActiveRecords(store, 'deal')).map(({ contactId }) => contactId)).toEqual([
      contact?.id,
      contact?.id,
    ]);
  });

  test('go to the chosen contact when they name none', async () => {
    const { id } = await addContact(store);
    await importFile(store, 'Deal,Value\nRollout,500', { fallbackContactId: id });
    expect(await listActiveRecords(store, 'deal')).toMatchObject([{ contactId: id }]);
  });

  test('stay separate when two rows of a file are equal', async () => {
    await importFile(store, 'Deal,Value,Company\nRollout,500,Acme\nRollout,500,Acme');

    expect(await listActiveRecords(store, 'deal')).toHaveLength(2);
  });

  test('are not added again by a second import', async () => {
    const content = 'Deal,Value,Company\nRollout,500,Acme\nRollout,500,Acme';
    await importFile(store, content);
    await importFile(store, content);
    expect(await listActiveRecords(store, 'deal')).toHaveLength(2);
  });

  test('are not added again when their company has gained a second contact', async () => {
    const content = 'Deal,Value,Contact,Company\nRollout,500,Dana Reyes,Acme\nRenewal,900,,Acme';
    await importFile(store, content);
    await importFile(store, content);
    expect(await listActiveRecords(store, 'deal')).toHaveLength(2);
  });
});
