// Each step starts and ends on the planner.
import { act, screen } from '@testing-library/react-native';

import { PLANNER_VIEWS } from '@/domain/preferences';

import { typeText } from '../testing/eventActions';
import { advanceTime } from '../testing/renderApp';
import { fireSwipe, pressButton, pressElement, pressTestId, touchDateCell } from '../testing/userActions';
import { MAX_READ_DELAY_MS, type Walk, type WalkStep } from './Walk';

const EVENT_TEST_ID = /^event-(?!list$)/;

const isShown = (testId: string | RegExp) => screen.queryAllByTestId(testId).length > 0;

async function press(walk: Walk, testId: string) {
  walk.actionCount++;
  await pressTestId(testId);
}

/** Types a unique title and saves. Returns the title if the editor closed; otherwise discards it and returns null. */
async function saveWithNewTitle(walk: Walk): Promise<string | null> {
  const title = `Typed#${walk.actionCount++}#`;
  await typeText('title-input', title);
  await press(walk, 'save-button');
  if (!isShown('title-input')) return title;
  expect(screen.getByTestId('title-input')).toHaveDisplayValue(title);
  await pressButton('Cancel');
  await press(walk, 'discard-button');
  return null;
}

/** Opens a random visible event and returns the title that its detail shows, or null if none can be changed now. */
async function openWritableEvent(walk: Walk): Promise<string | null> {
  const elements = screen.queryAllByTestId(EVENT_TEST_ID);
  if (elements.length === 0) return null;
  walk.actionCount++;
  await pressElement(walk.random.pick(elements));
  await advanceTime(MAX_READ_DELAY_MS);
  if (screen.queryByRole('button', { name: 'Edit', disabled: false }))
    return screen.getByText(/^\w+#\d+#$/).props.children;
  await press(walk, 'back-button');
  return null;
}

const swipe: WalkStep = async (walk) => {
  if (isShown('event-list')) return;
  const direction = walk.random.pick(['left', 'right'] as const);
  const swipeCount = walk.random.pick([1, 1, 1, 2, 5]);
  walk.actionCount += swipeCount;
  await act(() => {
    for (let index = 0; index < swipeCount; index++) fireSwipe(direction);
  });
};

const switchView: WalkStep = (walk) => press(walk, `view-${walk.random.pick(PLANNER_VIEWS)}`);

const showToday: WalkStep = (walk) => press(walk, 'today-button');

const openDate: WalkStep = async (walk) => {
  const cells = screen.queryAllByTestId(/^date-cell-/);
  if (cells.length === 0) return;
  walk.actionCount++;
  await touchDateCell(walk.random.pick(cells).props.testID.replace('date-cell-', ''));
};

const createEvent: WalkStep = async (walk) => {
  await press(walk, 'add-event-button');
  if (!isShown('title-input')) return screen.queryByRole('button', { name: 'Cancel' }) && pressButton('Cancel');
  const title = await saveWithNewTitle(walk);
  if (title) walk.expectedTitles.add(title);
};

const renameEvent: WalkStep = async (walk) => {
  const oldTitle = await openWritableEvent(walk);
  if (!oldTitle) return;
  await press(walk, 'edit-button');
  const newTitle = await saveWithNewTitle(walk);
  if (!newTitle) return press(walk, 'back-button');
  walk.expectedTitles.delete(oldTitle);
  walk.expectedTitles.add(newTitle);
};

const deleteEvent: WalkStep = async (walk) => {
  const title = await openWritableEvent(walk);
  if (!title) return;
  await press(walk, 'delete-button');
  await press(walk, 'confirm-button');
  if (!isShown('close-sheet-button')) return walk.expectedTitles.delete(title);
  await press(walk, 'close-sheet-button');
  await press(walk, 'back-button');
};

const toggleCalendar: WalkStep = async (walk) => {
  await press(walk, 'settings-button');
  const { id } = walk.random.pick(walk.calendars);
  if (isShown(`calendar-toggle-${id}`)) {
    await press(walk, `calendar-toggle-${id}`);
    if (!walk.hiddenCalendarIds.delete(id)) walk.hiddenCalendarIds.add(id);
  }
  await press(walk, 'back-button');
};

const search: WalkStep = async (walk) => {
  await press(walk, 'search-button');
  walk.actionCount++;
  await typeText('search-input', `#${walk.random.getInteger(1, 99)}`);
  await press(walk, 'back-button');
};

const toggleStamp: WalkStep = async (walk) => {
  if (!isShown('stamp-button')) return;
  await press(walk, 'stamp-button');
  await press(walk, `stamp-${walk.random.pick(['work', 'day-off', 'travel', 'meal'])}`);
  await press(walk, 'done-button');
};

/** A step that is listed several times is chosen more often. */
export const USER_STEPS: WalkStep[] = [
  ...[swipe, swipe, swipe, swipe, switchView, switchView, switchView, showToday, showToday, openDate],
  ...[createEvent, renameEvent, renameEvent, deleteEvent, deleteEvent, toggleCalendar, search, toggleStamp],
];
