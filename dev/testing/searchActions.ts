import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';
import { pressTestId } from './userActions';

/** Opens the search screen from the planner and enters `query`. */
export async function searchFor(query: string) {
  await pressTestId('search-button');
  await fireEvent.changeText(screen.getByTestId('search-input'), query);
  await advanceTime();
}

/** Returns the event ids of the mounted results, in the order in which they were mounted. */
export function getResultIds(): string[] {
  return screen.queryAllByTestId(/^event-/).map(({ props }) => props.testID.replace('event-', ''));
}
