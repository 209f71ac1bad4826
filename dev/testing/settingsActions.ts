import { screen } from '@testing-library/react-native';

import type { TestDatabase } from './createTestDatabase';
import { pressElement, pressTestId } from './userActions';

export const openSettings = () => pressTestId('settings-button');

export const closeSettings = () => pressTestId('back-button');

/** Opens the sheet of a Settings row and picks a choice. */
export async function selectChoice(rowTestId: string, choiceName: string | RegExp) {
  await pressTestId(rowTestId);
  await pressElement(screen.getByRole('radio', { name: choiceName }));
}

/** Makes SQLite refuse every later write. */
export const rejectDatabaseWrites = (database: TestDatabase) => database.execAsync('PRAGMA query_only = ON');
