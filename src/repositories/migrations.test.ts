import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { DEFAULT_PREFERENCES } from '@/domain/preferences';

import { migrateDatabase, SCHEMA_VERSION, UnsupportedSchemaVersionError } from './migrations';
import { openRepositories } from './openRepositories';

// Independent of migrations.ts, so that an edit to a released migration cannot change this file's format.
const VERSION_1_DUMP = `
  CREATE TABLE preferences (
    id INTEGER PRIMARY KEY, week_start TEXT, show_holidays INTEGER, show_rokuyo INTEGER, show_almanac_extras INTEGER,
    default_calendar_id TEXT, default_timed_alarm_offset INTEGER, default_all_day_alarm_offset INTEGER, language TEXT,
    last_view TEXT, last_date TEXT, last_used_day TEXT, is_sync_tip_dismissed INTEGER, holiday_notice_status TEXT
  );
  INSERT INTO preferences VALUES (1, 'sun', 1, 0, 1, 'work', NULL, NULL, 'ja', 'month', NULL, NULL, 0, 'unused');
  CREATE TABLE calendar_visibility (calendar_id TEXT PRIMARY KEY, visible INTEGER, updated_at TEXT);
  INSERT INTO calendar_visibility VALUES ('work', 0, '2027-01-01T00:00:00.000Z');
  PRAGMA user_version = 1;`;

async function openDatabaseFile(dump) {
  const database = await createTestDatabase();
  await database.execAsync(dump);
  return createTestDatabase(database.exportBytes());
}

const readVersion = async (database) => (await database.getAllAsync('PRAGMA user_version', []))[0].user_version;

test('an empty database reaches the current version', async () => {
  const database = await createTestDatabase();

  await migrateDatabase(database);

  expect(await readVersion(database)).toBe(SCHEMA_VERSION);
});

test('a database at the current version is not modified', async () => {
  const database = await createTestDatabase();
  await migrateDatabase(database);
  const expectedBytes = database.exportBytes();

  await migrateDatabase(database);

  expect(database.exportBytes()).toEqual(expectedBytes);
});

test('a version 1 file keeps its preferences and calendar visibility', async () => {
  const repositories = await openRepositories(await openDatabaseFile(VERSION_1_DUMP));

  expect(await repositories.preferences.load()).toEqual({
    preferences: {
      ...DEFAULT_PREFERENCES,
      weekStart: 'sun',
      showRokuyo: false,
      defaultCalendarId: 'work',
      language: 'ja',
    },
    hasInvalidValue: false,
  });
  expect(await repositories.calendarVisibility.load()).toEqual({ work: false });
});

test('a version 1 file can store stamps after migration', async () => {
  const { stamps } = await openRepositories(await openDatabaseFile(VERSION_1_DUMP));

  await stamps.add('2027-05-10', 'work');

  expect(await stamps.load()).toEqual({ '2027-05-10': ['work'] });
});

test('a file from a newer version is refused and not modified', async () => {
  const database = await openDatabaseFile(`${VERSION_1_DUMP} PRAGMA user_version = ${SCHEMA_VERSION + 1};`);
  const expectedBytes = database.exportBytes();

  await expect(openRepositories(database)).rejects.toThrow(UnsupportedSchemaVersionError);

  expect(database.exportBytes()).toEqual(expectedBytes);
});

test('a migration that fails at a later statement is rolled back', async () => {
  const database = await openDatabaseFile('CREATE TABLE calendar_visibility (value TEXT);');

  await expect(migrateDatabase(database)).rejects.toThrow('calendar_visibility already exists');

  expect(await readVersion(database)).toBe(0);
  expect(await database.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([{ name: 'calendar_visibility' }]);
});

test('a file that is not a database is refused', async () => {
  const database = await createTestDatabase(new Uint8Array(4096).fill(1));

  await expect(openRepositories(database)).rejects.toThrow('not a database');
});
