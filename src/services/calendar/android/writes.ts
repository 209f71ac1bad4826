// The library ignores `futureEvents` on Android and applies every update to the whole series, so each scope is
// built here from writes that are safe.
import { addDays } from '@/domain/dates/day';
import { getScheduleRange, type CalendarEvent } from '@/domain/events/calendarEvent';
import type { EventChanges, NewEvent, WriteScope } from '@/domain/events/eventChanges';

import { SystemAppRequiredError } from '../CalendarStore';
import { ANDROID_ALL_DAY_ENCODING, parseInstant, requireCalendarEvent } from '../eventMapping';
import { retryOnce } from '../libraryCalls';
import type { AndroidContext, AndroidTarget } from './AndroidContext';
import { prepareCancellation } from './cancellation';
import { canHaveExceptions, DAYS_PER_13_MONTHS, isFirstOccurrence, isRecurringRow } from './classification';
import { planCancellations, planSplit } from './guards';
import { listSeries } from './reading';
import { commitRemoval, createRowRemoval } from './removal';
import { createCopyInput, createNewInput, createUpdateInput, updateRow } from './rows';
import { createTruncation, splitSeries } from './split';
import { canMove, canReplaceOccurrence } from './support';

const EXCEPTION_SEARCH_DAY_COUNT = 3 * DAYS_PER_13_MONTHS;

function createSystemAppError(operation: string, { kind, event }: AndroidTarget): SystemAppRequiredError {
  return new SystemAppRequiredError(`${operation} is not lossless for ${kind} ${event.key}`);
}

export async function createEvent(context: AndroidContext, newEvent: NewEvent): Promise<CalendarEvent> {
  const { calendarId } = newEvent;
  const input = createNewInput(context, newEvent);
  const id = await context.library.createEventAsync(calendarId, input);
  return requireCalendarEvent({ ...input, id, calendarId }, ANDROID_ALL_DAY_ENCODING);
}

/** The library ignores `calendarId` in an update. */
async function moveEvent(context: AndroidContext, target: AndroidTarget, calendarId: string, changes: EventChanges) {
  if (!(await canMove(context, target))) throw createSystemAppError('Changing the calendar', target);
  const copyId = await context.library.createEventAsync(calendarId, createCopyInput(context, target, changes));
  await commitRemoval(context, createRowRemoval(context, target.row.id), copyId);
}

async function replaceOccurrence(context: AndroidContext, target: AndroidTarget, changes: EventChanges) {
  if (!(await canReplaceOccurrence(context, target))) throw createSystemAppError('Editing one occurrence', target);
  const { calendarId, rawStartDate } = target.event;
  const cancellation = await prepareCancellation(context, target, [parseInstant(rawStartDate)]);
  const copyId = await context.library.createEventAsync(calendarId, createCopyInput(context, target, changes));
  await commitRemoval(context, cancellation, copyId);
}

async function updateFutureOccurrences(context: AndroidContext, target: AndroidTarget, changes: EventChanges) {
  if (isFirstOccurrence(target) && !changes.schedule) {
    return updateRow(context, target.row.id, createUpdateInput(context, target.row, changes));
  }
  const plan = await planSplit(context, target);
  if (!plan) throw createSystemAppError('Editing future occurrences', target);
  return splitSeries(context, target, plan, changes);
}

export async function updateOccurrence(
  context: AndroidContext,
  target: AndroidTarget,
  changes: EventChanges,
  scope: WriteScope,
): Promise<void> {
  const { kind, row } = target;
  if (changes.calendarId !== undefined) return moveEvent(context, target, changes.calendarId, changes);
  if (kind === 'series' && scope === 'thisEvent') return replaceOccurrence(context, target, changes);
  if (kind === 'series') return updateFutureOccurrences(context, target, changes);
  if (kind === 'exception' && (scope === 'futureEvents' || isRecurringRow(row))) {
    throw createSystemAppError(`Editing with scope ${scope}`, target);
  }
  return updateRow(context, row.id, createUpdateInput(context, row, changes));
}

async function deleteSeries(context: AndroidContext, { row, event }: AndroidTarget) {
  const { firstDay } = getScheduleRange(event.schedule);
  const { exceptions } = await listSeries(context, row, {
    firstDay: addDays(firstDay, -DAYS_PER_13_MONTHS),
    lastDay: addDays(firstDay, EXCEPTION_SEARCH_DAY_COUNT),
  });
  await commitRemoval(context, createRowRemoval(context, row.id));
  for (const { id } of exceptions) {
    // The call also rejects when the provider has already deleted the exception together with its series.
    await retryOnce(() => context.library.deleteEventAsync(id)).catch(() => undefined);
  }
}

async function deleteFutureOccurrences(context: AndroidContext, target: AndroidTarget) {
  if (isFirstOccurrence(target)) return deleteSeries(context, target);
  const starts = await planCancellations(context, target);
  if (starts) return commitRemoval(context, await prepareCancellation(context, target, starts));
  const plan = await planSplit(context, target);
  if (!plan) throw createSystemAppError('Deleting future occurrences', target);
  return commitRemoval(context, createTruncation(context, target, plan));
}

export async function deleteOccurrence(context: AndroidContext, target: AndroidTarget, scope: WriteScope) {
  const { kind, row, event } = target;
  if (kind === 'single') return commitRemoval(context, createRowRemoval(context, row.id));
  // Deleting an exception's row can restore the occurrence that it replaced.
  if (kind === 'exception') throw createSystemAppError('Deleting', target);
  if (scope === 'futureEvents') return deleteFutureOccurrences(context, target);
  if (!canHaveExceptions(target)) throw createSystemAppError('Deleting one occurrence', target);
  return commitRemoval(context, await prepareCancellation(context, target, [parseInstant(event.rawStartDate)]));
}
