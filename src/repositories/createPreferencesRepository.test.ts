import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { DEFAULT_PREFERENCES } from '@/domain/preferences';

import { openRepositories } from './openRepositories';

const CHANGED_PREFERENCES = {
  weekStart: 'sun',
  showHolidays: false,
  showRokuyo: false,
  showAlmanacExtras: false,
  defaultCalendarId: "Ken's 予定",
  defaultTimedAlarmOffset: 0,
  defaultAllDayAlarmOffset: -540,
  language: 'en',
  lastView: 'list',
  lastDate: '2030-03-15',
  lastUsedDay: '2027-01-11',
  isSyncTipDismissed: true,
  holidayNoticeStatus: 'pending',
};

let database;
let repository;

beforeEach(async () => {
  database = await createTestDatabase();
  repository = (await openRepositories(database)).preferences;
});

test('a new database holds the defaults', async () => {
  expect(await repository.load()).toEqual({ preferences: DEFAULT_PREFERENCES, hasInvalidValue: false });
});

test('every field persists in the database file', async () => {
  await repository.update(CHANGED_PREFERENCES);

  const { preferences } = await openRepositories(await createTestDatabase(database.exportBytes()));

  expect(await preferences.load()).toEqual({ preferences: CHANGED_PREFERENCES, hasInvalidValue: false });
});

test.each([
  ['one field', { language: 'ja' }, { language: 'ja' }],
  ['null', { defaultCalendarId: null }, { defaultCalendarId: null }],
  ['undefined', { language: undefined }, {}],
  ['no fields', {}, {}],
])('an update with %s leaves the other values unchanged', async (_, changes, expectedChanges) => {
  await repository.update(CHANGED_PREFERENCES);

  await repository.update(changes);

  expect((await repository.load()).preferences).toEqual({ ...CHANGED_PREFERENCES, ...expectedChanges });
});

test.each([
  ['week_start', 'fri', 'weekStart'],
  ['show_rokuyo', 2, 'showRokuyo'],
  ['default_timed_alarm_offset', 'soon', 'defaultTimedAlarmOffset'],
  ['default_all_day_alarm_offset', 1.5, 'defaultAllDayAlarmOffset'],
  ['last_date', '2027-02-30', 'lastDate'],
  ['last_view', 'year', 'lastView'],
])('%s = %p gives the default of that field only', async (columnName, invalidValue, key) => {
  await repository.update(CHANGED_PREFERENCES);
  await database.runAsync(`UPDATE preferences SET ${columnName} = ?`, [invalidValue]);

  expect(await repository.load()).toEqual({
    preferences: { ...CHANGED_PREFERENCES, [key]: DEFAULT_PREFERENCES[key] },
    hasInvalidValue: true,
  });
});

test('an invalid value remains stored after a load and an update of another field', async () => {
  await database.execAsync("UPDATE preferences SET language = 'fr'");

  await repository.load();
  await repository.update({ showRokuyo: false });

  expect(await database.getAllAsync('SELECT language FROM preferences', [])).toEqual([{ language: 'fr' }]);
});

test('a missing row gives the defaults and is reported as invalid', async () => {
  await database.execAsync('DELETE FROM preferences');

  expect(await repository.load()).toEqual({ preferences: DEFAULT_PREFERENCES, hasInvalidValue: true });
});

test('an update recreates a missing row', async () => {
  await database.execAsync('DELETE FROM preferences');

  await repository.update({ weekStart: 'sun' });

  expect((await repository.load()).preferences).toEqual({ ...DEFAULT_PREFERENCES, weekStart: 'sun' });
});
