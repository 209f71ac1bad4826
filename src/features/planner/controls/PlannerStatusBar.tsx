import { StatusBar } from 'expo-status-bar';

import { getRefill, getStatusBarStyle } from '@/shared/art/refills';
import { useRefillId } from '@/shared/state/useRefillId';
import { useTheme } from '@/shared/theme/ThemeProvider';

export function PlannerStatusBar() {
  const { scheme } = useTheme();
  const refill = getRefill(useRefillId());
  return <StatusBar animated style={getStatusBarStyle(refill, scheme)} />;
}
