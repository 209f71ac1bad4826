import { screen } from '@testing-library/react-native';

import { HOLIDAY_CALENDAR, PERSONAL_CALENDAR, WORK_CALENDAR } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { closeSettings, openSettings, rejectDatabaseWrites, selectChoice } from '@dev/testing/settingsActions';
import { getDateCellLabel, pressButton, pressTestId } from '@dev/testing/userActions';
import { getVisiblePage } from '@dev/testing/visiblePage';

const SAVE_FAILED_MESSAGE = 'That change could not be saved, so it was undone.';

describe.each(['at once', 'after a relaunch'])('%s', (timing) => {
  /** Makes a change in Settings and ends on the planner. */
  async function changeSetting(makeChange: () => Promise<void>) {
    const { relaunch } = await renderApp();
    await openSettings();
    await makeChange();
    await (timing === 'at once' ? closeSettings() : relaunch());
  }

  test('the week starts on the chosen day', async () => {
    await changeSetting(() => selectChoice('week-start-row', 'Sunday'));
    expect(screen.getAllByTestId(/^date-cell-/)[0].props.testID).toBe('date-cell-2027-03-28');
  });

  test('the holidays switch hides holidays', async () => {
    await changeSetting(() => pressTestId('holidays-toggle'));
    expect(getDateCellLabel('2027-04-29')).toBe('Thursday, April 29, 2027, Sensho');
  });

  test('the rokuyo switch hides rokuyo', async () => {
    await changeSetting(() => pressTestId('rokuyo-toggle'));
    expect(getDateCellLabel('2027-04-29')).toBe('Thursday, April 29, 2027, Showa Day');
  });

  test('the almanac switch hides the lunar date', async () => {
    await changeSetting(() => pressTestId('almanac-extras-toggle'));
    await pressTestId('view-day');
    expect(getVisiblePage().findDrawnTexts(/Lunar/)).toEqual([]);
  });

  test('the chosen language replaces that of the device', async () => {
    await changeSetting(() => selectChoice('language-row', '日本語'));
    expect(getDateCellLabel('2027-04-29')).toContain('昭和の日');
  });

  test.each([
    ['default-calendar-row', /^Work/, 'Default calendar, Work'],
    ['timed-alert-row', '10 minutes before', 'Alert, 10 minutes before'],
    ['all-day-alert-row', 'The day before at 21:00', 'All-day alert, The day before at 21:00'],
  ])('%s shows the choice %s', async (rowTestId, choiceName, expectedName) => {
    await changeSetting(() => selectChoice(rowTestId, choiceName));
    await openSettings();
    expect(screen.getByTestId(rowTestId)).toHaveAccessibleName(expectedName);
  });
});

test('acceptance 11: with the language set to English, labels and holidays are English after reopening', async () => {
  const { relaunch } = await renderApp({ localeSettings: { language: 'ja' } });
  await openSettings();
  await selectChoice('language-row', 'English');
  await relaunch();
  expect(screen.getByRole('button', { name: 'Add event' })).toBeOnTheScreen();
  expect(getDateCellLabel('2027-04-29')).toContain('Showa Day');
});

test('a change of language keeps Settings open', async () => {
  await renderApp();
  await openSettings();
  await selectChoice('language-row', '日本語');
  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

test('a default alert can be set back to none', async () => {
  const { relaunch } = await renderApp();
  await openSettings();
  await selectChoice('timed-alert-row', 'At the start');
  await selectChoice('timed-alert-row', 'None');
  await relaunch();
  await openSettings();
  expect(screen.getByTestId('timed-alert-row')).toHaveAccessibleName('Alert, None');
});

test('only writable calendars are offered as the default', async () => {
  const hiddenCalendar = { ...WORK_CALENDAR, isHiddenBySystem: true };
  await renderApp({ calendars: [HOLIDAY_CALENDAR, hiddenCalendar, PERSONAL_CALENDAR] });
  await openSettings();
  await pressTestId('default-calendar-row');
  expect(screen.getByRole('radio')).toHaveTextContent(/^Personal/);
});

test('a default calendar that has gone shows the calendar that is used instead', async () => {
  const { calendarStore, returnToForeground } = await renderApp();
  await openSettings();
  await selectChoice('default-calendar-row', /^Work/);
  await returnToForeground(() => calendarStore.setCalendars([PERSONAL_CALENDAR]));
  expect(screen.getByTestId('default-calendar-row')).toHaveAccessibleName('Default calendar, Personal');
  expect(screen.getByText(/no longer available, so new events go to “Personal”/)).toBeOnTheScreen();
});

test('the default calendar row says when no calendar is writable', async () => {
  await renderApp({ calendars: [HOLIDAY_CALENDAR] });
  await openSettings();
  expect(screen.getByTestId('default-calendar-row')).toHaveTextContent(/No calendar is available for new events/);
});

test.each(['holidays-toggle', 'calendar-toggle-work'])('a failed save reverts %s and says so', async (testId) => {
  const { database } = await renderApp();
  await openSettings();
  await rejectDatabaseWrites(database);
  await pressTestId(testId);
  expect(screen.getByTestId(testId)).toBeChecked();
  expect(screen.getByTestId('toast')).toHaveTextContent(SAVE_FAILED_MESSAGE);
});

test('a failed save reverts the language and says so in the previous one', async () => {
  const { database } = await renderApp();
  await openSettings();
  await rejectDatabaseWrites(database);
  await selectChoice('language-row', '日本語');
  expect(screen.getByTestId('language-row')).toHaveAccessibleName('Language, Same as phone');
  expect(screen.getByTestId('toast')).toHaveTextContent(SAVE_FAILED_MESSAGE);
});

test('Settings shows the version', async () => {
  await renderApp();
  await openSettings();
  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

test("a font's licence shows its copyright notice and the licence text", async () => {
  await renderApp();
  await openSettings();
  await pressButton('Licenses');
  await pressButton(/^Zen Maru Gothic/);
  expect(screen.getByText(/^Copyright 2021 The Zen Maru Gothic Project Authors/)).toBeOnTheScreen();
  expect(screen.getByText(/^SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});
