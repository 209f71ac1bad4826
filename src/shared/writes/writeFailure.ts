import { EventNotFoundError, IncompleteWriteError, SystemAppRequiredError } from '@/services/calendar/CalendarStore';

/** Only `failed` is safe to repeat as it is. */
export type WriteFailure = 'failed' | 'notFound' | 'systemApp' | 'incomplete';

function getWriteFailure(error: unknown): WriteFailure {
  if (error instanceof EventNotFoundError) return 'notFound';
  if (error instanceof SystemAppRequiredError) return 'systemApp';
  return error instanceof IncompleteWriteError ? 'incomplete' : 'failed';
}

/** Resolves to null when `write` succeeds. */
export const catchWriteFailure = (write: Promise<unknown>): Promise<WriteFailure | null> =>
  write.then(() => null, getWriteFailure);
