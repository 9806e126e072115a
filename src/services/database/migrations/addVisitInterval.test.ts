import { openMemoryConnection } from '@dev/fakes/nodeSqlite';
import { addActivity, createTestStore } from '@dev/testing/testStore';
import { openDatabase } from '../openDatabase';
import { findRecord } from '../recordReads';
import { ADD_VISIT_INTERVAL } from './addVisitInterval';
import { MIGRATIONS } from '.';

const INSERT_CONTACT = `INSERT INTO contacts (workspace_id, id, created_at, updated_at, updated_by,
    deleted, first_name, last_name, phones, emails, tag_ids, owner_id, search_text, name_sort_key)
  VALUES (?, 'dana', '2026-12-01T09:00:00.000Z', '2026-12-01T09:00:00.000Z', 'owner',
    0, 'Dana', 'Reyes', '["555 0100"]', '[]', '[]', 'owner', 'dana reyes', 'dana reyes')`;

test('a database from before visit intervals keeps its contacts and visits', async () => {
  const connection = openMemoryConnection();
  const earlierMigrations = MIGRATIONS.slice(0, MIGRATIONS.indexOf(ADD_VISIT_INTERVAL));
  const earlierStore = await createTestStore(await openDatabase(connection, earlierMigrations));
  await connection.execute(INSERT_CONTACT, [earlierStore.workspaceId]);
  const visit = await addActivity(earlierStore, { contactId: 'dana', type: 'visit' });

  const store = { ...earlierStore, database: await openDatabase(connection) };

  expect(await findRecord(store, 'activity', visit.id)).toEqual(visit);
  expect(await findRecord(store, 'contact', 'dana')).toMatchObject({
    lastName: 'Reyes',
    phones: ['555 0100'],
    visitIntervalWeeks: null,
  });
});
