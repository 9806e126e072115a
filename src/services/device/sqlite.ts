export type SqlValue = string | number | Uint8Array | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute: (sql: string, parameters?: SqlValue[]) => Promise<unknown[][]>;
}
