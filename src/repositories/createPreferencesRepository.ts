import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';

import type { SqlDatabase, SqlValue } from './database';
import { PREFERENCE_COLUMNS } from './preferenceColumns';

export type PreferencesRepository = {
  /** An invalid stored value gives that field's default and stays in the database. */
  load(): Promise<{ preferences: Preferences; hasInvalidValue: boolean }>;
  /** Writes only the fields in `changes`. */
  update(changes: Partial<Preferences>): Promise<void>;
};

const PREFERENCE_KEYS = Object.keys(PREFERENCE_COLUMNS) as (keyof Preferences)[];

export function createPreferencesRepository(database: SqlDatabase): PreferencesRepository {
  return {
    async load() {
      const [row] = await database.getAllAsync<Record<string, unknown>>('SELECT * FROM preferences', []);
      const validEntries = PREFERENCE_KEYS.flatMap((key) => {
        const { name, parse } = PREFERENCE_COLUMNS[key];
        const value = parse(row?.[name]);
        return value === undefined ? [] : [[key, value] as const];
      });
      return {
        preferences: { ...DEFAULT_PREFERENCES, ...Object.fromEntries(validEntries) },
        hasInvalidValue: validEntries.length < PREFERENCE_KEYS.length,
      };
    },

    async update(changes) {
      const columnNames: string[] = [];
      const values: SqlValue[] = [];
      for (const key of PREFERENCE_KEYS) {
        const value = changes[key];
        if (value === undefined) continue;
        columnNames.push(PREFERENCE_COLUMNS[key].name);
        values.push(typeof value === 'boolean' ? Number(value) : value);
      }
      if (columnNames.length === 0) return;
      await database.runAsync(
        `INSERT INTO preferences (id, ${columnNames.join(', ')}) VALUES (1, ${values.map(() => '?').join(', ')})
         ON CONFLICT (id) DO UPDATE SET ${columnNames.map((name) => `${name} = excluded.${name}`).join(', ')}`,
        values,
      );
    },
  };
}
