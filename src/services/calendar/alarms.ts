import { sortAlarmOffsets } from '@/domain/events/alarms';
import type { AlarmOffset, EventChanges } from '@/domain/events/eventChanges';

import type { LibraryAlarm } from './CalendarLibrary';

/** How a platform stores an alarm offset. */
export type AlarmEncoding = {
  /** Returns null for an alarm that has no offset. */
  getOffset(alarm: LibraryAlarm): AlarmOffset | null;
  createAlarm(offset: AlarmOffset): LibraryAlarm;
};

// Subtraction keeps 0 from becoming -0.
const negate = (minutes: number) => 0 - minutes;

// `Reminders.MINUTES_DEFAULT` as the library reports it. The calendar app chooses the time of such an alarm.
const ANDROID_DEFAULT_RELATIVE_OFFSET = 1;

export const IOS_ALARM_ENCODING: AlarmEncoding = {
  // iOS also reports a `relativeOffset` of 0 for an alarm at a fixed date or a location.
  getOffset: ({ relativeOffset, absoluteDate, structuredLocation }) =>
    typeof relativeOffset !== 'number' || absoluteDate || structuredLocation ? null : negate(relativeOffset),
  createAlarm: (offset) => ({ relativeOffset: negate(offset) }),
};

export const ANDROID_ALARM_ENCODING: AlarmEncoding = {
  getOffset: ({ relativeOffset }) =>
    typeof relativeOffset !== 'number' || relativeOffset === ANDROID_DEFAULT_RELATIVE_OFFSET
      ? null
      : negate(relativeOffset),
  createAlarm: (offset) => ({ relativeOffset: negate(offset), method: 'alert' }),
};

export function summarizeAlarms(storedAlarms: LibraryAlarm[] | null | undefined, encoding: AlarmEncoding) {
  const alarms = storedAlarms ?? [];
  const offsets = alarms.map(encoding.getOffset).filter((offset) => offset !== null);
  return {
    alarmOffsets: sortAlarmOffsets(offsets),
    otherAlarmCount: alarms.length - offsets.length,
  };
}

/** Returns the full list to write. An alarm that `changes` does not name is returned as it was read. */
export function applyAlarmChanges(
  storedAlarms: LibraryAlarm[] | null | undefined,
  changes: EventChanges['alarms'],
  encoding: AlarmEncoding,
): LibraryAlarm[] {
  const removedOffsets = new Set<AlarmOffset | null>(changes?.removedOffsets);
  const keptAlarms = (storedAlarms ?? []).filter((alarm) => !removedOffsets.has(encoding.getOffset(alarm)));
  const keptOffsets = new Set(keptAlarms.map(encoding.getOffset));
  const addedOffsets = [...new Set(changes?.addedOffsets)].filter((offset) => !keptOffsets.has(offset));
  return [...keptAlarms, ...addedOffsets.map(encoding.createAlarm)];
}
