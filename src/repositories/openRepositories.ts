import {
  createCalendarVisibilityRepository,
  type CalendarVisibilityRepository,
} from './createCalendarVisibilityRepository';
import { createPreferencesRepository, type PreferencesRepository } from './createPreferencesRepository';
import { createStampsRepository, type StampsRepository } from './createStampsRepository';
import type { SqlDatabase } from './database';
import { migrateDatabase } from './migrations';
import { serializeStatements } from './serializeStatements';

export type Repositories = {
  preferences: PreferencesRepository;
  calendarVisibility: CalendarVisibilityRepository;
  stamps: StampsRepository;
};

/** Migrates `database` first. Rejects when a migration fails or a later release of the app wrote the database. */
export async function openRepositories(database: SqlDatabase): Promise<Repositories> {
  await migrateDatabase(database);
  const serializedDatabase = serializeStatements(database);
  return {
    preferences: createPreferencesRepository(serializedDatabase),
    calendarVisibility: createCalendarVisibilityRepository(serializedDatabase),
    stamps: createStampsRepository(serializedDatabase),
  };
}
