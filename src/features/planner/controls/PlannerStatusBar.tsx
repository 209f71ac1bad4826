import { StatusBar } from 'expo-status-bar';

import { getRefill } from '@/shared/art/refills';
import { useRefillId } from '@/shared/state/useRefillId';
import { useTheme } from '@/shared/theme/ThemeProvider';

export function PlannerStatusBar() {
  const { scheme } = useTheme();
  const { statusBarStyle } = getRefill(useRefillId());
  return <StatusBar animated style={scheme === 'dark' || statusBarStyle === 'light' ? 'light' : 'dark'} />;
}
