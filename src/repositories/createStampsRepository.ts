import { isDay, type Day } from '@/domain/dates/day';
import { STAMP_IDS, type StampId } from '@/domain/stamps';

import type { SqlDatabase } from './database';

export type StampsRepository = {
  /** Lists each day's stamps in the order added. A row with an unknown id or an invalid day is skipped and kept. */
  load(): Promise<Partial<Record<Day, StampId[]>>>;
  /** Does nothing when `day` already has the stamp. */
  add(day: Day, stampId: StampId): Promise<void>;
  remove(day: Day, stampId: StampId): Promise<void>;
};

type StampRow = { day: unknown; stamp_id: unknown };

const isStampId = (value: unknown): value is StampId => STAMP_IDS.some((stampId) => stampId === value);

export function createStampsRepository(database: SqlDatabase): StampsRepository {
  return {
    async load() {
      const rows = await database.getAllAsync<StampRow>('SELECT day, stamp_id FROM stamps ORDER BY id', []);
      const stampIdsByDay: Partial<Record<Day, StampId[]>> = {};
      for (const { day, stamp_id: stampId } of rows) {
        if (isDay(day) && isStampId(stampId)) (stampIdsByDay[day] ??= []).push(stampId);
      }
      return stampIdsByDay;
    },

    async add(day, stampId) {
      await database.runAsync('INSERT OR IGNORE INTO stamps (day, stamp_id) VALUES (?, ?)', [day, stampId]);
    },

    async remove(day, stampId) {
      await database.runAsync('DELETE FROM stamps WHERE day = ? AND stamp_id = ?', [day, stampId]);
    },
  };
}
