import { colord } from 'colord';

import type { FixtureCalendar } from '../calendar/fixture';

const ACCOUNT_COUNT = 4;
const HUE_STEP = 47;

/** The ids run from `team-1` to `team-N`. */
export function createManyCalendars(calendarCount: number): FixtureCalendar[] {
  return Array.from({ length: calendarCount }, (_, index) => ({
    id: `team-${index + 1}`,
    title: `Team ${index + 1}`,
    color: colord({ h: (index * HUE_STEP) % 360, s: 60, l: 55 }).toHex(),
    source: `account${(index % ACCOUNT_COUNT) + 1}@example.com`,
    allowsModifications: true,
  }));
}
