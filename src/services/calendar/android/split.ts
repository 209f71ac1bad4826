import { addDays, SUPPORTED_RANGE } from '@/domain/dates/day';
import { getLocalDay, type Instant } from '@/domain/dates/instant';
import type { EventChanges } from '@/domain/events/eventChanges';

import type { RuleInput } from '../CalendarLibrary';
import { SystemAppRequiredError } from '../CalendarStore';
import { formatInstant, getRawDate, parseInstant } from '../eventMapping';
import type { AndroidContext, AndroidTarget } from './AndroidContext';
import { DAYS_PER_13_MONTHS, isFirstOccurrence } from './classification';
import { expandRule, limitToRange, type SplitPlan, type VisibleRule } from './guards';
import { areStartsEqual, listSeries } from './reading';
import { commitRemoval, compareStarts, createRowRemoval, discardCopy, type Removal } from './removal';
import { createCopyInput, createRetainedInput, updateRow } from './rows';

function encodeRule({ frequency, interval, count, until }: VisibleRule): RuleInput {
  if (until !== null) return { frequency, interval, endDate: formatInstant(until) };
  return count === null ? { frequency, interval } : { frequency, interval, occurrence: count };
}

/** Returns the rule of a series at `newStart` that has as many occurrences as were left at `splitStart`. */
function getRemainingRule({ rule, starts }: SplitPlan, splitStart: Instant, newStart: Instant): VisibleRule {
  if (rule.count !== null) return { ...rule, count: rule.count - starts.indexOf(splitStart) };
  if (rule.until === null || newStart === splitStart || getLocalDay(rule.until) > SUPPORTED_RANGE.lastDay) return rule;
  // With the same UNTIL, a later start would lose the last occurrence.
  return { ...rule, until: null, count: expandRule(splitStart, rule, getLocalDay(rule.until)).length };
}

/** Ends the series one second before the target occurrence. */
export function createTruncation(context: AndroidContext, target: AndroidTarget, plan: SplitPlan): Removal {
  const { row, event } = target;
  if (isFirstOccurrence(target)) return createRowRemoval(context, row.id);
  const splitStart = parseInstant(event.rawStartDate);
  return {
    // `endDate` is omitted: the provider rejects a row that has both an end and a duration.
    remove: () =>
      updateRow(context, row.id, {
        ...createRetainedInput(row),
        startDate: getRawDate(row.startDate),
        recurrenceRule: encodeRule({ ...plan.rule, count: null, until: splitStart - 1000 }),
      }),
    async getOutcome() {
      const { starts } = await listSeries(context, row, plan.checkedRange);
      const expectedStarts = plan.starts.filter((start) => start < splitStart);
      return compareStarts(limitToRange(starts, plan.checkedRange), plan.starts, expectedStarts);
    },
  };
}

async function assertExpansion(
  context: AndroidContext,
  series: { id: string; calendarId: string },
  firstStart: Instant,
  rule: VisibleRule,
): Promise<void> {
  const firstDay = getLocalDay(firstStart);
  const range = { firstDay, lastDay: addDays(firstDay, DAYS_PER_13_MONTHS) };
  const { starts } = await listSeries(context, series, range);
  if (!areStartsEqual(limitToRange(starts, range), expandRule(firstStart, rule, range.lastDay))) {
    throw new SystemAppRequiredError(`The provider did not expand new series ${series.id} as its rule specifies`);
  }
}

/** Replaces this and all later occurrences with a new series that has `changes` applied. */
export async function splitSeries(
  context: AndroidContext,
  target: AndroidTarget,
  plan: SplitPlan,
  changes: EventChanges,
): Promise<void> {
  const { calendarId, rawStartDate } = target.event;
  const schedule = changes.schedule ?? target.event.schedule;
  if (schedule.allDay) throw new SystemAppRequiredError('The library cannot write an all-day series');
  const rule = getRemainingRule(plan, parseInstant(rawStartDate), schedule.startDate);
  const input = createCopyInput(context, target, changes);

  // The library stores the duration that a series needs only for a rule with no end, so the end is a second write.
  const recurrenceRule = encodeRule({ ...rule, count: null, until: null });
  const copyId = await context.library.createEventAsync(calendarId, { ...input, recurrenceRule });
  try {
    if (rule.count !== null || rule.until !== null) {
      await updateRow(context, copyId, {
        ...createRetainedInput(target.row, changes.alarms),
        startDate: formatInstant(schedule.startDate),
        recurrenceRule: encodeRule(rule),
      });
    }
    await assertExpansion(context, { id: copyId, calendarId }, schedule.startDate, rule);
  } catch (error) {
    await discardCopy(context, copyId);
    throw error;
  }
  await commitRemoval(context, createTruncation(context, target, plan), copyId);
}
