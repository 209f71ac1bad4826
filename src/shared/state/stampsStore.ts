import { createStore } from 'zustand';

import type { Day } from '@/domain/dates/day';
import { MAX_STAMPS_PER_DAY, type StampId } from '@/domain/stamps';

import type { StampsByDay, Storage } from './storage';

export type StampsState = {
  stampsByDay: StampsByDay;
  /** Adds the stamp, or removes it if `day` has it. A change that cannot be saved is reverted. */
  toggleStamp(day: Day, stampId: StampId): Promise<'saved' | 'limitReached' | 'failed'>;
};

export function createStampsStore(storage: Storage) {
  return createStore<StampsState>((set, get) => {
    const getStampIds = (day: Day) => get().stampsByDay[day] ?? [];

    function setStampPresence(day: Day, stampId: StampId, isPresent: boolean) {
      const otherIds = getStampIds(day).filter((id) => id !== stampId);
      set({ stampsByDay: { ...get().stampsByDay, [day]: isPresent ? [...otherIds, stampId] : otherIds } });
    }

    return {
      stampsByDay: storage.stampsByDay,

      async toggleStamp(day, stampId) {
        const shouldAdd = !getStampIds(day).includes(stampId);
        if (shouldAdd && getStampIds(day).length >= MAX_STAMPS_PER_DAY) return 'limitReached';
        setStampPresence(day, stampId, shouldAdd);
        if (await storage.write(({ stamps }) => (shouldAdd ? stamps.add(day, stampId) : stamps.remove(day, stampId)))) {
          return 'saved';
        }
        setStampPresence(day, stampId, !shouldAdd);
        return 'failed';
      },
    };
  });
}
