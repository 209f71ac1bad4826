// The provider links a cancellation to its series by the series' sync id. If the series has none yet, the provider
// stores the cancellation, stops listing the whole series, and applies the cancellation after the upload. The library
// exposes neither the sync id nor the stored cancellation, so this can be neither foreseen nor undone.
import { addDays } from '@/domain/dates/day';
import { getLocalDay, type Instant } from '@/domain/dates/instant';

import { formatInstant } from '../eventMapping';
import { retryOnce } from '../libraryCalls';
import type { AndroidContext, AndroidTarget } from './AndroidContext';
import { DAYS_PER_13_MONTHS } from './classification';
import { listSeries } from './reading';
import { compareStarts, type Removal } from './removal';
import { createCopyInput } from './rows';

/**
 * Deleting any recurring row makes the provider expand all series again, so this creates one and deletes it. An update
 * of the hidden series would have to include its rule, which the library cannot write without loss.
 */
async function rebuildInstances(context: AndroidContext, target: AndroidTarget): Promise<void> {
  const temporaryId = await context.library.createEventAsync(target.event.calendarId, {
    ...createCopyInput(context, target, {}),
    recurrenceRule: { frequency: 'daily', interval: 1, occurrence: 1 },
  });
  await retryOnce(() => context.library.deleteEventAsync(temporaryId));
}

/** Prepares to cancel the occurrences at `starts`. The library reports success whatever the provider did. */
export async function prepareCancellation(
  context: AndroidContext,
  target: AndroidTarget,
  starts: Instant[],
): Promise<Removal> {
  const { row } = target;
  const range = {
    firstDay: addDays(getLocalDay(Math.min(...starts)), -DAYS_PER_13_MONTHS),
    lastDay: addDays(getLocalDay(Math.max(...starts)), DAYS_PER_13_MONTHS),
  };
  const listStarts = async () => (await listSeries(context, row, range)).starts;
  const originalStarts = await listStarts();
  const expectedStarts = originalStarts.filter((start) => !starts.includes(start));
  let wasAccepted = false;
  return {
    async remove() {
      // Latest first, so that the selected occurrence still exists for a retry if the sequence stops.
      for (const start of [...starts].reverse()) {
        await retryOnce(() => context.library.deleteEventAsync(row.id, { instanceStartDate: formatInstant(start) }));
        wasAccepted = true;
      }
    },
    async getOutcome() {
      const listedStarts = await listStarts();
      if (expectedStarts.some((start) => !listedStarts.includes(start))) {
        // If this fails, the series stays hidden until the provider next expands it. The outcome is the same.
        await rebuildInstances(context, target).catch(() => undefined);
        return 'deferred';
      }
      const outcome = compareStarts(listedStarts, originalStarts, expectedStarts);
      return outcome === 'unchanged' && wasAccepted ? 'deferred' : outcome;
    },
  };
}
