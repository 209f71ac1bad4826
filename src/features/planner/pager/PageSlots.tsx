import type { SharedValue } from 'react-native-reanimated';

import { getDrawnRange, getPageStart } from '@/domain/pages/paging';
import { usePlanner, usePreferences } from '@/shared/state/AppContext';

import { useEventLoading } from '../usePageData';
import { PageSlot } from './PageSlot';

const SLOT_INDEXES = [0, 1, 2];

/** Returns -1, 0 or 1. Position p is always in slot p mod 3, so a turn changes the content of one slot only. */
function getSlotOffset(slotIndex: number, pagePosition: number): number {
  return ((((slotIndex - pagePosition + 1) % 3) + 3) % 3) - 1;
}

type Props = { minPosition: number; maxPosition: number; scrollPosition: SharedValue<number> };

/** The visible page and its two neighbours. */
export function PageSlots({ minPosition, maxPosition, scrollPosition }: Props) {
  const weekStart = usePreferences((state) => state.weekStart);
  const view = usePlanner((state) => state.view);
  const anchorDate = usePlanner((state) => state.anchorDate);
  const pagePosition = usePlanner((state) => state.pagePosition);

  // The list loads its own range, which grows as it scrolls.
  useEventLoading(view === 'list' ? null : getDrawnRange(view, anchorDate, weekStart), {
    firstDay: anchorDate,
    lastDay: anchorDate,
  });

  return SLOT_INDEXES.map((slotIndex) => {
    const offset = getSlotOffset(slotIndex, pagePosition);
    const position = pagePosition + offset;
    if (position < minPosition || position > maxPosition) return null;
    return (
      <PageSlot
        key={slotIndex}
        view={view}
        date={view === 'list' ? anchorDate : getPageStart(view, anchorDate, offset, weekStart)}
        position={position}
        isCurrent={offset === 0}
        scrollPosition={scrollPosition}
      />
    );
  });
}
