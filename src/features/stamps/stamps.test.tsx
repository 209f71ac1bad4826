import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type { StampId } from '@/domain/stamps';
import { createTimedEvent } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { getDateCellLabel, pressButton, pressTestId } from '@dev/testing/userActions';
import { getVisiblePage } from '@dev/testing/visiblePage';

const THREE_STAMPS: StampId[] = ['work', 'cafe', 'payday'];
const BUSY_DAY_EVENTS = [10, 12, 14].map((hour) =>
  createTimedEvent(`Meeting ${hour}`, `2027-04-14T${hour}:00`, `2027-04-14T${hour + 1}:00`),
);

/** Opens today's picker from the planner, taps `stampIds`, and stays in the picker. */
async function tapStamps(stampIds: StampId[]) {
  await pressTestId('view-day');
  await pressTestId('stamp-button');
  for (const stampId of stampIds) await pressTestId(`stamp-${stampId}`);
}

async function showStampsInView(stampIds: StampId[], view: string) {
  await tapStamps(stampIds);
  await pressButton('Done');
  await pressTestId(`view-${view}`);
}

const getCheckedIds = () =>
  screen.queryAllByRole('checkbox', { checked: true }).map(({ props }) => props.testID.replace('stamp-', ''));

test('the picker offers 28 stamps', async () => {
  await renderApp();
  await tapStamps([]);
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(28);
});

test('the picker names its date', async () => {
  await renderApp();
  await tapStamps([]);
  expect(screen.getByLabelText('Wednesday, April 14, 2027')).toBeOnTheScreen();
});

test('the picker says that stamps stay on the phone', async () => {
  await renderApp();
  await tapStamps([]);
  expect(screen.getByText('Stamps stay on this phone.')).toBeOnTheScreen();
});

test('a second tap removes a stamp', async () => {
  await renderApp();
  await tapStamps(['work', 'cafe', 'work']);
  expect(getCheckedIds()).toEqual(['cafe']);
});

test('a tap on a chosen stamp beside the date removes it', async () => {
  await renderApp();
  await tapStamps(['work', 'cafe']);
  await pressButton('Remove Work');
  expect(getCheckedIds()).toEqual(['cafe']);
});

test('a fourth stamp is refused with an explanation', async () => {
  await renderApp();
  await tapStamps([...THREE_STAMPS, 'travel']);
  expect(getCheckedIds()).toEqual(['work', 'payday', 'cafe']);
  expect(screen.getByTestId('toast')).toHaveTextContent('A day holds up to 3 stamps. Remove one to add another.');
});

test('a failed save is reverted and reported', async () => {
  const { database } = await renderApp();
  await tapStamps([]);
  jest.spyOn(database, 'runAsync').mockRejectedValue(new Error('Disk full'));
  await pressTestId('stamp-work');
  expect(getCheckedIds()).toEqual([]);
  expect(screen.getByTestId('toast')).toHaveTextContent('The change could not be saved. Please try again.');
});

test('stamps work without calendar access', async () => {
  await renderApp({ permission: 'denied' });
  await pressTestId('skip-button');
  await showStampsInView(['payday'], 'month');
  expect(getDateCellLabel('2027-04-14')).toContain('Payday');
});

test('stamps survive a relaunch in the order in which they were chosen', async () => {
  const { relaunch } = await renderApp();
  await showStampsInView(THREE_STAMPS, 'month');
  await relaunch();
  expect(getDateCellLabel('2027-04-14')).toContain('Work, Café, Payday');
});

describe.each([
  ['month', 'date-cell-2027-04-14'],
  ['week', 'week-heading-2027-04-14'],
  ['day', 'stamp-button'],
  ['list', 'list-date-2027-04-14'],
])('in the %s view', (view, dateTestId) => {
  test('a stamp is drawn', async () => {
    await renderApp();
    await showStampsInView(['payday'], view);
    expect(getVisiblePage().findDrawnElements('stamp-image-payday')).toHaveLength(1);
  });

  test('a stamp is spoken', async () => {
    await renderApp();
    await showStampsInView(['payday'], view);
    expect(screen.getByTestId(dateTestId)).toHaveAccessibleName(/Payday/);
  });

  test('three stamps leave every title of a busy day drawn', async () => {
    await renderApp({ events: BUSY_DAY_EVENTS });
    await showStampsInView(THREE_STAMPS, view);
    expect(getVisiblePage().findDrawnTexts(/^Meeting/)).toHaveLength(3);
  });
});

test.each([
  [390, 844],
  [320, 568],
])('on a %i×%i screen, a month cell draws its stamp below its titles', async (width, height) => {
  await renderApp({ events: BUSY_DAY_EVENTS, window: { width, height } });
  await showStampsInView(['payday'], 'month');
  const page = getVisiblePage();
  const titleStyles = page.findDrawnTexts(/^Meeting/).map(({ props }) => StyleSheet.flatten(props.style));
  const stampStyle = StyleSheet.flatten(page.findDrawnElements('stamp-image-payday')[0]?.props.style);
  expect(titleStyles).not.toEqual([]);
  expect(stampStyle.top).toBeGreaterThanOrEqual(Math.max(...titleStyles.map((style) => style.top + style.height)));
});
