import { addDays, type DayRange } from '@/domain/dates/day';
import { createInstant, type Instant } from '@/domain/dates/instant';
import { getScheduleRange, type CalendarEvent, type Schedule } from '@/domain/events/calendarEvent';
import type { EventChanges, NewEvent, WriteScope } from '@/domain/events/eventChanges';
import type { EventListing } from '@/services/calendar/CalendarStore';

import {
  applyChanges,
  getRemainingRule,
  listSeriesOccurrences,
  parseFixtureEvent,
  toCalendarEvent,
  type FakeEvent,
  type FakeOccurrence,
} from './fakeEvent';
import type { FixtureEvent } from './fixture';

export type LocatedOccurrence = FakeOccurrence & { storedEvent: FakeEvent };

/** The first and last local millisecond of the first occurrence, so that a listing compares numbers only. */
type Row = { event: FakeEvent; firstInstant: Instant; lastInstant: Instant };

function getRangeBounds({ firstDay, lastDay }: DayRange) {
  return { firstInstant: createInstant(firstDay), lastInstant: createInstant(addDays(lastDay, 1)) - 1 };
}

function getScheduleBounds(schedule: Schedule) {
  if (schedule.allDay) return getRangeBounds(getScheduleRange(schedule));
  return { firstInstant: schedule.startDate, lastInstant: Math.max(schedule.startDate, schedule.endDate - 1) };
}

/** The events of the fake store, without its permission, calendar and failure rules. */
export class FakeEventTable {
  private readonly rowsById = new Map<string, Row>();
  private readonly calendarIdsByUnreadableEventId = new Map<string, string>();
  private createdCount = 0;

  /** Replaces any event that has the same id. */
  importEvent(fixtureEvent: FixtureEvent): void {
    this.removeEvent(fixtureEvent.id);
    const event = parseFixtureEvent(fixtureEvent);
    if (event) this.saveEvent(event);
    else this.calendarIdsByUnreadableEventId.set(fixtureEvent.id, fixtureEvent.calendarId);
  }

  removeEvent(id: string): void {
    this.rowsById.delete(id);
    this.calendarIdsByUnreadableEventId.delete(id);
  }

  listEvents(calendarIds: Set<string>, range: DayRange): EventListing {
    const bounds = getRangeBounds(range);
    const events: CalendarEvent[] = [];
    for (const { event, firstInstant, lastInstant } of this.rowsById.values()) {
      if (firstInstant > bounds.lastInstant || (!event.rule && lastInstant < bounds.firstInstant)) continue;
      if (!calendarIds.has(event.calendarId)) continue;
      const occurrences = event.rule ? listSeriesOccurrences(event.schedule, event.rule, range) : [event];
      for (const { schedule } of occurrences) events.push(toCalendarEvent(event, schedule));
    }
    const isComplete = [...this.calendarIdsByUnreadableEventId.values()].every((id) => !calendarIds.has(id));
    return { events, isComplete };
  }

  /** A single event is found by id alone, so it is still found after its time has changed. */
  findOccurrence(event: CalendarEvent): LocatedOccurrence | null {
    const storedEvent = this.rowsById.get(event.id)?.event;
    if (!storedEvent) return null;
    if (!storedEvent.rule) {
      const isOtherOccurrence = event.recurrence && event.schedule.startDate !== storedEvent.schedule.startDate;
      return isOtherOccurrence ? null : { storedEvent, index: 0, schedule: storedEvent.schedule };
    }
    const occurrence = listSeriesOccurrences(
      storedEvent.schedule,
      storedEvent.rule,
      getScheduleRange(event.schedule),
    ).find(({ schedule }) => schedule.startDate === event.schedule.startDate);
    return occurrence ? { ...occurrence, storedEvent } : null;
  }

  createEvent(newEvent: NewEvent): CalendarEvent {
    const emptyEvent = { ...newEvent, id: this.createId(), rule: null, otherAlarmCount: 0, requiresSystemApp: false };
    const event = applyChanges(emptyEvent, newEvent);
    this.saveEvent(event);
    return toCalendarEvent(event, event.schedule);
  }

  updateOccurrence(occurrence: LocatedOccurrence, changes: EventChanges, scope: WriteScope): void {
    const { storedEvent, index, schedule } = occurrence;
    if (!storedEvent.rule || (scope === 'futureEvents' && index === 0)) {
      this.saveEvent(applyChanges(storedEvent, changes));
      return;
    }
    const rule = scope === 'futureEvents' ? getRemainingRule(storedEvent.rule, index) : null;
    this.saveEvent(applyChanges({ ...storedEvent, id: this.createId(), schedule, rule }, changes));
    this.deleteOccurrence(occurrence, scope);
  }

  deleteOccurrence({ storedEvent, index }: LocatedOccurrence, scope: WriteScope): void {
    const { rule } = storedEvent;
    if (!rule || (scope === 'futureEvents' && index === 0)) this.removeEvent(storedEvent.id);
    else if (scope === 'futureEvents') this.saveEvent({ ...storedEvent, rule: { ...rule, count: index } });
    else this.saveEvent({ ...storedEvent, rule: { ...rule, deletedIndexes: [...rule.deletedIndexes, index] } });
  }

  private saveEvent(event: FakeEvent): void {
    this.rowsById.set(event.id, { event, ...getScheduleBounds(event.schedule) });
  }

  private createId(): string {
    this.createdCount += 1;
    return `created-${this.createdCount}`;
  }
}
