import { range } from 'es-toolkit';
import { createCachingConnection, MAX_CACHED_STATEMENT_COUNT } from './statementCache';

const FAILING_SQL = 'failing';

function createRecordingConnection() {
  const preparedSql: string[] = [];
  const finalizedSql: string[] = [];
  const connection = createCachingConnection(async (sql) => {
    preparedSql.push(sql);
    return {
      async execute(parameters) {
        if (sql === FAILING_SQL) {
          throw new Error('constraint failed');
        }
        return [parameters];
      },
      async finalize() {
        finalizedSql.push(sql);
      },
    };
  });
  return { connection, preparedSql, finalizedSql };
}

test('prepares a repeated statement once', async () => {
  const { connection, preparedSql } = createRecordingConnection();

  await connection.execute('repeated', [1]);
  await connection.execute('repeated', [2]);

  expect(preparedSql).toEqual(['repeated']);
});

test('finalizes the least recently used statement when the cache is full', async () => {
  const { connection, finalizedSql } = createRecordingConnection();
  for (const index of range(MAX_CACHED_STATEMENT_COUNT)) {
    await connection.execute(`statement ${index}`);
  }
  await connection.execute('statement 0');

  await connection.execute('one more');

  expect(finalizedSql).toEqual(['statement 1']);
});

test('finalizes a statement that failed', async () => {
  const { connection, finalizedSql } = createRecordingConnection();

  await expect(connection.execute(FAILING_SQL)).rejects.toThrow('constraint failed');

  expect(finalizedSql).toEqual([FAILING_SQL]);
});
