import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { openMemoryConnection } from '@dev/fakes/nodeSqlite';
import { ENTITY_TABLES } from './entityTables';
import { openDatabase } from './openDatabase';

const CREATE_NOTES = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('first')"];

test.each(Object.entries(ENTITY_TABLES))('migrations create every %s column', async (_, table) => {
  const database = await openDatabase(openMemoryConnection());
  const { name, columns } = getTableConfig(table);

  const rows = await database.execute('SELECT name FROM pragma_table_info(?)', [name]);

  expect(rows.flat().sort()).toEqual(columns.map((column) => column.name).sort());
});

test('applies only the migrations that are newer than the database', async () => {
  const connection = openMemoryConnection();
  await openDatabase(connection, [CREATE_NOTES]);

  await openDatabase(connection, [CREATE_NOTES, ["INSERT INTO notes VALUES ('second')"]]);

  expect(await connection.execute('SELECT text FROM notes')).toEqual([['first'], ['second']]);
});

test('a failed migration changes nothing', async () => {
  const connection = openMemoryConnection();
  await openDatabase(connection, [CREATE_NOTES]);

  const migration = openDatabase(connection, [CREATE_NOTES, ['DELETE FROM notes', 'INVALID']]);

  await expect(migration).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await connection.execute('SELECT text FROM notes')).toEqual([['first']]);
});

test('refuses a database from a newer release', async () => {
  const connection = openMemoryConnection();
  await openDatabase(connection, [CREATE_NOTES]);

  await expect(openDatabase(connection, [])).rejects.toThrow('user_version must be at most 0');
});
