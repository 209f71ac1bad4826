import { groupCalendarsByAccount } from './calendarAccounts';
import type { DeviceCalendar } from './deviceCalendar';

function createCalendar(source: string, title: string, allowsModifications = true): DeviceCalendar {
  const flags = { isHolidayLike: false, isSystemDefault: false, isHiddenBySystem: false };
  return { id: title, title, source, color: '#4A86E0', allowsModifications, ...flags };
}

const listTitles = (calendars: DeviceCalendar[]) =>
  groupCalendarsByAccount(calendars).map((account) => account.calendars.map(({ title }) => title));

test('an account with only read-only calendars comes last', () => {
  expect(listTitles([createCalendar('A', 'Feed', false), createCalendar('B', 'Home')])).toEqual([['Home'], ['Feed']]);
});

test('read-only calendars come last within their account', () => {
  expect(listTitles([createCalendar('A', 'Feed', false), createCalendar('A', 'Home')])).toEqual([['Home', 'Feed']]);
});

test('numbers in titles sort by value', () => {
  expect(listTitles([createCalendar('A', 'Room 10'), createCalendar('A', 'Room 2')])).toEqual([['Room 2', 'Room 10']]);
});
