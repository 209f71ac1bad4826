import { screen } from '@testing-library/react-native';

import * as formatterModule from '@/shared/i18n/createFormatter';
import { createTimedEvent } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { closeSettings, openSettings } from '@dev/testing/settingsActions';
import { getDateCellLabel, pressButton, pressTestId, swipePage } from '@dev/testing/userActions';
import { getVisiblePage } from '@dev/testing/visiblePage';

const UNRENDERABLE_TITLE = 'Unrenderable';

const createUnrenderableEvent = (day: string) => createTimedEvent(UNRENDERABLE_TITLE, `${day}T10:00`, `${day}T11:00`);

beforeAll(() => {
  const { createFormatter } = formatterModule;
  jest.spyOn(formatterModule, 'createFormatter').mockImplementation((...options) => ({
    ...createFormatter(...options),
    // Every view formats each title that it draws.
    formatEventTitle(title) {
      if (title === UNRENDERABLE_TITLE) throw new Error('Injected render failure');
      return title;
    },
  }));
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

/** July is drawn, as a neighbour, once the planner reaches June. */
async function swipeToFailingPage() {
  const device = await renderApp({ events: [createUnrenderableEvent('2027-07-20')] });
  await swipePage('left', 2);
  return device;
}

test('a page that throws is replaced by the error screen', async () => {
  await swipeToFailingPage();
  expect(screen.getByRole('heading', { name: 'This page would not open' })).toBeOnTheScreen();
});

test('Back to today leaves the page that throws', async () => {
  await swipeToFailingPage();
  await pressButton('Back to today');
  expect(getVisiblePage().title).toBe('April 2027');
});

test('paging works after a recovery', async () => {
  await swipeToFailingPage();
  await pressButton('Back to today');
  await swipePage('right');
  expect(getVisiblePage().title).toBe('March 2027');
});

test('a relaunch after a recovery does not restore the page that throws', async () => {
  const { relaunch } = await swipeToFailingPage();
  await pressButton('Back to today');
  await relaunch();
  expect(getVisiblePage().title).toBe('April 2027');
});

test("when today's month throws, Back to today opens today's day", async () => {
  await renderApp({ events: [createUnrenderableEvent('2027-04-25')] });
  await pressButton('Back to today');
  expect(screen.getByTestId('day-heading-2027-04-14')).toBeOnTheScreen();
});

test('when every view throws, the planner opens without events so that the calendar can be hidden', async () => {
  const standup = createTimedEvent('Standup', '2027-04-15T10:00', '2027-04-15T10:30', { calendarId: 'work' });
  await renderApp({ events: [createUnrenderableEvent('2027-04-14'), standup] });
  await pressButton('Back to today');
  await pressButton('Open without events');
  await openSettings();
  await pressTestId('calendar-toggle-personal');
  await closeSettings();
  await pressTestId('view-month');
  expect(getDateCellLabel('2027-04-15')).toContain('Standup');
});
