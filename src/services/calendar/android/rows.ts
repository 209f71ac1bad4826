import type { Schedule } from '@/domain/events/calendarEvent';
import type { EventChanges, NewEvent } from '@/domain/events/eventChanges';

import { ANDROID_ALARM_ENCODING, applyAlarmChanges } from '../alarms';
import type { EventInput, LibraryAlarm, LibraryEvent } from '../CalendarLibrary';
import { encodeText } from '../changes';
import { ANDROID_ALL_DAY_ENCODING, encodeSchedule } from '../eventMapping';
import { retryOnce } from '../libraryCalls';
import type { AndroidContext, AndroidTarget } from './AndroidContext';

// An empty list would still set the row's HAS_ALARM flag.
const encodeAlarms = (alarms: LibraryAlarm[]): EventInput => (alarms.length > 0 ? { alarms } : {});

function createZones({ getTimeZone }: AndroidContext, schedule: Schedule): EventInput {
  const timeZone = schedule.allDay ? 'UTC' : getTimeZone();
  return { timeZone, endTimeZone: timeZone };
}

/** Returns what every update must send: omitted alarms are deleted, and omitted zones become the device's zone. */
export function createRetainedInput(row: LibraryEvent, alarmChanges?: EventChanges['alarms']): EventInput {
  return {
    ...encodeAlarms(applyAlarmChanges(row.alarms, alarmChanges, ANDROID_ALARM_ENCODING)),
    ...(row.timeZone && { timeZone: row.timeZone, endTimeZone: row.endTimeZone || row.timeZone }),
  };
}

export function createNewInput(context: AndroidContext, newEvent: NewEvent) {
  return {
    ...encodeText(newEvent),
    ...encodeSchedule(newEvent.schedule, ANDROID_ALL_DAY_ENCODING),
    ...createZones(context, newEvent.schedule),
    ...encodeAlarms([...new Set(newEvent.alarmOffsets)].map(ANDROID_ALARM_ENCODING.createAlarm)),
  };
}

export function createUpdateInput(context: AndroidContext, row: LibraryEvent, changes: EventChanges): EventInput {
  const { schedule } = changes;
  return {
    ...createRetainedInput(row, changes.alarms),
    ...encodeText(changes),
    ...(schedule && encodeSchedule(schedule, ANDROID_ALL_DAY_ENCODING)),
    ...(schedule && (schedule.allDay || row.allDay) && createZones(context, schedule)),
  };
}

/** Returns a single event that equals the target occurrence with `changes` applied. */
export function createCopyInput(context: AndroidContext, { row, event }: AndroidTarget, changes: EventChanges) {
  return {
    ...encodeText(event),
    ...(row.availability && { availability: row.availability }),
    ...(row.accessLevel && { accessLevel: row.accessLevel }),
    ...createUpdateInput(context, row, { ...changes, schedule: changes.schedule ?? event.schedule }),
  };
}

/** The library writes the row, deletes its alarms and inserts them again. The retry completes an interrupted update. */
export async function updateRow({ library }: AndroidContext, id: string, input: EventInput): Promise<void> {
  await retryOnce(() => library.updateEventAsync(id, input));
}
