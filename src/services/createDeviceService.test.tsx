import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { createDeviceService } from './createDeviceService';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function setDeviceSettings({ languageCodes = ['en'], uses24hourClock = false, timeZone = 'Asia/Tokyo' }) {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
  getCalendars.mockReturnValue([{ uses24hourClock, timeZone }]);
}

afterEach(() => jest.restoreAllMocks());

test('reports the platform and the app version', () => {
  expect(createDeviceService()).toMatchObject({ platform: Platform.OS, appVersion: '1.2.3' });
});

test('reports the OS version that the system settings show', () => {
  const constants = Platform.select({ ios: { osVersion: '26.1' }, android: { Version: 36, Release: '16' } });
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue(constants);

  expect(createDeviceService().osVersion).toBe(Platform.select({ ios: '26.1', android: '16' }));
});

test.each([
  [['ja', 'en'], 'ja'],
  [['en', 'ja'], 'en'],
  [['fr', 'ja'], 'ja'],
  [['fr', null], 'en'],
])('device languages %j select %s', (languageCodes, expectedLanguage) => {
  setDeviceSettings({ languageCodes });

  expect(createDeviceService().getLocaleSettings().language).toBe(expectedLanguage);
});

test.each([
  ['ja', false, false],
  ['en', true, true],
  ['ja', null, true],
  ['en', null, false],
])('language %s with uses24hourClock %p gives %p', (languageCode, uses24hourClock, expected) => {
  setDeviceSettings({ languageCodes: [languageCode], uses24hourClock });

  expect(createDeviceService().getLocaleSettings().uses24HourClock).toBe(expected);
});

test('reads the settings again on every call', () => {
  const service = createDeviceService();
  setDeviceSettings({ timeZone: 'Asia/Tokyo' });
  service.getLocaleSettings();

  setDeviceSettings({ timeZone: 'Europe/London' });

  expect(service.getLocaleSettings().timeZone).toBe('Europe/London');
});

test('reloads the app through Expo', async () => {
  await createDeviceService().reloadApp();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
