// Changes that happen to the device. The app learns of those that need it on its return to the foreground.
import { screen } from '@testing-library/react-native';

import { addDays } from '@/domain/dates/day';
import { createInstant, getLocalDay } from '@/domain/dates/instant';

import { createAllDayEvent, PERSONAL_CALENDAR, WORK_CALENDAR } from '../testing/fixtures';
import { advanceTime } from '../testing/renderApp';
import { pressTestId } from '../testing/userActions';
import type { Walk, WalkStep } from './Walk';

export const SHARED_CALENDAR = { ...WORK_CALENDAR, id: 'shared', title: 'Shared' };
export const ALL_CALENDARS = [PERSONAL_CALENDAR, WORK_CALENDAR, SHARED_CALENDAR];

export async function setAccess(walk: Walk, hasAccess: boolean) {
  walk.hasAccess = hasAccess;
  await walk.app.returnToForeground(() => walk.app.calendarStore.setPermission(hasAccess ? 'granted' : 'denied'));
  if (screen.queryByTestId('skip-button')) await pressTestId('skip-button');
}

const changeAccess: WalkStep = (walk) => setAccess(walk, !walk.hasAccess || walk.random.getInteger(0, 1) === 0);

const changeReadFailures: WalkStep = async ({ app, random }) =>
  app.calendarStore.setShouldFailReads(random.getInteger(0, 1) === 0);

const changeWriteFailures: WalkStep = async ({ app, random }) =>
  app.calendarStore.setShouldFailWrites(random.getInteger(0, 1) === 0);

const addExternalEvent: WalkStep = (walk) => {
  const title = `External#${walk.actionCount++}#`;
  const day = addDays(getLocalDay(Date.now()), walk.random.getInteger(-20, 40));
  walk.expectedTitles.add(title);
  return walk.app.returnToForeground(() => walk.app.calendarStore.addExternalEvent(createAllDayEvent(title, day)));
};

const addOrRemoveCalendar: WalkStep = async (walk) => {
  walk.calendars = walk.calendars === ALL_CALENDARS ? [PERSONAL_CALENDAR, WORK_CALENDAR] : ALL_CALENDARS;
  walk.app.calendarStore.setShouldFailReads(false);
  walk.app.calendarStore.setCalendars(walk.calendars);
  await setAccess(walk, true);
  // The app forgets a calendar that has gone, so it is visible when it returns.
  walk.hiddenCalendarIds.delete(SHARED_CALENDAR.id);
};

const passMidnight: WalkStep = () => {
  jest.setSystemTime(createInstant(addDays(getLocalDay(Date.now()), 1)) - 1000);
  return advanceTime(61_000);
};

export const DEVICE_STEPS: WalkStep[] = [
  changeAccess,
  changeReadFailures,
  changeWriteFailures,
  addExternalEvent,
  addOrRemoveCalendar,
  passMidnight,
];
