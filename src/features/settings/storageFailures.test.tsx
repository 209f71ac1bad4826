import { screen } from '@testing-library/react-native';

import { createTimedEvent } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { openSettings } from '@dev/testing/settingsActions';
import { getDateCellLabel, pressTestId } from '@dev/testing/userActions';

const events = [createTimedEvent('Dentist', '2027-04-10T10:00', '2027-04-10T11:00')];

describe('a database that cannot be opened', () => {
  const renderWithoutDatabase = () =>
    renderApp({ events, openDatabase: () => Promise.reject(new Error('unable to open database file')) });

  test('leaves the events on the planner', async () => {
    await renderWithoutDatabase();
    expect(getDateCellLabel('2027-04-10')).toContain('Dentist');
  });

  test('is reported', async () => {
    await renderWithoutDatabase();
    expect(screen.getByTestId('notice')).toHaveTextContent(/defaults are in use. Nothing was deleted/);
  });

  test('makes a change of setting revert with a message', async () => {
    await renderWithoutDatabase();
    await openSettings();
    await pressTestId('rokuyo-toggle');
    expect(screen.getByTestId('rokuyo-toggle')).toBeChecked();
    expect(screen.getByTestId('toast')).toHaveTextContent(/could not be saved/);
  });

  test('still has its settings when a later launch opens it', async () => {
    const { services, relaunch } = await renderApp();
    await openSettings();
    await pressTestId('calendar-toggle-work');
    jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('database is locked'));
    await relaunch();
    await relaunch();
    await openSettings();
    expect(screen.getByTestId('calendar-toggle-work')).not.toBeChecked();
  });
});

describe('an invalid stored value', () => {
  async function renderWithInvalidWeekStart() {
    const device = await renderApp({ events });
    await device.database.execAsync(
      `INSERT OR REPLACE INTO preferences (id, week_start, show_rokuyo) VALUES (1, 'someday', 0)`,
    );
    await device.relaunch();
    return device;
  }

  test('leaves the events on the planner', async () => {
    await renderWithInvalidWeekStart();
    expect(getDateCellLabel('2027-04-10')).toContain('Dentist');
  });

  test('is reported', async () => {
    await renderWithInvalidWeekStart();
    expect(screen.getByTestId('notice')).toHaveTextContent(/A saved setting could not be read/);
  });

  test('gives the default for that setting only', async () => {
    await renderWithInvalidWeekStart();
    await openSettings();
    expect(screen.getByTestId('week-start-row')).toHaveAccessibleName('Week starts on, Monday');
    expect(screen.getByTestId('rokuyo-toggle')).not.toBeChecked();
  });

  test('is not overwritten when another setting is saved', async () => {
    const { database } = await renderWithInvalidWeekStart();
    await openSettings();
    await pressTestId('holidays-toggle');
    expect(await database.getAllAsync('SELECT week_start, show_holidays FROM preferences', [])).toEqual([
      { week_start: 'someday', show_holidays: 0 },
    ]);
  });
});
