import { createInstant, getLocalDay } from '@/domain/dates/instant';
import type { CalendarEvent, TimedSchedule } from '@/domain/events/calendarEvent';
import type { EventChanges, NewEvent, WriteScope } from '@/domain/events/eventChanges';

import { applyAlarmChanges, IOS_ALARM_ENCODING } from '../alarms';
import type { AdapterDependencies, CalendarLibrary, EventInput, OccurrenceOptions } from '../CalendarLibrary';
import { IncompleteWriteError, SystemAppRequiredError } from '../CalendarStore';
import { encodeText } from '../changes';
import {
  encodeSchedule,
  formatInstant,
  getRawDate,
  IOS_ALL_DAY_ENCODING,
  parseInstant,
  requireCalendarEvent,
} from '../eventMapping';
import { findLibraryEvent, retryOnce } from '../libraryCalls';
import { movesPastRuleEnd } from './ruleEnd';
import { canRewriteAlarms, hasFutureScope, isRecurring, type IosTarget } from './support';

export async function createEvent(
  { library, getTimeZone }: AdapterDependencies,
  newEvent: NewEvent,
): Promise<CalendarEvent> {
  const { calendarId, schedule, alarmOffsets } = newEvent;
  const input = {
    ...encodeText(newEvent),
    ...encodeSchedule(schedule, IOS_ALL_DAY_ENCODING),
    ...(!schedule.allDay && { timeZone: getTimeZone() }),
    alarms: [...new Set(alarmOffsets)].map(IOS_ALARM_ENCODING.createAlarm),
    // The Calendar app's defaults. An omitted value is stored as `notSupported`.
    availability: schedule.allDay ? 'free' : 'busy',
  };
  const id = await library.createEventAsync(calendarId, input);
  return requireCalendarEvent({ ...input, id, calendarId }, IOS_ALL_DAY_ENCODING);
}

/** Without `instanceStartDate`, the library writes to the first occurrence of a series. */
function getOccurrenceOptions({ stored, event }: IosTarget, scope: WriteScope): OccurrenceOptions {
  if (scope === 'futureEvents' && stored.isDetached) {
    throw new SystemAppRequiredError(`Detached occurrence ${event.key} has no futureEvents scope`);
  }
  return { instanceStartDate: event.rawStartDate, futureEvents: scope === 'futureEvents' && hasFutureScope(stored) };
}

/**
 * The library resets text, `allDay`, `alarms` and `availability` when they are omitted, so they are always sent.
 * The stored `timeZone`, `url` and rule are never sent, because the library alters them when it reads them.
 */
function createUpdateInput({ stored, event }: IosTarget, changes: EventChanges): EventInput {
  return {
    ...encodeText(event),
    allDay: stored.allDay,
    availability: stored.availability ?? 'notSupported',
    alarms: applyAlarmChanges(stored.alarms, changes.alarms, IOS_ALARM_ENCODING),
    ...encodeText(changes),
    ...(changes.schedule && encodeSchedule(changes.schedule, IOS_ALL_DAY_ENCODING)),
    ...(changes.calendarId !== undefined && { calendarId: changes.calendarId }),
  };
}

type SavedUpdate = { id: string; input: EventInput; options: OccurrenceOptions };

/** The library assigns dates while the event is still all-day, so EventKit can round them to day boundaries. */
async function correctRoundedTimes(library: CalendarLibrary, update: SavedUpdate, schedule: TimedSchedule) {
  const { id, input, options } = update;
  const findAt = (instant: number) => findLibraryEvent(library, id, { instanceStartDate: formatInstant(instant) });
  const saved = (await findAt(schedule.startDate)) ?? (await findAt(createInstant(getLocalDay(schedule.startDate))));
  if (!saved) throw new Error(`Event ${id} was not found at ${input.startDate} after its update`);
  if (parseInstant(saved.startDate) === schedule.startDate && parseInstant(saved.endDate) === schedule.endDate) return;
  await library.updateEventAsync(id, input, { ...options, instanceStartDate: getRawDate(saved.startDate) });
}

export async function updateOccurrence(
  { library, getTimeZone }: AdapterDependencies,
  target: IosTarget,
  changes: EventChanges,
  scope: WriteScope,
): Promise<void> {
  const { stored, event } = target;
  if (!canRewriteAlarms(stored)) throw new SystemAppRequiredError(`An update would damage an alarm of ${event.key}`);
  if (changes.calendarId !== undefined && isRecurring(stored)) {
    throw new SystemAppRequiredError(`Recurring event ${event.key} cannot change calendar`);
  }
  const options = getOccurrenceOptions(target, scope);
  const { schedule } = changes;
  if (schedule && options.futureEvents && (await movesPastRuleEnd(library, target, schedule))) {
    throw new SystemAppRequiredError(`The new start of ${event.key} would move an occurrence past the rule's end date`);
  }
  if (!stored.allDay || !schedule || schedule.allDay) {
    await library.updateEventAsync(event.id, createUpdateInput(target, changes), options);
    return;
  }

  const input = { ...createUpdateInput(target, changes), timeZone: getTimeZone() };
  const id = await library.updateEventAsync(event.id, input, options);
  await retryOnce(() => correctRoundedTimes(library, { id, input, options }, schedule)).catch((cause: unknown) => {
    throw new IncompleteWriteError(`Event ${id} was saved, but its times could not be confirmed`, { cause });
  });
}

export async function deleteOccurrence({ library }: AdapterDependencies, target: IosTarget, scope: WriteScope) {
  await library.deleteEventAsync(target.event.id, getOccurrenceOptions(target, scope));
}
