import { createTestDatabase } from './createTestDatabase';

test('runs statements while fake timers are installed', async () => {
  jest.useFakeTimers();

  const database = await createTestDatabase();

  expect(await database.getAllAsync('SELECT ? AS text', ['手帳'])).toEqual([{ text: '手帳' }]);
});
