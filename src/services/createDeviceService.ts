import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceService, LocaleSettings } from './Services';

function getLocaleSettings(): LocaleSettings {
  const language =
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find((languageCode) => languageCode === 'ja' || languageCode === 'en') ?? 'en';
  const [{ uses24hourClock, timeZone }] = getCalendars();
  return { language, uses24HourClock: uses24hourClock ?? language === 'ja', timeZone };
}

export function createDeviceService(): DeviceService {
  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    // On Android, `Platform.Version` is the API level, not the version that users know.
    osVersion: Platform.OS === 'android' ? Platform.constants.Release : String(Platform.Version),
    appVersion: Constants.expoConfig?.version ?? '',
    getLocaleSettings,
    reloadApp: () => reloadAppAsync(),
  };
}
