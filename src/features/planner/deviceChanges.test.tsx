import { screen } from '@testing-library/react-native';

import { createAllDayEvent } from '@dev/testing/fixtures';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { getDateCellLabel, pressButton, pressTestId, swipePage } from '@dev/testing/userActions';
import { getVisiblePage } from '@dev/testing/visiblePage';

test('an event added by another app shows on return to the foreground', async () => {
  const { calendarStore, returnToForeground } = await renderApp();
  await returnToForeground(() => calendarStore.addExternalEvent(createAllDayEvent('Picnic', '2027-04-20')));
  expect(getDateCellLabel('2027-04-20')).toContain('Picnic');
});

test('a change in a cached month shows when its page is reached', async () => {
  const { calendarStore, returnToForeground } = await renderApp({
    events: [createAllDayEvent('Removed', '2027-06-20')],
  });
  await returnToForeground(() => calendarStore.removeExternalEvent('Removed'));
  await swipePage('left', 2);
  expect(getDateCellLabel('2027-06-20')).not.toContain('Removed');
});

test('Today is disabled while today is visible', async () => {
  await renderApp();
  expect(screen.getByTestId('today-button')).toBeDisabled();
  await swipePage('left');
  expect(screen.getByTestId('today-button')).toBeEnabled();
});

test('Today moves at midnight', async () => {
  await renderApp({ now: '2027-04-30T23:59:30' });
  await advanceTime(31_000);
  await pressTestId('today-button');
  expect(getVisiblePage().title).toBe('May 2027');
});

test('a planner left on today opens on the new today the next morning', async () => {
  const { returnToForeground } = await renderApp();
  await pressTestId('view-day');
  await returnToForeground(() => jest.setSystemTime(new Date('2027-04-15T07:00')));
  expect(screen.getByTestId('day-heading-2027-04-15')).toBeOnTheScreen();
});

test('a time zone change restarts the app', async () => {
  const { services, locale, returnToForeground } = await renderApp();
  await returnToForeground();
  expect(services.device.reloadApp).not.toHaveBeenCalled();
  await returnToForeground(() => (locale.timeZone = 'America/Los_Angeles'));
  expect(services.device.reloadApp).toHaveBeenCalledTimes(1);
});

test('the restart after a time zone change waits until the editor closes', async () => {
  const { services, locale, returnToForeground } = await renderApp();
  await pressTestId('add-event-button');
  await returnToForeground(() => (locale.timeZone = 'America/Los_Angeles'));
  expect(services.device.reloadApp).not.toHaveBeenCalled();
  await pressButton('Cancel');
  expect(services.device.reloadApp).toHaveBeenCalledTimes(1);
});

test('a launch on the same day restores the view and the date', async () => {
  const { relaunch } = await renderApp();
  await pressTestId('view-day');
  await swipePage('left');
  await relaunch();
  expect(screen.getByTestId('day-heading-2027-04-15')).toBeOnTheScreen();
});

test('a launch on a later day restores the view and shows today', async () => {
  const { relaunch } = await renderApp();
  await pressTestId('view-day');
  await swipePage('left');
  jest.setSystemTime(new Date('2027-04-20T09:00'));
  await relaunch();
  expect(screen.getByTestId('day-heading-2027-04-20')).toBeOnTheScreen();
});
