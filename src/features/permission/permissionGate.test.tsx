import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTimedEvent } from '@dev/testing/fixtures';
import { createTestDevice, renderApp } from '@dev/testing/renderApp';
import { getDateCellLabel, pressButton } from '@dev/testing/userActions';
import { getVisiblePage } from '@dev/testing/visiblePage';

const DENTIST = createTimedEvent('Dentist', '2027-04-10T10:00', '2027-04-10T11:00');
const REQUEST_TITLE = 'Your plans, on a new page every month';
const DENIED_TITLE = 'Calendar access is off';

test('acceptance 1: a fresh install shows the gate, and Allow leads to the current month with its art', async () => {
  await renderApp({ permission: 'undetermined' });
  expect(screen.getByRole('heading', { name: REQUEST_TITLE })).toBeOnTheScreen();
  await pressButton('Allow');
  expect(getVisiblePage()).toMatchObject({ title: 'April 2027', refillId: '04-month' });
});

test('the system prompt waits for a tap on Allow', async () => {
  const { calendarStore, launch } = await createTestDevice({ permission: 'undetermined' });
  const requestPermission = jest.spyOn(calendarStore, 'requestPermission');
  await launch();
  expect(requestPermission).not.toHaveBeenCalled();
});

test('a second tap on Allow does not start a second prompt', async () => {
  const { calendarStore } = await renderApp({ permission: 'undetermined' });
  const requestPermission = jest.spyOn(calendarStore, 'requestPermission').mockReturnValue(new Promise(() => {}));
  await pressButton('Allow');
  await pressButton('Allow');
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a launch with access shows no gate', async () => {
  await renderApp();
  expect(screen.queryByTestId('permission-gate')).toBeNull();
});

test('a refusal at the prompt leads to the steps', async () => {
  await renderApp({ permission: 'undetermined', permissionResponse: 'denied' });
  await pressButton('Allow');
  expect(screen.getByRole('heading', { name: DENIED_TITLE })).toBeOnTheScreen();
});

test("the last step names the platform's own option", async () => {
  await renderApp({ permission: 'denied' });
  const expectedLabel = Platform.OS === 'ios' ? 'Step 3: Choose “Full Access”' : 'Step 3: Choose “Allow”';
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test("Open Settings opens the app's page in the system settings", async () => {
  const { services } = await renderApp({ permission: 'denied' });
  await pressButton('Open Settings');
  expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('Allow again prompts again and leads to the events', async () => {
    await renderApp({ permission: 'denied', events: [DENTIST] });
    await pressButton('Allow again');
    expect(getDateCellLabel('2027-04-10')).toContain('Dentist');
  });

  test('a refused Allow again points to the system settings', async () => {
    await renderApp({ permission: 'denied', permissionResponse: 'denied' });
    await pressButton('Allow again');
    expect(screen.getByTestId('toast')).toHaveTextContent('Calendar access is not allowed. Turn it on in Settings.');
  });
} else {
  test('Allow again is not offered, because the system prompts only once', async () => {
    await renderApp({ permission: 'denied' });
    expect(screen.queryByRole('button', { name: 'Allow again' })).toBeNull();
  });
}

test.each(['undetermined', 'denied'] as const)(
  'Not now shows holidays and rokuyo while access is %s',
  async (permission) => {
    await renderApp({ permission, now: '2025-01-10T09:00' });
    await pressButton('Not now');
    expect(getDateCellLabel('2025-01-01')).toMatch(/New Year.s Day, Sensho$/);
  },
);

test('the gate returns at the next launch after Not now', async () => {
  const { relaunch } = await renderApp({ permission: 'undetermined' });
  await pressButton('Not now');
  await relaunch();
  expect(screen.getByRole('heading', { name: REQUEST_TITLE })).toBeOnTheScreen();
});

test('access that is revoked in the background shows the steps on return', async () => {
  const { calendarStore, returnToForeground } = await renderApp();
  await returnToForeground(() => calendarStore.setPermission('denied'));
  expect(screen.getByRole('heading', { name: DENIED_TITLE })).toBeOnTheScreen();
});

test('events do not remain after access is revoked', async () => {
  const { calendarStore, returnToForeground } = await renderApp({ events: [DENTIST] });
  await returnToForeground(() => calendarStore.setPermission('denied'));
  await pressButton('Not now');
  expect(getDateCellLabel('2027-04-10')).not.toContain('Dentist');
});

test('access that is restored in the background shows the events on return', async () => {
  const { calendarStore, returnToForeground } = await renderApp({ permission: 'denied', events: [DENTIST] });
  await returnToForeground(() => calendarStore.setPermission('granted'));
  expect(getDateCellLabel('2027-04-10')).toContain('Dentist');
});

test("the gate follows the device's language", async () => {
  await renderApp({ permission: 'undetermined', localeSettings: { language: 'ja' } });
  expect(screen.getByRole('button', { name: '許可する' })).toBeOnTheScreen();
});
