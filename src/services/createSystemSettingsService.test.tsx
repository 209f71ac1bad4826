import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import { createSystemSettingsService } from './createSystemSettingsService';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.meguri' } } }));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));

const countLaunches = () => startActivityAsync.mock.calls.length + Linking.openSettings.mock.calls.length;

beforeEach(() => {
  startActivityAsync.mockReset().mockResolvedValue({ resultCode: 0 });
  jest.spyOn(Linking, 'openSettings').mockReset().mockResolvedValue(undefined);
});

if (Platform.OS === 'android') {
  test("starts the app's details activity", async () => {
    await createSystemSettingsService().openAppSettings();

    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.APPLICATION_DETAILS_SETTINGS', {
      data: 'package:com.example.meguri',
    });
  });

  test('falls back to Linking.openSettings when the activity cannot start', async () => {
    startActivityAsync.mockRejectedValue(new Error('No activity found'));

    await createSystemSettingsService().openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
} else {
  test('opens the settings through Linking', async () => {
    await createSystemSettingsService().openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(startActivityAsync).not.toHaveBeenCalled();
  });
}

test('ignores a call while an earlier one is pending', async () => {
  const service = createSystemSettingsService();

  await Promise.all([service.openAppSettings(), service.openAppSettings()]);

  expect(countLaunches()).toBe(1);
});

test('accepts a call after the earlier one has resolved', async () => {
  const service = createSystemSettingsService();

  await service.openAppSettings();
  await service.openAppSettings();

  expect(countLaunches()).toBe(2);
});

test('accepts a call after the earlier one has rejected', async () => {
  const service = createSystemSettingsService();
  startActivityAsync.mockRejectedValue(new Error('No activity found'));
  Linking.openSettings.mockRejectedValueOnce(new Error('Unable to open settings'));
  await expect(service.openAppSettings()).rejects.toThrow('Unable to open settings');

  await service.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(2);
});
