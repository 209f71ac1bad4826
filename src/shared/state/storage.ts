import type { Day } from '@/domain/dates/day';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import type { StampId } from '@/domain/stamps';
import type { SqlDatabase } from '@/repositories/database';
import { openRepositories, type Repositories } from '@/repositories/openRepositories';

export type StorageStatus = 'ok' | 'invalidValue' | 'unavailable';

export type StampsByDay = Partial<Record<Day, StampId[]>>;

/** The local database's content at launch, and the way to write to it. */
export type Storage = {
  status: StorageStatus;
  preferences: Preferences;
  calendarVisibility: Record<string, boolean>;
  stampsByDay: StampsByDay;
  /** Resolves to false when `operation` fails or the database is unavailable. */
  write(operation: (repositories: Repositories) => Promise<void>): Promise<boolean>;
};

// Nothing is written to a database that could not be read, so a later launch finds it unchanged.
const UNAVAILABLE_STORAGE: Storage = {
  status: 'unavailable',
  preferences: DEFAULT_PREFERENCES,
  calendarVisibility: {},
  stampsByDay: {},
  write: async () => false,
};

export async function loadStorage(openDatabase: () => Promise<SqlDatabase>): Promise<Storage> {
  try {
    const repositories = await openRepositories(await openDatabase());
    const [{ preferences, hasInvalidValue }, calendarVisibility, stampsByDay] = await Promise.all([
      repositories.preferences.load(),
      repositories.calendarVisibility.load(),
      repositories.stamps.load(),
    ]);
    return {
      status: hasInvalidValue ? 'invalidValue' : 'ok',
      preferences,
      calendarVisibility,
      stampsByDay,
      write: (operation) =>
        operation(repositories).then(
          () => true,
          () => false,
        ),
    };
  } catch {
    return UNAVAILABLE_STORAGE;
  }
}
