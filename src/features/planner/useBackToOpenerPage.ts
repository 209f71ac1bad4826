import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { usePlanner } from '@/shared/state/AppContext';

/** Android's Back returns to the page that opened the current one, and otherwise leaves the app. */
export function useBackToOpenerPage() {
  const isFocused = useIsFocused();
  const returnToOpenerPage = usePlanner((state) => state.returnToOpenerPage);

  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', returnToOpenerPage);
    return () => subscription.remove();
  }, [isFocused, returnToOpenerPage]);
}
