import type { SqlConnection, SqlValue } from './sqlite';

export const MAX_CACHED_STATEMENT_COUNT = 64;

export interface SqlStatement {
  execute: (parameters: SqlValue[]) => Promise<unknown[][]>;
  finalize: () => Promise<void>;
}

/**
 * Returns a connection that keeps its most recently used statements prepared. Calls to `execute`
 * must not overlap.
 */
export function createCachingConnection(
  prepareStatement: (sql: string) => Promise<SqlStatement>,
): SqlConnection {
  // A Map iterates in insertion order, so its first entry is the least recently used.
  const statementsBySql = new Map<string, SqlStatement>();

  async function evictOldestStatement(): Promise<void> {
    const [oldestEntry] = statementsBySql;
    if (oldestEntry) {
      const [sql, statement] = oldestEntry;
      statementsBySql.delete(sql);
      await statement.finalize();
    }
  }

  return {
    async execute(sql, parameters = []) {
      const statement = statementsBySql.get(sql) ?? (await prepareStatement(sql));
      statementsBySql.delete(sql);
      if (statementsBySql.size >= MAX_CACHED_STATEMENT_COUNT) {
        await evictOldestStatement();
      }
      try {
        const rows = await statement.execute(parameters);
        statementsBySql.set(sql, statement);
        return rows;
      } catch (error) {
        // Resetting or finalizing a failed statement reports its error again, so it is not reused.
        await statement.finalize().catch(() => undefined);
        throw error;
      }
    },
  };
}
