import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SUPPORTED_RANGE, type Day } from '@/domain/dates/day';
import { countPagesBetween } from '@/domain/pages/paging';
import { usePlanner, usePreferences, useStores } from '@/shared/state/AppContext';

import { usePlannerLayout } from '../plannerLayout';
import { PageEdgeShadow } from './PageEdgeShadow';
import { PageSlots } from './PageSlots';
import { usePageSwipe } from './usePageSwipe';

/** Returns the pager position of the page of `date`. A turn does not change it. */
function usePagePosition(date: Day): number {
  const weekStart = usePreferences((state) => state.weekStart);
  return usePlanner(({ view, anchorDate, pagePosition }) =>
    view === 'list' ? pagePosition : pagePosition + countPagesBetween(view, anchorDate, date, weekStart),
  );
}

export function Pager() {
  const { planner } = useStores();
  const { width } = usePlannerLayout();
  const [initialPosition] = useState(() => planner.getState().pagePosition);
  const isEnabled = usePlanner((state) => state.view !== 'list');
  const onTurn = usePlanner((state) => state.turnToPosition);
  const minPosition = usePagePosition(SUPPORTED_RANGE.firstDay);
  const maxPosition = usePagePosition(SUPPORTED_RANGE.lastDay);
  const { gesture, scrollPosition } = usePageSwipe({
    initialPosition,
    minPosition,
    maxPosition,
    pageWidth: width,
    isEnabled,
    onTurn,
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="planner-pager" style={StyleSheet.absoluteFill}>
        <PageSlots minPosition={minPosition} maxPosition={maxPosition} scrollPosition={scrollPosition} />
        <PageEdgeShadow scrollPosition={scrollPosition} />
      </View>
    </GestureDetector>
  );
}
