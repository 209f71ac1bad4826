import type { FixtureCalendar } from '../calendar/fixture';
import type { createRandom } from '../testing/createRandom';
import type { renderApp } from '../testing/renderApp';

/** The state of a random walk: the app, and an independent record of what the user did and was told. */
export type Walk = {
  app: Awaited<ReturnType<typeof renderApp>>;
  random: ReturnType<typeof createRandom>;
  /** The taps, swipes and typed texts so far. */
  actionCount: number;
  /** The events that must exist: the initial and external ones, changed by each write that the app confirmed. */
  expectedTitles: Set<string>;
  hiddenCalendarIds: Set<string>;
  calendars: FixtureCalendar[];
  hasAccess: boolean;
};

export type WalkStep = (walk: Walk) => Promise<unknown>;

/** The longest delay of a read. */
export const MAX_READ_DELAY_MS = 400;
