// Android has no transaction across library calls. A sequence therefore creates its copy first and removes the
// original last, and deletes the copy again only after a read has shown that the original is still there.
import { addDays } from '@/domain/dates/day';
import { getLocalDay, type Instant } from '@/domain/dates/instant';

import { IncompleteWriteError, SystemAppRequiredError } from '../CalendarStore';
import { formatInstant, getRawDate } from '../eventMapping';
import { findLibraryEvent, retryOnce } from '../libraryCalls';
import type { AndroidContext, AndroidTarget } from './AndroidContext';
import { DAYS_PER_13_MONTHS } from './classification';
import { areStartsEqual, listSeries } from './reading';
import { createRetainedInput, updateRow } from './rows';

type RemovalOutcome = 'removed' | 'unchanged' | 'unexpected';

/** The last step of a sequence, and the read that shows its effect. */
export type Removal = { remove(): Promise<unknown>; getOutcome(): Promise<RemovalOutcome> };

export function compareStarts(listed: Instant[], original: Instant[], expected: Instant[]): RemovalOutcome {
  if (areStartsEqual(listed, expected)) return 'removed';
  return areStartsEqual(listed, original) ? 'unchanged' : 'unexpected';
}

export async function discardCopy({ library }: AndroidContext, copyId: string): Promise<void> {
  await retryOnce(() => library.deleteEventAsync(copyId)).catch((cause: unknown) => {
    throw new IncompleteWriteError(`The original is intact, but its copy ${copyId} could not be deleted`, { cause });
  });
}

/** Runs `removal`. `copyId` is the event that replaces the original, if there is one. */
export async function commitRemoval(context: AndroidContext, removal: Removal, copyId?: string): Promise<void> {
  const failure = await removal.remove().then(
    () => null,
    (error: unknown) => ({ error }),
  );
  const outcome = await retryOnce(removal.getOutcome).catch(() => 'unknown');
  if (outcome === 'removed' || (outcome === 'unknown' && !failure)) return;
  if (outcome !== 'unchanged') {
    throw new IncompleteWriteError(`The outcome of a removal is ${outcome}`, { cause: failure?.error });
  }
  if (copyId !== undefined) await discardCopy(context, copyId);
  throw failure ? failure.error : new SystemAppRequiredError('The provider accepted a removal but did not apply it');
}

export function createRowRemoval({ library }: AndroidContext, id: string): Removal {
  return {
    remove: () => library.deleteEventAsync(id),
    getOutcome: async () => ((await findLibraryEvent(library, id)) ? 'unchanged' : 'removed'),
  };
}

/** Prepares to cancel the occurrences at `starts`. The library reports success whatever the provider did. */
export async function prepareCancellation(
  context: AndroidContext,
  { row }: AndroidTarget,
  starts: Instant[],
): Promise<Removal> {
  const range = {
    firstDay: addDays(getLocalDay(Math.min(...starts)), -DAYS_PER_13_MONTHS),
    lastDay: addDays(getLocalDay(Math.max(...starts)), DAYS_PER_13_MONTHS),
  };
  const listStarts = async () => (await listSeries(context, row, range)).starts;
  const originalStarts = await listStarts();
  const expectedStarts = originalStarts.filter((start) => !starts.includes(start));
  return {
    async remove() {
      // Latest first, so that the selected occurrence still exists for a retry if the sequence stops.
      for (const start of [...starts].reverse()) {
        await retryOnce(() => context.library.deleteEventAsync(row.id, { instanceStartDate: formatInstant(start) }));
      }
    },
    async getOutcome() {
      let listedStarts = await listStarts();
      if (expectedStarts.some((start) => !listedStarts.includes(start))) {
        // An exception to a series with no sync id can hide the series. Writing its own start expands it again.
        await updateRow(context, row.id, { ...createRetainedInput(row), startDate: getRawDate(row.startDate) });
        listedStarts = await listStarts();
      }
      return compareStarts(listedStarts, originalStarts, expectedStarts);
    },
  };
}
