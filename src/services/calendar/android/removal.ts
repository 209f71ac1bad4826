// Android has no transaction across library calls. A sequence therefore creates its copy first and removes the
// original last, and deletes the copy again only when the original is known to stay.
import type { Instant } from '@/domain/dates/instant';

import { IncompleteWriteError, SystemAppRequiredError } from '../CalendarStore';
import { findLibraryEvent, retryOnce } from '../libraryCalls';
import type { AndroidContext } from './AndroidContext';
import { areStartsEqual } from './reading';

/** `deferred`: the original is still listed, but the provider may have stored the removal and can apply it later. */
type RemovalOutcome = 'removed' | 'unchanged' | 'deferred' | 'unexpected';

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
