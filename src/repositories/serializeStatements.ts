import type { SqlDatabase } from './database';

/**
 * Returns a database that runs statements one at a time, in call order. expo-sqlite prepares and runs a statement in
 * separate native calls, so without this an earlier write could overwrite a later one.
 */
export function serializeStatements(database: SqlDatabase): SqlDatabase {
  let lastStatement: Promise<unknown> = Promise.resolve();

  function enqueueStatement<Result>(runStatement: () => Promise<Result>): Promise<Result> {
    const result = lastStatement.then(runStatement);
    // The caller receives a rejection through `result`. Later statements still run.
    lastStatement = result.catch(() => undefined);
    return result;
  }

  return {
    execAsync: (sql) => enqueueStatement(() => database.execAsync(sql)),
    runAsync: (sql, parameters) => enqueueStatement(() => database.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) => enqueueStatement(() => database.getAllAsync(sql, parameters)),
  };
}
