import { readFileSync } from 'node:fs';
import { omit, range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { buildDefaultStages } from '@/domain/stages/defaultStages';
import { createPickedFile, writeBlob } from '@dev/fakes/blobFile';
import { createFakePhotoStorage } from '@dev/fakes/fakePhotoStorage';
import { addActivity, addContact, addDeal, createTestStore } from '@dev/testing/testStore';
import { ENTITY_NAMES } from '../database/entityTables';
import { listRecords } from '../database/recordReads';
import { listContacts } from '../database/repositories/contactList';
import { deleteContacts } from '../database/repositories/contacts';
import { findWorkspace, listVisibleWorkspaces } from '../database/repositories/workspaces';
import { contacts } from '../database/schema/contacts';
import { createWorkspaceStore, type WorkspaceStore } from '../database/workspaceStore';
import { FILE_CHUNK_SIZE } from '../device/files';
import { restoreBackup } from './restoreBackup';
import { buildBackupFile } from './writeBackup';

/** Never edit this file: it stands for the backups that users already have. */
const VERSION_1_BACKUP = readFileSync(`${__dirname}/version1Backup.jsonl`, 'utf8');

let store: WorkspaceStore;

beforeEach(async () => {
  store = await createTestStore();
});

async function restoreContent(content: string | Blob) {
  const file = createPickedFile('backup.jsonl', new Blob([content]));
  const workspaceId = await restoreBackup(store.database, file, {
    buildName: (name) => name,
    photoStorage: createFakePhotoStorage(),
    defaultStages: buildDefaultStages((key) => key),
  });
  const workspace = await findWorkspace(store.database, workspaceId);
  return createWorkspaceStore(store.database, workspaceId, workspace!.ownerId);
}

function writeBackup() {
  return writeBlob(
    buildBackupFile(store, { name: 'Test workspace', currency: 'EUR' }, createFakePhotoStorage()),
  );
}

async function readPortableRecords(workspaceStore: WorkspaceStore) {
  const lists = await Promise.all(
    ENTITY_NAMES.map((entity) => listRecords(workspaceStore, entity)),
  );
  return sortBy(lists.flat(), ['id']).map((record) =>
    omit<Record<string, unknown>, string>({ ...record }, [
      'workspaceId',
      'updatedBy',
      'ownerId',
      'authorId',
    ]),
  );
}

it('restores every record, deleted ones included', async () => {
  store = await restoreContent(VERSION_1_BACKUP);
  await deleteContacts(store, [(await addDeal(store)).contactId]);

  const restored = await restoreContent(await writeBackup());

  expect(await readPortableRecords(restored)).toEqual(await readPortableRecords(store));
});

it('restores multibyte text that spans several chunks', async () => {
  const { id: contactId } = await addContact(store);
  for (const index of range(600)) {
    await addActivity(store, { contactId, note: `${index}\n\u2028${'訪😀'.repeat(600)}` });
  }
  const backup = await writeBackup();

  const restored = await restoreContent(backup);

  expect(backup.size).toBeGreaterThan(2 * FILE_CHUNK_SIZE);
  expect(await readPortableRecords(restored)).toEqual(await readPortableRecords(store));
});

it('creates a new solo workspace', async () => {
  const { workspaceId } = await restoreContent(VERSION_1_BACKUP);

  expect(await findWorkspace(store.database, workspaceId)).toMatchObject({
    name: 'Berlin sales',
    currency: 'EUR',
    isSolo: true,
  });
});

it('adds no record to the open workspace', async () => {
  await restoreContent(VERSION_1_BACKUP);

  expect(await listRecords(store, 'contact')).toEqual([]);
});

it.each([
  ['deal', 'ownerId'],
  ['deal', 'updatedBy'],
  ['activity', 'authorId'],
  ['route', 'ownerId'],
] as const)('sets %s.%s to the local user', async (entity, field) => {
  const restored = await restoreContent(VERSION_1_BACKUP);

  expect(await listRecords(restored, entity)).toMatchObject([{ [field]: restored.userId }]);
});

it('makes the restored contacts searchable', async () => {
  const restored = await restoreContent(VERSION_1_BACKUP);

  expect(await listContacts(restored, { search: 'reyes berlin' })).toHaveLength(1);
});

it('sets a field that the backup lacks to null', async () => {
  const restored = await restoreContent(VERSION_1_BACKUP.replace('"company":"Acme",', ''));

  expect(await listRecords(restored, 'contact')).toMatchObject([{ company: null }]);
});

it('accepts a byte order mark and CRLF line endings', async () => {
  const restored = await restoreContent(`\ufeff${VERSION_1_BACKUP.replaceAll('\n', '\r\n')}`);

  expect(await readPortableRecords(restored)).toHaveLength(7);
});

it('adds the default stages to a backup without stages', async () => {
  const restored = await restoreContent(`${VERSION_1_BACKUP.split('\n')[0]}\n{"recordCount":0}`);

  expect(await listRecords(restored, 'stage')).toHaveLength(5);
});

it.each([
  ['an empty file', '', 'not_a_backup'],
  ['a CSV file', 'Name,Phone\nDana,110\n', 'not_a_backup'],
  ['a later version', VERSION_1_BACKUP.replace('"version":1', '"version":2'), 'newer_version'],
  ['an unknown entity', VERSION_1_BACKUP.replace('"route"', '"invoice"'), 'newer_version'],
  ['a missing line', VERSION_1_BACKUP.replace(/.*"entity":"deal".*\n/, ''), 'damaged'],
  ['a repeated line', VERSION_1_BACKUP.replace(/.*"entity":"deal".*\n/, '$&$&'), 'damaged'],
  ['a value of the wrong type', VERSION_1_BACKUP.replace('1234.56', '"1234.56"'), 'damaged'],
  ['an invalid list', VERSION_1_BACKUP.replace('["t1"]', '{}'), 'damaged'],
  ['an invalid date', VERSION_1_BACKUP.replace('2027-03-01', 'March'), 'damaged'],
])('refuses %s', async (_description, content, code) => {
  await expect(restoreContent(content)).rejects.toMatchObject({ code });
});

it('refuses a file that is truncated at any position', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(VERSION_1_BACKUP.trimEnd().length - 1), async (length) => {
      await expect(restoreContent(VERSION_1_BACKUP.slice(0, length))).rejects.toMatchObject({
        name: 'BackupError',
      });
    }),
    { seed: 6 },
  );
});

it('rolls back the workspace and the records of a truncated file', async () => {
  const content = VERSION_1_BACKUP.slice(0, VERSION_1_BACKUP.indexOf('{"recordCount"'));

  await expect(restoreContent(content)).rejects.toThrow();

  expect(await listVisibleWorkspaces(store.database, null)).toHaveLength(1);
  expect(await store.database.orm.$count(contacts)).toBe(0);
});
