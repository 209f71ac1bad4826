import { screen } from '@testing-library/react-native';

import { addDays, containsDay, SUPPORTED_RANGE, type Day } from '@/domain/dates/day';
import { getScheduleRange, type CalendarEvent } from '@/domain/events/calendarEvent';

import { createRandom } from '../testing/createRandom';
import { createAllDayEvent, createTimedEvent } from '../testing/fixtures';
import { advanceTime, renderApp } from '../testing/renderApp';
import { pressButton, pressTestId } from '../testing/userActions';
import { ALL_CALENDARS, DEVICE_STEPS, setAccess } from './deviceSteps';
import { USER_STEPS } from './userSteps';
import { MAX_READ_DELAY_MS, type Walk } from './Walk';

const ACTION_COUNT = 2000;
const STEPS_PER_CHECK = 20;
const SEED = Number(process.env.SEED ?? (process.env.EXPO_OS === 'ios' ? 1 : 2));

function createInitialEvents(random: Walk['random']) {
  return Array.from({ length: 150 }, (_, index) => {
    const day = addDays('2027-04-14', random.getInteger(-60, 120));
    const overrides = { calendarId: random.pick(ALL_CALENDARS).id };
    const title = `Initial#${index}#`;
    return index % 4 === 0
      ? createAllDayEvent(title, day, addDays(day, random.getInteger(0, 9)), overrides)
      : createTimedEvent(title, `${day}T10:00`, `${day}T11:00`, overrides);
  });
}

async function startWalk() {
  const random = createRandom(SEED);
  const events = createInitialEvents(random);
  const app = await renderApp({ calendars: ALL_CALENDARS, events });
  const { calendarStore } = app;
  const listEvents = calendarStore.listEvents;

  // Each read takes a different time, so replies arrive out of order.
  calendarStore.listEvents = (...parameters) => {
    calendarStore.setReadDelay(random.pick([0, 0, 30, 150, MAX_READ_DELAY_MS]));
    return listEvents(...parameters);
  };

  async function listStoredEvents(calendarIds: string[]) {
    calendarStore.setReadDelay(0);
    return (await listEvents(calendarIds, SUPPORTED_RANGE)).events;
  }

  const expectedTitles = new Set(events.map(({ title }) => title));
  const walk: Walk = {
    app,
    random,
    actionCount: 0,
    expectedTitles,
    hiddenCalendarIds: new Set(),
    calendars: ALL_CALENDARS,
    hasAccess: true,
  };
  return { walk, listStoredEvents };
}

/** Ends the faults. It reloads only as a user would have to: after restoring access, or by Retry when an error shows. */
async function recover(walk: Walk) {
  walk.app.calendarStore.setShouldFailReads(false);
  walk.app.calendarStore.setShouldFailWrites(false);
  if (!walk.hasAccess) await setAccess(walk, true);
  await pressTestId('view-month');
  await advanceTime(3 * MAX_READ_DELAY_MS);
  if (screen.queryByRole('button', { name: 'Retry' })) await pressButton('Retry');
  await advanceTime(3 * MAX_READ_DELAY_MS);
}

function expectPageToShow(events: CalendarEvent[]) {
  const cells = screen.getAllByTestId(/^date-cell-/);
  expect(cells).toHaveLength(42);
  for (const { props } of cells) {
    const day: Day = props.testID.replace('date-cell-', '');
    const expectedTitles = events
      .filter(({ schedule }) => containsDay(getScheduleRange(schedule), day))
      .map(({ title }) => title);
    expect([day, (props['aria-label'].match(/\w+#\d+#/g) ?? []).sort()]).toEqual([day, expectedTitles.sort()]);
  }
}

test(`${ACTION_COUNT} random actions under faults leave no stale page and exactly the confirmed writes`, async () => {
  const { walk, listStoredEvents } = await startWalk();
  const { random } = walk;

  while (walk.actionCount < ACTION_COUNT) {
    for (let step = 0; step < STEPS_PER_CHECK; step++) {
      await random.pick(random.getInteger(0, 5) === 0 ? DEVICE_STEPS : USER_STEPS)(walk);
      expect(screen.getByTestId('planner-pager')).toBeOnTheScreen();
    }
    await recover(walk);
    expectPageToShow(
      await listStoredEvents(walk.calendars.map(({ id }) => id).filter((id) => !walk.hiddenCalendarIds.has(id))),
    );
    // The mocked native modules record every call.
    jest.clearAllMocks();
  }

  walk.app.calendarStore.setCalendars(ALL_CALENDARS);
  const storedEvents = await listStoredEvents(ALL_CALENDARS.map(({ id }) => id));
  expect(storedEvents.map(({ title }) => title).sort()).toEqual([...walk.expectedTitles].sort());
}, 1_200_000);
