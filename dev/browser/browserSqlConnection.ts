import { openNativeSqlConnection } from '@/services/device/native/nativeSqlite';
import type { SqlConnection } from '@/services/device/sqlite';

/** Opens the database. `localStorage.readFault` makes its reads stall (`stall`) or fail (`error`). */
export async function openBrowserSqlConnection(): Promise<SqlConnection> {
  const connection = await openNativeSqlConnection();
  return {
    execute(sql, parameters) {
      const fault = /^\s*select/i.test(sql) ? localStorage.getItem('readFault') : null;
      if (fault === 'stall') {
        return new Promise(() => {});
      }
      if (fault === 'error') {
        return Promise.reject(new Error('readFault is "error"'));
      }
      return connection.execute(sql, parameters);
    },
  };
}
