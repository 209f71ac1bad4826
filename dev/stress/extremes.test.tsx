import { screen } from '@testing-library/react-native';

import { createManyCalendars } from '../testing/createManyCalendars';
import { listStoredEvents, pressTestIds, typeText } from '../testing/eventActions';
import { createAllDayEvent, createTimedEvent } from '../testing/fixtures';
import { renderApp } from '../testing/renderApp';
import { getDateCellLabel, pressTestId, swipePage } from '../testing/userActions';
import { getVisiblePage } from '../testing/visiblePage';

const createMeeting = (title: string, overrides?) =>
  createTimedEvent(title, '2027-04-14T10:00', '2027-04-14T11:00', overrides);

const CROWDED_DAY = Array.from({ length: 200 }, (_, index) => createMeeting(`Booking ${index}`));

test.each([
  ['month', '+197'],
  ['week', '+198'],
  ['day', '+197'],
])('with 200 events on one day, the %s view counts those it does not draw', async (view, expectedCount) => {
  await renderApp({ events: CROWDED_DAY });
  await pressTestId(`view-${view}`);
  expect(getVisiblePage().findDrawnTexts(expectedCount)).toHaveLength(1);
});

test('with 200 events on one day, the list mounts only the rows near the screen', async () => {
  await renderApp({ events: CROWDED_DAY });
  await pressTestId('view-list');
  expect(screen.getAllByTestId(/^event-Booking/).length).toBeLessThan(40);
});

test('the 60th calendar can be hidden', async () => {
  await renderApp({ calendars: createManyCalendars(60), events: [createMeeting('Review', { calendarId: 'team-60' })] });
  expect(getDateCellLabel('2027-04-14')).toContain('Review');
  await pressTestIds('settings-button', 'calendar-toggle-team-60', 'back-button');
  expect(getDateCellLabel('2027-04-14')).not.toContain('Review');
});

test('a ten-year event is one bar in each week of a month in its middle', async () => {
  await renderApp({ events: [createAllDayEvent('Mortgage', '2022-01-01', '2031-12-31')] });
  await swipePage('left', 5);
  expect(getVisiblePage().findDrawnTexts('Mortgage')).toHaveLength(6);
});

test('a page draws only the start of a 5,000-character title', async () => {
  await renderApp({ events: [createMeeting('long', { title: '長'.repeat(5000) })] });
  expect(getVisiblePage().findDrawnTexts('長'.repeat(4))).toHaveLength(1);
});

test('a 5,000-character title and 100 KB of notes survive a change of location', async () => {
  const texts = { title: 'T'.repeat(5000), notes: 'note '.repeat(20_000) };
  const { calendarStore } = await renderApp({ events: [createMeeting('long', texts)] });
  await pressTestIds('view-day', 'event-long', 'edit-button');
  await typeText('location-input', 'Room 2');
  await pressTestId('save-button');
  expect(await listStoredEvents(calendarStore)).toMatchObject([{ ...texts, location: 'Room 2' }]);
});

test('an event that ends before it starts shows at its start', async () => {
  await renderApp({ events: [createTimedEvent('Reversed', '2027-04-14T10:00', '2027-04-12T09:00')] });
  await pressTestId('view-day');
  expect(screen.getByTestId('event-Reversed')).toHaveAccessibleName('Reversed, 10:00');
});
