import { areSchedulesEqual, type CalendarEvent } from '@/domain/events/calendarEvent';
import type { EventChanges } from '@/domain/events/eventChanges';

import type { EventInput } from './CalendarLibrary';

/** Drops every change that `current` already has. Returns null when nothing is left to write. */
export function getEffectiveChanges(current: CalendarEvent, changes: EventChanges): EventChanges | null {
  const { calendarId, title, location, notes, schedule, alarms } = changes;
  const effective: EventChanges = {};
  if (calendarId !== undefined && calendarId !== current.calendarId) effective.calendarId = calendarId;
  if (title !== undefined && title !== current.title) effective.title = title;
  if (location !== undefined && location !== current.location) effective.location = location;
  if (notes !== undefined && notes !== current.notes) effective.notes = notes;
  if (schedule && !areSchedulesEqual(schedule, current.schedule)) effective.schedule = schedule;
  if (alarms && alarms.addedOffsets.length + alarms.removedOffsets.length > 0) effective.alarms = alarms;
  return Object.keys(effective).length > 0 ? effective : null;
}

/** Returns the text fields that `fields` defines. Both platforms clear a field with an empty string. */
export function encodeText({ title, location, notes }: Pick<EventChanges, 'title' | 'location' | 'notes'>): EventInput {
  const input: EventInput = {};
  if (title !== undefined) input.title = title;
  if (location !== undefined) input.location = location ?? '';
  if (notes !== undefined) input.notes = notes ?? '';
  return input;
}
