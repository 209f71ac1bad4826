import { getRefillId, type RefillId } from '@/domain/pages/refillId';

import { usePlanner, usePreferences } from './AppContext';

/** Returns the refill of the visible page. */
export function useRefillId(): RefillId {
  const weekStart = usePreferences((state) => state.weekStart);
  return usePlanner(({ view, anchorDate }) => getRefillId(view, anchorDate, weekStart));
}
