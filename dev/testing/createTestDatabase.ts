import initSqlJs from 'sql.js';

import type { SqlDatabase, SqlValue } from '@/repositories/database';

export type TestDatabase = SqlDatabase & {
  /** Returns the database file, which `createTestDatabase` can open again. */
  exportBytes(): Uint8Array;
};

/** Opens an in-memory SQLite database: an empty one, or a copy of the file in `bytes`. */
export async function createTestDatabase(bytes?: Uint8Array): Promise<TestDatabase> {
  const { Database } = await initSqlJs();
  // sql.js writes into the array that it is given.
  const database = new Database(bytes?.slice());

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const rows: Row[] = [];
      database.each(
        sql,
        parameters,
        (row) => rows.push(row as Row),
        () => undefined,
      );
      return rows;
    },
    exportBytes: () => database.export(),
  };
}
