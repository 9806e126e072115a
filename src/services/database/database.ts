import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { EntityName } from '@/domain/entities';
import type { SqlConnection } from '@/services/device/sqlite';

/** What a write has changed. Queries and background queues subscribe by topic. */
export type ChangeTopic = EntityName | 'workspace' | 'member' | 'syncOp' | 'deviceLink' | 'import';
export type ChangeListener = (topics: ReadonlySet<ChangeTopic>) => void;

export interface Database {
  orm: SqliteRemoteDatabase;
  execute: SqlConnection['execute'];
  /**
   * Runs `work` atomically. `work` must use the database that it receives: the outer one waits
   * for the transaction to end. A nested call joins the current transaction.
   */
  runTransaction<Result>(work: (database: Database) => Promise<Result>): Promise<Result>;
  /** Notifies subscribers; inside a transaction, after the commit. */
  publishChange(topic: ChangeTopic): void;
  subscribe(listener: ChangeListener): () => void;
}

export function createDatabase(connection: SqlConnection): Database {
  // All statements share one connection, so a rollback would discard an unrelated write.
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  const transactionOrm = createOrm(connection.execute);

  const execute: Database['execute'] = (sql, parameters) =>
    mutex.runExclusive(() => connection.execute(sql, parameters));

  const subscribe: Database['subscribe'] = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  function notifyListeners(topics: ReadonlySet<ChangeTopic>): void {
    if (topics.size > 0) {
      listeners.forEach((listener) => listener(topics));
    }
  }

  const runTransaction: Database['runTransaction'] = async (work) => {
    const changedTopics = new Set<ChangeTopic>();
    const transaction: Database = {
      orm: transactionOrm,
      execute: connection.execute,
      runTransaction: (nestedWork) => nestedWork(transaction),
      publishChange: (topic) => changedTopics.add(topic),
      subscribe,
    };
    const result = await mutex.runExclusive(() =>
      runAtomically(connection, () => work(transaction)),
    );
    notifyListeners(changedTopics);
    return result;
  };

  return {
    orm: createOrm(execute),
    execute,
    runTransaction,
    publishChange: (topic) => notifyListeners(new Set([topic])),
    subscribe,
  };
}

async function runAtomically<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN');
  try {
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back; that second error must not mask the first.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

function createOrm(execute: Database['execute']): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters, method) => {
    const rows = await execute(sql, parameters);
    // For `get`, Drizzle expects one row, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}
