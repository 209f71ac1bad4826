import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { createAllDayEvent } from '@dev/testing/fixtures';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { getResultIds, searchFor } from '@dev/testing/searchActions';
import { pressButton, pressTestId } from '@dev/testing/userActions';

const YOGA = createAllDayEvent('Yoga', '2027-04-20');
const PAST_YOGA = createAllDayEvent('Past yoga', '2026-10-20');

test('a query without a match says so', async () => {
  await renderApp({ events: [YOGA] });
  await searchFor('tennis');
  expect(screen.getByText('No events match in this period.')).toBeOnTheScreen();
});

test('a search that is still reading does not claim that nothing matches', async () => {
  await renderApp({ readDelayMs: 1000 });
  await searchFor('tennis');
  expect(screen.getByText('Looking through your calendars…')).toBeOnTheScreen();
});

test('the first results show before the rest of the period is read', async () => {
  await renderApp({ readDelayMs: 1000, events: [YOGA, PAST_YOGA] });
  await searchFor('yoga');
  await advanceTime(1000);
  expect(getResultIds()).toEqual(['Yoga']);
  await advanceTime(2000);
  expect(getResultIds()).toEqual(['Yoga', 'Past yoga']);
});

test('the field has a selection colour only on iOS, because Android paints it opaque', async () => {
  await renderApp();
  await pressTestId('search-button');
  expect(screen.getByTestId('search-input').props.selectionColor !== undefined).toBe(Platform.OS === 'ios');
});

test('typing reads nothing from the calendar store', async () => {
  const { calendarStore } = await renderApp({ events: [YOGA] });
  await searchFor('y');
  const listEvents = jest.spyOn(calendarStore, 'listEvents');
  await fireEvent.changeText(screen.getByTestId('search-input'), 'yo');
  await advanceTime();
  expect(listEvents).not.toHaveBeenCalled();
});

test('extending the period reads only the added years', async () => {
  const { calendarStore } = await renderApp();
  await searchFor('yoga');
  const listEvents = jest.spyOn(calendarStore, 'listEvents');
  await pressButton('Search more years');
  expect(listEvents.mock.calls.map(([, range]) => range.firstDay)).toEqual([
    '2028-05-01',
    '2025-04-01',
    '2029-05-01',
    '2024-04-01',
  ]);
});

test('results follow a change that another app made', async () => {
  const { calendarStore, returnToForeground } = await renderApp({ events: [YOGA, PAST_YOGA] });
  await searchFor('yoga');
  await returnToForeground(() => calendarStore.removeExternalEvent(YOGA.id));
  expect(getResultIds()).toEqual(['Past yoga']);
});

test('a slow earlier reply does not replace a later one', async () => {
  const { calendarStore, returnToForeground } = await renderApp({ readDelayMs: 5000, events: [YOGA, PAST_YOGA] });
  await searchFor('yoga');
  calendarStore.setReadDelay(0);
  await returnToForeground(() => calendarStore.removeExternalEvent(YOGA.id));
  await advanceTime(6000);
  expect(getResultIds()).toEqual(['Past yoga']);
});

test('Retry recovers from a failed read', async () => {
  const { calendarStore } = await renderApp({ events: [YOGA] });
  calendarStore.setShouldFailReads(true);
  await searchFor('yoga');
  expect(screen.getByText('Your calendar could not be read.')).toBeOnTheScreen();
  calendarStore.setShouldFailReads(false);
  await pressButton('Retry');
  expect(getResultIds()).toEqual(['Yoga']);
});

test('results say that they are incomplete when one range fails', async () => {
  const { calendarStore } = await renderApp({ events: [YOGA, PAST_YOGA] });
  jest.spyOn(calendarStore, 'listEvents').mockRejectedValueOnce(new Error('Read failed'));
  await searchFor('yoga');
  expect(screen.getByText('Some events could not be read, so results may be missing.')).toBeOnTheScreen();
});

test('a partly failed read does not claim that nothing matches', async () => {
  const { calendarStore } = await renderApp({ events: [YOGA, PAST_YOGA] });
  jest.spyOn(calendarStore, 'listEvents').mockRejectedValueOnce(new Error('Read failed'));
  await searchFor('tennis');
  expect(screen.getByText('Some events could not be read, so results may be missing.')).toBeOnTheScreen();
});

test('revoking access removes the results', async () => {
  const { calendarStore, returnToForeground } = await renderApp({ events: [YOGA] });
  await searchFor('yoga');
  await returnToForeground(() => calendarStore.setPermission('denied'));
  expect(screen.getByText('Allow calendar access to search your events.')).toBeOnTheScreen();
});

test('allowing access from the search screen runs the search', async () => {
  await renderApp({ permission: 'undetermined', events: [YOGA] });
  await pressTestId('skip-button');
  await searchFor('yoga');
  await pressButton('Allow');
  expect(getResultIds()).toEqual(['Yoga']);
});

test('with no calendar selected, the action opens Settings', async () => {
  await renderApp({ calendars: [] });
  await pressTestId('search-button');
  await pressButton('Choose calendars');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('the number of results is announced after typing pauses', async () => {
  await renderApp({ events: [YOGA, PAST_YOGA] });
  await searchFor('yoga');
  await advanceTime(1000);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Events found: 2');
});
