import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Day, Month } from '@/domain/dates/day';

import { advanceTime } from './renderApp';

type Element = ReturnType<typeof screen.getByTestId>;

const SWIPE_DISTANCE = 200;

export async function pressElement(element: Element) {
  await fireEvent.press(element);
  await advanceTime();
}

export const pressTestId = (testId: string) => pressElement(screen.getByTestId(testId));

export const pressButton = (name: string | RegExp) => pressElement(screen.getByRole('button', { name }));

/** Sends a whole swipe. It does not wait for the page to settle. */
export function fireSwipe(direction: 'left' | 'right', distance = SWIPE_DISTANCE) {
  const translationX = direction === 'left' ? -distance : distance;
  fireGestureHandler(getByGestureTestId('page-swipe'), [{ translationX: 0 }, { translationX, velocityX: 0 }]);
}

/** A swipe to the left turns to the next page. */
export async function swipePage(direction: 'left' | 'right', swipeCount = 1) {
  for (let index = 0; index < swipeCount; index++) {
    await act(() => fireSwipe(direction));
    await advanceTime();
  }
}

/** Touches the visible month, week or day grid at a point in its own coordinates. */
export async function touchGrid(gesture: 'tap' | 'long-press', point: { x: number; y: number }) {
  const { testID } = screen.getByTestId(/^tap-area-/).props;
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...point, state }));
  await act(() => fireGestureHandler(getByGestureTestId(`${testID}-${gesture}`), events));
  await advanceTime();
}

export function touchDateCell(day: Day, gesture: 'tap' | 'long-press' = 'tap') {
  const { left, top, width, height } = StyleSheet.flatten(screen.getByTestId(`date-cell-${day}`).props.style);
  return touchGrid(gesture, { x: left + width / 2, y: top + height / 2 });
}

/** Goes to `month` through the month picker, in English. */
export async function jumpToMonth(month: Month) {
  await pressTestId('page-title');
  await pressTestId('year-button');
  await pressButton(`${month.slice(0, 3)}0s`);
  await pressElement(screen.getAllByRole('button', { name: month.slice(0, 4) }).at(-1)!);
  await pressTestId(`month-tile-${month}`);
}

/** Returns the accessibility label of a cell of the visible month. */
export const getDateCellLabel = (day: Day): string => screen.getByTestId(`date-cell-${day}`).props['aria-label'];

/** Call it before the app launches. Returns a function that presses Android's Back and reports whether the app handled it. */
export function installBackButton() {
  let listeners: (() => boolean | null | undefined)[] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  });
  return async () => {
    const isHandled = await act(() => listeners.some((listener) => listener()));
    await advanceTime();
    return isHandled;
  };
}
