import { openMemoryConnection } from '@dev/fakes/nodeSqlite';
import { addContact, createTestStore } from '@dev/testing/testStore';
import { openDatabase } from '../openDatabase';
import { listContacts } from '../repositories/contactList';
import { CREATE_CONTACT_SEARCH_INDEX } from './createContactSearchIndex';
import { MIGRATIONS } from '.';

test('a search finds a contact stored before the search index existed', async () => {
  const connection = openMemoryConnection();
  const earlierMigrations = MIGRATIONS.slice(0, MIGRATIONS.indexOf(CREATE_CONTACT_SEARCH_INDEX));
  const earlierStore = await createTestStore(await openDatabase(connection, earlierMigrations));
  const { id } = await addContact(earlierStore, { lastName: 'Reyes' });

  const store = { ...earlierStore, database: await openDatabase(connection) };

  expect(await listContacts(store, { search: 'reyes' })).toMatchObject([{ id }]);
});
