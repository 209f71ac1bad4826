import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { openRepositories } from './openRepositories';

let repository;

beforeEach(async () => {
  repository = (await openRepositories(await createTestDatabase())).calendarVisibility;
});

test('set replaces the stored value', async () => {
  await repository.set('work', true);
  await repository.set('work', false);

  expect(await repository.load()).toEqual({ work: false });
});

test('synchronize inserts new calendars with their defaults', async () => {
  await repository.synchronize({ work: true, holidays: false });

  expect(await repository.load()).toEqual({ work: true, holidays: false });
});

test('synchronize keeps the value of an existing calendar', async () => {
  await repository.set('holidays', true);

  await repository.synchronize({ holidays: false });

  expect(await repository.load()).toEqual({ holidays: true });
});

test('synchronize deletes calendars that are not listed', async () => {
  await repository.synchronize({ work: true, home: true });

  await repository.synchronize({ home: true });

  expect(await repository.load()).toEqual({ home: true });
});

test.each(['12', '007', "Ken's", '"仕事" \\ 📅'])(
  'set and synchronize use the same row for id %s',
  async (calendarId) => {
    await repository.set(calendarId, false);

    await repository.synchronize({ [calendarId]: true });

    expect(await repository.load()).toEqual({ [calendarId]: false });
  },
);

test('the later of two overlapping synchronize calls determines the rows', async () => {
  await Promise.all([repository.synchronize({ work: true }), repository.synchronize({ home: false })]);

  expect(await repository.load()).toEqual({ home: false });
});

test('a set that overlaps synchronize is kept', async () => {
  await Promise.all([repository.synchronize({ work: true }), repository.set('work', false)]);

  expect(await repository.load()).toEqual({ work: false });
});
