import type { EventChanges } from '../events/eventChanges';
import { exceedsCharacterCount } from '../text/characters';
import { endsBeforeStart } from './scheduleEdits';

export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;

export type FormErrors = {
  title?: 'titleRequired' | 'titleTooLong';
  schedule?: 'endBeforeStart';
  calendar?: 'calendarNotWritable';
  notes?: 'notesTooLong';
};

/** Checks the fields that a write sends. A field that an edit leaves out is never an error, whatever it holds. */
export function validateFields(
  { title, schedule, calendarId, notes }: EventChanges,
  writableCalendarIds: string[],
): FormErrors {
  const errors: FormErrors = {};
  if (title === '') errors.title = 'titleRequired';
  if (title && exceedsCharacterCount(title, MAX_TITLE_LENGTH)) errors.title = 'titleTooLong';
  if (schedule && endsBeforeStart(schedule)) errors.schedule = 'endBeforeStart';
  if (calendarId !== undefined && !writableCalendarIds.includes(calendarId)) errors.calendar = 'calendarNotWritable';
  if (notes && exceedsCharacterCount(notes, MAX_NOTES_LENGTH)) errors.notes = 'notesTooLong';
  return errors;
}
