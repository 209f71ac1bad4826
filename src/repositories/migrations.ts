import type { SqlDatabase } from './database';

/**
 * The script at index N takes a database from version N to N + 1, and ends by recording that version.
 * A released script is never edited.
 */
const MIGRATIONS = [
  `CREATE TABLE preferences (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     week_start TEXT NOT NULL DEFAULT 'mon',
     show_holidays INTEGER NOT NULL DEFAULT 1,
     show_rokuyo INTEGER NOT NULL DEFAULT 1,
     show_almanac_extras INTEGER NOT NULL DEFAULT 1,
     default_calendar_id TEXT,
     default_timed_alarm_offset INTEGER,
     default_all_day_alarm_offset INTEGER,
     language TEXT NOT NULL DEFAULT 'system',
     last_view TEXT NOT NULL DEFAULT 'month',
     last_date TEXT,
     last_used_day TEXT,
     is_sync_tip_dismissed INTEGER NOT NULL DEFAULT 0,
     holiday_notice_status TEXT NOT NULL DEFAULT 'unused'
   );
   INSERT INTO preferences (id) VALUES (1);
   CREATE TABLE calendar_visibility (
     calendar_id TEXT PRIMARY KEY NOT NULL,
     visible INTEGER NOT NULL CHECK (visible IN (0, 1)),
     updated_at TEXT NOT NULL
   );
   PRAGMA user_version = 1;`,

  `CREATE TABLE stamps (
     id INTEGER PRIMARY KEY,
     day TEXT NOT NULL,
     stamp_id TEXT NOT NULL,
     UNIQUE (day, stamp_id)
   );
   PRAGMA user_version = 2;`,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** A later release of the app wrote the database. Nothing was changed. */
export class UnsupportedSchemaVersionError extends Error {}

async function readSchemaVersion(database: SqlDatabase): Promise<number> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

async function runMigration(database: SqlDatabase, script: string): Promise<void> {
  try {
    await database.execAsync(`BEGIN IMMEDIATE; ${script} COMMIT;`);
  } catch (error) {
    // ROLLBACK fails when no transaction is open: BEGIN failed, or SQLite already rolled back (a full disk).
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const version = await readSchemaVersion(database);
  if (version < 0 || version > SCHEMA_VERSION) {
    throw new UnsupportedSchemaVersionError(`user_version is ${version}; expected 0 to ${SCHEMA_VERSION}`);
  }
  for (const script of MIGRATIONS.slice(version)) await runMigration(database, script);
}
