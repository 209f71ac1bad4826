import { createTaskQueue } from '@/domain/createTaskQueue';

import type { SqlDatabase } from './database';

/**
 * Returns a database that runs statements one at a time, in call order. expo-sqlite prepares and runs a statement in
 * separate native calls, so without this an earlier write could overwrite a later one.
 */
export function serializeStatements(database: SqlDatabase): SqlDatabase {
  const enqueueStatement = createTaskQueue();
  return {
    execAsync: (sql) => enqueueStatement(() => database.execAsync(sql)),
    runAsync: (sql, parameters) => enqueueStatement(() => database.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) => enqueueStatement(() => database.getAllAsync(sql, parameters)),
  };
}
