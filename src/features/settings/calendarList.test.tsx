import { screen, within } from '@testing-library/react-native';

import { createManyCalendars } from '@dev/testing/createManyCalendars';
import { HOLIDAY_CALENDAR, PERSONAL_CALENDAR, WORK_CALENDAR } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { openSettings } from '@dev/testing/settingsActions';
import { pressButton, pressTestId } from '@dev/testing/userActions';

const getSectionTitles = () =>
  screen.getAllByRole('heading', { name: /^(Calendars to show|General)$/ }).map((heading) => heading.props.children);

test('calendars are grouped under their account', async () => {
  await renderApp({ calendars: [PERSONAL_CALENDAR, WORK_CALENDAR, { ...PERSONAL_CALENDAR, id: 'family' }] });
  await openSettings();
  const accounts = screen.getAllByTestId('calendar-account').map((element) => {
    const account = within(element);
    return [account.getByRole('heading').props.children, account.getAllByRole('switch').length];
  });
  expect(accounts).toEqual([
    ['iCloud', 2],
    ['Office', 1],
  ]);
});

test('a calendar with no name and no account is still labelled', async () => {
  await renderApp({ calendars: [{ ...PERSONAL_CALENDAR, title: '', source: '' }] });
  await openSettings();
  expect(screen.getByTestId('calendar-account')).toHaveTextContent('On this phone(Unnamed calendar)');
});

test('a holiday calendar is marked', async () => {
  await renderApp({ calendars: [PERSONAL_CALENDAR, HOLIDAY_CALENDAR] });
  await openSettings();
  expect(screen.getByTestId('calendar-toggle-holidays')).toHaveAccessibleName('Holidays in Japan, Holiday calendar');
});

test('a holiday calendar that is switched on warns of duplicates', async () => {
  await renderApp({ calendars: [PERSONAL_CALENDAR, HOLIDAY_CALENDAR] });
  await openSettings();
  await pressTestId('calendar-toggle-holidays');
  expect(screen.getByTestId('calendar-toggle-holidays')).toHaveTextContent(/Holidays may show twice/);
});

test('a calendar that the system app hides says why it shows no events', async () => {
  await renderApp({ calendars: [{ ...WORK_CALENDAR, isHiddenBySystem: true }] });
  await openSettings();
  expect(screen.getByTestId('calendar-toggle-work')).toHaveTextContent(/Turned off in your phone’s calendar app/);
});

test('a short list comes before the other settings', async () => {
  await renderApp();
  await openSettings();
  expect(getSectionTitles()).toEqual(['Calendars to show', 'General']);
});

test('a list of 60 calendars comes after the other settings', async () => {
  await renderApp({ calendars: createManyCalendars(60) });
  await openSettings();
  expect(getSectionTitles()).toEqual(['General', 'Calendars to show']);
});

test("switching one of 60 calendars off updates its account's count", async () => {
  await renderApp({ calendars: createManyCalendars(60) });
  await openSettings();
  await pressTestId('calendar-toggle-team-60');
  expect(screen.getByText('14 of 15 shown')).toBeOnTheScreen();
});

test('before access is asked for, Allow loads the list', async () => {
  await renderApp({ permission: 'undetermined' });
  await pressButton('Not now');
  await openSettings();
  await pressButton('Allow');
  expect(screen.getByTestId('calendar-toggle-work')).toBeChecked();
});

test('access that is revoked while Settings is open replaces the list with Open Settings', async () => {
  const { calendarStore, returnToForeground } = await renderApp();
  await openSettings();
  await returnToForeground(() => calendarStore.setPermission('denied'));
  expect(screen.queryByTestId('calendar-toggle-work')).toBeNull();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('after a failed read, Retry loads the list', async () => {
  const { calendarStore } = await renderApp({ shouldFailReads: true });
  await openSettings();
  calendarStore.setShouldFailReads(false);
  await pressButton('Retry');
  expect(screen.getByTestId('calendar-toggle-work')).toBeChecked();
});

test('a phone with no calendars says how to add one', async () => {
  await renderApp({ calendars: [] });
  await openSettings();
  expect(screen.getByText('This phone has no calendars. Add one in its calendar app.')).toBeOnTheScreen();
});
