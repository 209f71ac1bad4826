import { useShallow } from 'zustand/react/shallow';

import type { AlmanacOptions } from '@/domain/almanac/dayAlmanac';

import { usePreferences } from './AppContext';

export function useAlmanacOptions(): AlmanacOptions {
  return usePreferences(useShallow(({ showHolidays, showRokuyo }) => ({ showHolidays, showRokuyo })));
}
