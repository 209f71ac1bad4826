import { setImmediate } from 'node:timers/promises';

import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { serializeStatements } from './serializeStatements';

test('a read waits for a slow earlier write', async () => {
  const database = await createTestDatabase();
  const serializedDatabase = serializeStatements({
    ...database,
    runAsync: (sql, parameters) => setImmediate().then(() => database.runAsync(sql, parameters)),
  });

  const [, rows] = await Promise.all([
    serializedDatabase.runAsync('PRAGMA user_version = 7', []),
    serializedDatabase.getAllAsync('PRAGMA user_version', []),
  ]);

  expect(rows).toEqual([{ user_version: 7 }]);
});

test('a failed statement rejects without blocking the next one', async () => {
  const database = serializeStatements(await createTestDatabase());

  await expect(database.runAsync('DELETE FROM missing_table', [])).rejects.toThrow('no such table');

  expect(await database.getAllAsync('SELECT 1 AS value', [])).toEqual([{ value: 1 }]);
});
