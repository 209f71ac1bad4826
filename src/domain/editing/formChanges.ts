import { areSchedulesEqual } from '../events/calendarEvent';
import type { EventChanges, NewEvent } from '../events/eventChanges';
import type { EventForm } from './eventForm';

export function toNewEvent({ title, schedule, calendarId, location, notes, alarmOffsets }: EventForm): NewEvent {
  return {
    title: title.trim(),
    schedule,
    calendarId,
    location: location.trim() || null,
    notes: notes.trim() === '' ? null : notes,
    alarmOffsets,
  };
}

/** Returns only the fields that differ, so that a write leaves every other field as the store holds it. */
export function getFormChanges(initialForm: EventForm, form: EventForm): EventChanges {
  const initial = toNewEvent(initialForm);
  const { title, schedule, calendarId, location, notes, alarmOffsets } = toNewEvent(form);
  const addedOffsets = alarmOffsets.filter((offset) => !initial.alarmOffsets.includes(offset));
  const removedOffsets = initial.alarmOffsets.filter((offset) => !alarmOffsets.includes(offset));
  return {
    ...(title !== initial.title && { title }),
    ...(!areSchedulesEqual(schedule, initial.schedule) && { schedule }),
    ...(calendarId !== initial.calendarId && { calendarId }),
    ...(location !== initial.location && { location }),
    ...(notes !== initial.notes && { notes }),
    ...(addedOffsets.length + removedOffsets.length > 0 && { alarms: { addedOffsets, removedOffsets } }),
  };
}

export const hasChanges = (changes: EventChanges) => Object.keys(changes).length > 0;
