import { ANDROID_ALARM_ENCODING, summarizeAlarms } from '../alarms';
import type { EventDetails, WriteSupport } from '../CalendarStore';
import type { AndroidContext, AndroidTarget } from './AndroidContext';
import { canHaveExceptions, hasGuests, isFirstOccurrence, isRecurringRow } from './classification';
import { planCancellations, planSplit } from './guards';

type Support = Pick<EventDetails, 'editSupport' | 'deleteSupport'>;

const toSupport = (isSupported: boolean): WriteSupport => (isSupported ? 'supported' : 'systemApp');

/** A copy has no guests and the library cannot carry their invitations over. */
export async function canMove(context: AndroidContext, target: AndroidTarget): Promise<boolean> {
  return target.kind === 'single' && !(await hasGuests(context, target));
}

export async function canReplaceOccurrence(context: AndroidContext, target: AndroidTarget): Promise<boolean> {
  return canHaveExceptions(target) && !(await hasGuests(context, target));
}

async function getSeriesSupport(context: AndroidContext, target: AndroidTarget): Promise<Support> {
  const isFirst = isFirstOccurrence(target);
  const canSplit = (await planSplit(context, target)) !== null;
  const canDeleteFuture = isFirst || canSplit || (await planCancellations(context, target)) !== null;
  return {
    editSupport: {
      thisEvent: toSupport(await canReplaceOccurrence(context, target)),
      futureEvents: isFirst && !canSplit ? 'textOnly' : toSupport(canSplit),
    },
    deleteSupport: { thisEvent: toSupport(canHaveExceptions(target)), futureEvents: toSupport(canDeleteFuture) },
  };
}

function getRowSupport({ kind, row }: AndroidTarget): Support {
  return {
    editSupport: { thisEvent: toSupport(!isRecurringRow(row)), futureEvents: 'notApplicable' },
    deleteSupport: { thisEvent: toSupport(kind === 'single'), futureEvents: 'notApplicable' },
  };
}

export async function getDetails(context: AndroidContext, target: AndroidTarget): Promise<EventDetails> {
  return {
    event: target.event,
    isRecurring: target.kind !== 'single',
    ...summarizeAlarms(target.row.alarms, ANDROID_ALARM_ENCODING),
    ...(target.kind === 'series' ? await getSeriesSupport(context, target) : getRowSupport(target)),
    canChangeCalendar: await canMove(context, target),
    canChangeAllDayForFutureEvents: false,
  };
}
