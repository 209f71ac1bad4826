import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/Services';
import { getRefill } from '@/shared/art/refills';
import { ErrorBoundary } from '@/shared/components/ErrorBoundary';
import { ToastHost } from '@/shared/components/ToastHost';
import { LocaleProvider } from '@/shared/i18n/LocaleProvider';
import { AppContext, useDevice, usePreferences } from '@/shared/state/AppContext';
import { createAppStores, type AppStores } from '@/shared/state/createAppStores';
import { useDeviceUpdates } from '@/shared/state/useDeviceUpdates';
import { useRefillId } from '@/shared/state/useRefillId';
import { ThemeProvider, useTheme } from '@/shared/theme/ThemeProvider';
import { FONT_SOURCES } from '@/shared/theme/typography';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [stores, setStores] = useState<AppStores | null>(null);

  useEffect(() => {
    void createAppStores(services).then(setStores);
  }, [services]);

  if (!stores || !(areFontsLoaded || fontError)) return null;
  return (
    <AppContext value={{ services, stores }}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppLocaleProvider>
              <RefillThemeProvider>
                <AppEffects />
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
                <ToastHost />
              </RefillThemeProvider>
            </AppLocaleProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

function AppLocaleProvider({ children }: { children: ReactNode }) {
  const preferredLanguage = usePreferences((state) => state.language);
  const deviceLanguage = useDevice((state) => state.language);
  const uses24HourClock = useDevice((state) => state.uses24HourClock);
  return (
    <LocaleProvider
      language={preferredLanguage === 'system' ? deviceLanguage : preferredLanguage}
      uses24HourClock={uses24HourClock}
    >
      {children}
    </LocaleProvider>
  );
}

/** The visible refill's accent carries into every screen. */
function RefillThemeProvider({ children }: { children: ReactNode }) {
  return <ThemeProvider accentColor={getRefill(useRefillId()).accentColor}>{children}</ThemeProvider>;
}

function AppEffects() {
  const { canvas } = useTheme().colors;
  useDeviceUpdates();
  useEffect(() => void SystemUI.setBackgroundColorAsync(canvas), [canvas]);
  useEffect(() => void SplashScreen.hideAsync(), []);
  return null;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
