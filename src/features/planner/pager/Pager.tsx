import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SUPPORTED_RANGE, type Day } from '@/domain/dates/day';
import { countPagesBetween, getDrawnRange, getPageStart } from '@/domain/pages/paging';
import { usePlanner, usePreferences } from '@/shared/state/AppContext';

import { usePlannerLayout } from '../plannerLayout';
import { useEventLoading } from '../usePageData';
import { PageEdgeShadow } from './PageEdgeShadow';
import { PageSlot } from './PageSlot';
import { usePageSwipe } from './usePageSwipe';

const SLOT_INDEXES = [0, 1, 2];

/** Returns -1, 0 or 1. Position p is always in slot p mod 3, so a turn changes the content of one slot only. */
function getSlotOffset(slotIndex: number, pagePosition: number): number {
  return ((((slotIndex - pagePosition + 1) % 3) + 3) % 3) - 1;
}

export function Pager() {
  const { width } = usePlannerLayout();
  const weekStart = usePreferences((state) => state.weekStart);
  const view = usePlanner((state) => state.view);
  const anchorDate = usePlanner((state) => state.anchorDate);
  const pagePosition = usePlanner((state) => state.pagePosition);
  const turnToPosition = usePlanner((state) => state.turnToPosition);

  const getPositionOf = (date: Day) =>
    pagePosition + (view === 'list' ? 0 : countPagesBetween(view, anchorDate, date, weekStart));
  const minPosition = getPositionOf(SUPPORTED_RANGE.firstDay);
  const maxPosition = getPositionOf(SUPPORTED_RANGE.lastDay);
  const { gesture, scrollPosition } = usePageSwipe({
    initialPosition: pagePosition,
    minPosition,
    maxPosition,
    pageWidth: width,
    isEnabled: view !== 'list',
    onTurn: turnToPosition,
  });

  // The list loads its own range, which grows as it scrolls.
  useEventLoading(view === 'list' ? null : getDrawnRange(view, anchorDate, weekStart), {
    firstDay: anchorDate,
    lastDay: anchorDate,
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="planner-pager" style={StyleSheet.absoluteFill}>
        {SLOT_INDEXES.map((slotIndex) => {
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
        })}
        <PageEdgeShadow scrollPosition={scrollPosition} />
      </View>
    </GestureDetector>
  );
}
