import { screen } from '@testing-library/react-native';

import { createAllDayEvent } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressTestId, swipePage } from '@dev/testing/userActions';

const DAILY_EVENT = createAllDayEvent('Daily', '2020-01-01', '2020-01-01', { recurrenceRule: { frequency: 'daily' } });

const listElements = () => screen.getByTestId('planner-pager').queryAll(() => true);

/** Maps each drawn element to its props object, which React replaces whenever it renders the element. */
const getPropsByElement = (slot) => new Map(slot.queryAll(() => true).map((element) => [element, element.props]));

describe.each(['month', 'week', 'day'])('in the %s view', (view) => {
  test('a turn makes at most one read', async () => {
    const { calendarStore } = await renderApp({ events: [DAILY_EVENT] });
    await pressTestId(`view-${view}`);
    const listEvents = jest.spyOn(calendarStore, 'listEvents');
    const readCounts = [];
    for (let turn = 0; turn < 20; turn++) {
      listEvents.mockClear();
      await swipePage(turn < 18 ? 'left' : 'right');
      readCounts.push(listEvents.mock.calls.length);
    }
    expect(Math.max(...readCounts)).toBe(1);
  });

  test('a turn re-renders only the page that enters', async () => {
    await renderApp({ now: '2027-04-30T09:00', events: [DAILY_EVENT] });
    await pressTestId(`view-${view}`);
    const slots = screen.getByTestId('planner-pager').children.slice(0, 3);
    const propsBefore = slots.map(getPropsByElement);
    await swipePage('left');
    const changedSlots = slots.filter((slot, index) =>
      [...getPropsByElement(slot)].some(([element, props]) => propsBefore[index].get(element) !== props),
    );
    expect(changedSlots).toHaveLength(1);
  });
});

test('after 500 turns no more views are mounted than after 50', async () => {
  await renderApp({ events: [DAILY_EVENT] });
  await pressTestId('view-day');
  // Holidays and almanac chips vary by date, so the limit is the largest count in the first 50 turns.
  async function getMaxElementCount(turnCount: number) {
    const counts = [];
    for (let turn = 0; turn < turnCount; turn++) {
      await swipePage('left');
      counts.push(listElements().length);
    }
    return Math.max(...counts);
  }
  const countAfter50 = await getMaxElementCount(50);
  await swipePage('left', 449);
  expect(await getMaxElementCount(1)).toBeLessThanOrEqual(countAfter50);
}, 180_000);
