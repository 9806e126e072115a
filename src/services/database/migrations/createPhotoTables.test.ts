import type { SqlConnection } from '@/services/device/sqlite';
import { listPendingOps } from '@/services/sync/opQueue';
import { claimWorkspace } from '@/services/sync/workspaceClaim';
import { createFakePhotoStorage } from '@dev/fakes/fakePhotoStorage';
import { openMemoryConnection } from '@dev/fakes/nodeSqlite';
import { addPhoto, buildJpeg, readJpegs } from '@dev/testing/testPhotos';
import { ENTITY_NAMES } from '../entityTables';
import { openDatabase } from '../openDatabase';
import { listRecords } from '../recordReads';
import { createWorkspaceStore } from '../workspaceStore';
import { CREATE_PHOTO_TABLES } from './createPhotoTables';
import { MIGRATIONS } from '.';

const TIME = "'2027-01-08T09:00:00.000Z'";

function buildRecordInsert(table: string, id: string, values: string) {
  return `INSERT INTO ${table} VALUES ('north', '${id}', ${TIME}, ${TIME}, 'maya', 0, NULL, ${values})`;
}

/** Plain SQL, because the repositories write the columns of later migrations too. */
const INSERT_STATEMENTS = [
  `INSERT INTO workspaces VALUES ('north', 'North', 'maya', 'EUR', ${TIME}, 0, 0)`,
  "INSERT INTO workspace_access VALUES ('north', 'maya')",
  `INSERT INTO sync_states VALUES ('north', 'maya', '0.6.6.0', 'without photos', 0, 0, 0, NULL, ${TIME})`,
  buildRecordInsert('stages', 'lead', "'Lead', 0, 10, '#2563EB'"),
  buildRecordInsert('tags', 'retail', "'Retail', '#15803D'"),
  buildRecordInsert(
    'contacts',
    'dana',
    `'Dana', 'Reyes', 'Acme', NULL, '[]', '[]', '["retail"]', 'maya', 52.5, 13.4, 'manual', NULL,
    NULL, 'dana reyes acme', 'dana reyes', 'acme', NULL`,
  ),
  buildRecordInsert(
    'deals',
    'fleet',
    "'dana', 'Fleet', 100050, 'EUR', 'lead', 10, 0, NULL, 'open', NULL, NULL, '[]', 'maya', 'fleet'",
  ),
  buildRecordInsert(
    'activities',
    'visit',
    `'dana', 'fleet', 'visit', ${TIME}, '', NULL, 0, 'maya'`,
  ),
  buildRecordInsert(
    'routes',
    'friday',
    `'maya', '2027-01-08', NULL, NULL, '', '09:00', 0, '[]', 'added', NULL, NULL, NULL, NULL, NULL,
    'planned', NULL`,
  ),
  `INSERT INTO sync_ops VALUES
    (1, 'edit', 'north', 'maya', 'contact', 'dana', 'upsert', '{"company":"Acme"}', ${TIME}, 2)`,
];

let connection: SqlConnection;

beforeEach(async () => {
  connection = openMemoryConnection();
  await openDatabase(connection, MIGRATIONS.slice(0, MIGRATIONS.indexOf(CREATE_PHOTO_TABLES)));
  for (const statement of INSERT_STATEMENTS) {
    await connection.execute(statement);
  }
});

async function openMigratedStore() {
  return createWorkspaceStore(await openDatabase(connection), 'north', 'maya');
}

it('keeps every value of every table', async () => {
  const queries = await connection.execute(`
    SELECT 'SELECT ' || group_concat(columns.name) || ' FROM ' || tables.name
    FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' GROUP BY tables.name`);
  const readTables = () => Promise.all(queries.map(([query]) => connection.execute(String(query))));
  const expectedTables = await readTables();

  await openMigratedStore();

  expect(await readTables()).toEqual(expectedTables);
});

it('reads the records of every entity', async () => {
  const store = await openMigratedStore();

  const lists = await Promise.all(ENTITY_NAMES.map((entity) => listRecords(store, entity)));

  expect(lists.flat().map(({ id }) => id)).toEqual([
    'lead',
    'retail',
    'dana',
    'fleet',
    'visit',
    'friday',
  ]);
});

it('keeps the pending ops', async () => {
  expect(await listPendingOps(await openMigratedStore())).toMatchObject([
    { id: 'edit', entityId: 'dana', payload: { company: 'Acme' }, attempts: 2 },
  ]);
});

it('pulls again, for the photos that the older app ignored', async () => {
  const state = await claimWorkspace(await openMigratedStore());

  expect(state).toMatchObject({ needsFullPull: true, isFirstPull: false, cursor: '0.6.6.0' });
});

it('adds a photo to an existing activity', async () => {
  const device = { store: await openMigratedStore(), photoStorage: createFakePhotoStorage() };

  await addPhoto(device, { activityId: 'visit' });

  expect(await readJpegs(device, 'visit')).toEqual([buildJpeg()]);
});
