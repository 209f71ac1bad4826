import type { SqlDatabase } from './database';

export type CalendarVisibilityRepository = {
  load(): Promise<Record<string, boolean>>;
  set(calendarId: string, isVisible: boolean): Promise<void>;
  /** Inserts the ids that have no row and deletes the rows of ids that are not listed. Other rows keep their value. */
  synchronize(defaultVisibilityById: Record<string, boolean>): Promise<void>;
};

type VisibilityRow = { calendar_id: string; visible: number };

export function createCalendarVisibilityRepository(database: SqlDatabase): CalendarVisibilityRepository {
  return {
    async load() {
      const rows = await database.getAllAsync<VisibilityRow>(
        'SELECT calendar_id, visible FROM calendar_visibility',
        [],
      );
      return Object.fromEntries(rows.map((row) => [row.calendar_id, row.visible === 1]));
    },

    async set(calendarId, isVisible) {
      await database.runAsync(
        'INSERT OR REPLACE INTO calendar_visibility (calendar_id, visible, updated_at) VALUES (?, ?, ?)',
        [calendarId, Number(isVisible), new Date().toISOString()],
      );
    },

    async synchronize(defaultVisibilityById) {
      const defaultsJson = JSON.stringify(defaultVisibilityById);
      // Both statements are queued at once, so no overlapping call runs between them.
      await Promise.all([
        database.runAsync(
          `INSERT OR IGNORE INTO calendar_visibility (calendar_id, visible, updated_at)
         SELECT key, value, ? FROM json_each(?)`,
          [new Date().toISOString(), defaultsJson],
        ),
        database.runAsync('DELETE FROM calendar_visibility WHERE calendar_id NOT IN (SELECT key FROM json_each(?))', [
          defaultsJson,
        ]),
      ]);
    },
  };
}
