import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
  type ParamListBase,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { EventDetailScreen } from '@/features/event-detail/EventDetailScreen';
import { EventEditorScreen } from '@/features/event-editor/EventEditorScreen';
import { GuideScreen } from '@/features/guide/GuideScreen';
import { SearchScreen } from '@/features/search/SearchScreen';
import { LicensesScreen } from '@/features/settings/LicensesScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { StampPickerScreen } from '@/features/stamps/StampPickerScreen';
import { usePalette } from '@/shared/theme/ThemeProvider';

import { HomeScreen } from './HomeScreen';
import { useReloadOnTimeZoneChange } from './useReloadOnTimeZoneChange';

// These rise like a modal but stay in the stack, so the app's toast is drawn above them.
const RISING_SCREEN_OPTIONS = { animation: 'slide_from_bottom', gestureDirection: 'vertical' } as const;

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Planner: HomeScreen,
    EventDetail: EventDetailScreen,
    EventEditor: { screen: EventEditorScreen, options: RISING_SCREEN_OPTIONS },
    StampPicker: { screen: StampPickerScreen, options: RISING_SCREEN_OPTIONS },
    Search: SearchScreen,
    Settings: SettingsScreen,
    Guide: GuideScreen,
    Licenses: LicensesScreen,
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

// Types `useNavigation` in the features, which cannot import from this layer.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator() {
  const { canvas } = usePalette();
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  useReloadOnTimeZoneChange(navigationRef);
  return (
    <Navigation
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: canvas } }}
      documentTitle={{ enabled: false }}
    />
  );
}
