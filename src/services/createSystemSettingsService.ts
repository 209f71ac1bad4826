import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemSettingsService } from './Services';

/** Resolves when the user returns to the app. */
async function openAndroidSettings(): Promise<void> {
  const packageName = Constants.expoConfig?.android?.package;
  if (!packageName) return Linking.openSettings();
  try {
    await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data: `package:${packageName}` });
  } catch {
    await Linking.openSettings();
  }
}

export function createSystemSettingsService(): SystemSettingsService {
  let isPending = false;
  return {
    async openAppSettings() {
      if (isPending) return;
      isPending = true;
      try {
        await (Platform.OS === 'android' ? openAndroidSettings() : Linking.openSettings());
      } finally {
        isPending = false;
      }
    },
  };
}
