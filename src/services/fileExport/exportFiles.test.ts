import Papa from 'papaparse';
import { deleteContacts } from '@/services/database/repositories/contacts';
import { countReferringRecords } from '@/services/database/repositories/fileContacts';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { writeBlob } from '@dev/fakes/blobFile';
import { addActivity, addContact, addDeal, createTestStore } from '@dev/testing/testStore';
import { buildExportFile, type ExportKind } from './exportFiles';

let store: WorkspaceStore;
beforeEach(async () => {
  store = await createTestStore();
});

async function exportRows(kind: ExportKind) {
  const blob = await writeBlob(buildExportFile(store, kind, '.'));
  return Papa.parse(await blob.text(), { header: true, skipEmptyLines: true }).data;
}

test('keeps cells as text that a spreadsheet would evaluate', async () => {
  await addContact(store, { company: '=1+1', phones: ['+49 30 5550123'] });
  expect(await exportRows('contactsCsv')).toMatchObject([
    { Company: "'=1+1", Phone: "'+49 30 5550123" },
  ]);
});

test('writes a negative coordinate as a number', async () => {
  await addContact(store, { lat: 37.8, lng: -122.4 });
  expect(await exportRows('contactsCsv')).toMatchObject([{ Longitude: '-122.4' }]);
});

test('starts a CSV file with a byte order mark', async () => {
  const blob = await writeBlob(buildExportFile(store, 'contactsCsv', '.'));
  expect([...new Uint8Array(await blob.slice(0, 3).arrayBuffer())]).toEqual([0xef, 0xbb, 0xbf]);
});

test('separates cells with semicolons where the decimal separator is a comma', async () => {
  await addDeal(store, { title: 'Rollout', value: 1234.56 });
  const blob = await writeBlob(buildExportFile(store, 'dealsCsv', ','));
  expect(await blob.text()).toContain('Rollout;"1234,56";EUR');
});

test('exports an activity with its contact and deal, in local time', async () => {
  const { id, contactId } = await addDeal(store, { title: 'Rollout' });
  const note = 'Wants a quote,\n"by Friday"';
  await addActivity(store, {
    contactId,
    dealId: id,
    note,
    at: new Date(2027, 2, 1, 23, 30).toISOString(),
  });
  expect(await exportRows('activitiesCsv')).toMatchObject([
    {
      Date: '2027-03-01',
      Time: '23:30',
      Type: 'call',
      'Last name': 'Reyes',
      Deal: 'Rollout',
      Note: note,
    },
  ]);
});

test.each([
  ['dealsCsv', 'deal'],
  ['activitiesCsv', 'activity'],
] as const)('%s omits the records of a deleted contact', async (kind, entity) => {
  const { contactId } = await addDeal(store);
  await addActivity(store, { contactId });
  await deleteContacts(store, [contactId]);
  expect(await exportRows(kind)).toEqual([]);
  expect(await countReferringRecords(store, entity)).toBe(0);
});
