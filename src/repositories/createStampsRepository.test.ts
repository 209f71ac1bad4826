import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { openRepositories } from './openRepositories';

const DAY = '2027-05-10';

let database;
let repository;

beforeEach(async () => {
  database = await createTestDatabase();
  repository = (await openRepositories(database)).stamps;
});

test("lists each day's stamps in the order added", async () => {
  await Promise.all([repository.add(DAY, 'work'), repository.add('2027-05-11', 'pet'), repository.add(DAY, 'cafe')]);

  expect(await repository.load()).toEqual({ [DAY]: ['work', 'cafe'], '2027-05-11': ['pet'] });
});

test('adding a stamp twice stores it once', async () => {
  await Promise.all([repository.add(DAY, 'work'), repository.add(DAY, 'work')]);

  expect(await repository.load()).toEqual({ [DAY]: ['work'] });
});

test('removes a stamp from the given day only', async () => {
  await Promise.all([repository.add(DAY, 'work'), repository.add(DAY, 'cafe'), repository.add('2027-05-11', 'work')]);

  await repository.remove(DAY, 'work');

  expect(await repository.load()).toEqual({ [DAY]: ['cafe'], '2027-05-11': ['work'] });
});

test('a stamp that is removed and added again is listed last', async () => {
  await Promise.all([repository.add(DAY, 'cafe'), repository.add(DAY, 'work')]);

  await repository.remove(DAY, 'cafe');
  await repository.add(DAY, 'cafe');

  expect(await repository.load()).toEqual({ [DAY]: ['work', 'cafe'] });
});

test.each([
  ['an unknown stamp id', DAY, 'karaoke'],
  ['an invalid day', '2027-13-01', 'work'],
])('a row with %s is skipped and not deleted', async (_, day, stampId) => {
  await database.runAsync('INSERT INTO stamps (day, stamp_id) VALUES (?, ?)', [day, stampId]);

  expect(await repository.load()).toEqual({});
  expect(await database.getAllAsync('SELECT stamp_id FROM stamps', [])).toEqual([{ stamp_id: stampId }]);
});
